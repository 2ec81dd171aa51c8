import {View} from 'react-native';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useWords} from '../../hooks/useWords.js';
import {Choices} from '../controls/Choices.jsx';
import {Field} from './Field.jsx';

// With `max`, one choice too many is refused with a message.
export function ChoiceField({form, name, label, hint, max, ...props}) {
  const {t} = useWords();
  const feedback = useFeedback();
  const change = value =>
    value?.length > max
      ? feedback.say(t('fields.too_many', {max}))
      : form.set(name, value);
  return (
    <Field form={form} name={name} label={label} hint={hint}>
      <View role="group" aria-label={label}>
        <Choices value={form.valueOf(name)} onChange={change} {...props} />
      </View>
    </Field>
  );
}
