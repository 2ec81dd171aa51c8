import {FormSheet} from '../../components/forms/FormSheet.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {useSuggestBookingMutation} from '../../queries/consultations.js';
import {
  BLANK_SUGGESTION,
  SUGGESTION_RULES,
  SuggestionFields,
} from './SuggestionFields.jsx';

export function SuggestionSheet({answerId, onClose}) {
  const {t} = useWords();
  const [suggestBooking] = useSuggestBookingMutation();
  const form = useForm({
    initial: BLANK_SUGGESTION,
    rules: SUGGESTION_RULES,
    onSubmit: values =>
      suggestBooking({...values, id: answerId})
        .unwrap()
        .then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('consult.suggest')}
      action={t('consult.sendSuggestion')}
      onClose={onClose}>
      <SuggestionFields form={form} />
    </FormSheet>
  );
}
