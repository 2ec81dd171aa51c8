import {Toggle} from '../controls/Toggle.jsx';
import {Field} from './Field.jsx';

export function ToggleField({form, name, ...props}) {
  return (
    <Field form={form} name={name}>
      <Toggle
        isOn={form.valueOf(name)}
        onChange={isOn => form.set(name, isOn)}
        {...props}
      />
    </Field>
  );
}
