import {REASON} from '@gyeol/domain/booking';
import {Choices} from '../../components/controls/Choices.jsx';
import {FormSheet} from '../../components/forms/FormSheet.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';

// Asks why, for the log and for the person. `usual` are reasons to start from.
export function ReasonSheet({
  label,
  usual,
  onSubmit,
  onClose,
  children,
  ...props
}) {
  const {t} = useWords();
  const form = useForm({
    initial: {reason: ''},
    rules: {reason: REASON},
    onSubmit: ({reason}) => onSubmit(reason).then(onClose),
  });
  return (
    <FormSheet form={form} onClose={onClose} {...props}>
      {children}
      <Stack gap={4}>
        <TextField
          form={form}
          name="reason"
          label={label ?? t('moderation.reason')}
        />
        <Choices
          scrolls
          options={usual.map(reason => t(`moderation.usualReasons.${reason}`))}
          value={form.values.reason}
          labelOf={reason => reason}
          onChange={reason => form.set('reason', reason)}
        />
      </Stack>
    </FormSheet>
  );
}
