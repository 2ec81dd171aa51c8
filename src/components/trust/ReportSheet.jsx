import {REPORT_FIELDS, TARGET_NAMES} from '@gyeol/domain/reports';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {useReportMutation} from '../../queries/support.js';
import {ChoiceField} from '../forms/ChoiceField.jsx';
import {FormSheet} from '../forms/FormSheet.jsx';
import {TextField} from '../forms/TextField.jsx';

export function ReportSheet({target, onClose}) {
  const {t, language} = useWords();
  const feedback = useFeedback();
  const [report] = useReportMutation();
  const form = useForm({
    initial: {reason: null, note: ''},
    rules: REPORT_FIELDS,
    async onSubmit(values) {
      await report({...target, ...values}).unwrap();
      onClose();
      feedback.succeeded(t('trust.reported'));
    },
  });
  const chosen = form.values.reason;
  const thing = TARGET_NAMES[target.targetType][language].toLowerCase();
  return (
    <FormSheet
      form={form}
      title={t('trust.reportThis', {thing})}
      action={t('trust.sendReport')}
      onClose={onClose}>
      <ChoiceField
        form={form}
        name="reason"
        label={t('trust.whatIsWrong')}
        hint={chosen && t(`trust.reasonNotes.${chosen}`)}
        options={REPORT_FIELDS.reason.choices}
        labelOf={reason => t(`trust.reasons.${reason}`)}
      />
      <TextField
        form={form}
        name="note"
        label={t('common.optionalNote')}
        hint={t('trust.reportHint')}
      />
    </FormSheet>
  );
}
