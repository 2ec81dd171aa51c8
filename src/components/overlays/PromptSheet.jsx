import {useForm} from '../../hooks/useForm.js';
import {FormSheet} from '../forms/FormSheet.jsx';
import {TextField} from '../forms/TextField.jsx';
import {Text} from '../Text.jsx';

// Asks for one piece of text, such as a reason, a note or a reply.
export function PromptSheet({
  body,
  label,
  rule,
  initial = '',
  onSubmit,
  onClose,
  children,
  ...props
}) {
  const form = useForm({
    initial: {text: initial},
    rules: {text: rule},
    async onSubmit({text}) {
      await onSubmit(text);
      onClose();
    },
  });
  return (
    <FormSheet form={form} onClose={onClose} {...props}>
      {body ? <Text>{body}</Text> : null}
      {children}
      <TextField form={form} name="text" label={label} />
    </FormSheet>
  );
}
