import {choiceField} from '@gyeol/domain/fields';
import {
  OWN_TREATMENT_PLACES,
  TREATMENT_NOTE,
  TREATMENT_TYPES,
} from '@gyeol/domain/hair-profile';
import {addDays, dayOf} from '@gyeol/domain/korean-time';
import {useForm} from '../../hooks/useForm.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {useAddTreatmentMutation} from '../../queries/hair-profile.js';
import {Choices} from '../controls/Choices.jsx';
import {DayCalendar} from '../controls/DayCalendar.jsx';
import {ChoiceField} from '../forms/ChoiceField.jsx';
import {Field} from '../forms/Field.jsx';
import {FormSheet} from '../forms/FormSheet.jsx';
import {TextField} from '../forms/TextField.jsx';
import {Text} from '../Text.jsx';

const SHORTCUT_DAYS = [7, 28, 92, 183, 365];

export function TreatmentSheet({onClose}) {
  const {t, format} = useWords();
  const now = useNow();
  const today = dayOf(now);
  const [addTreatment] = useAddTreatmentMutation();
  const form = useForm({
    initial: {type: null, place: 'home', date: today, note: ''},
    rules: {type: choiceField(TREATMENT_TYPES), note: TREATMENT_NOTE},
    onSubmit: entry => addTreatment(entry).unwrap().then(onClose),
  });
  const {date} = form.values;
  const setDate = day => form.set('date', day);

  return (
    <FormSheet
      form={form}
      title={t('hair.addEntry')}
      action={t('common.add')}
      onClose={onClose}>
      <ChoiceField
        form={form}
        name="type"
        label={t('hair.entryType')}
        options={TREATMENT_TYPES}
        labelOf={type => t(`hair.treatments.${type}`)}
      />
      <ChoiceField
        form={form}
        name="place"
        label={t('hair.entryPlace')}
        options={OWN_TREATMENT_PLACES}
        labelOf={place => t(`hair.places.${place}`)}
      />
      <Field
        form={form}
        name="date"
        label={t('hair.entryDate')}
        end={<Text>{format.date(date)}</Text>}>
        <Choices
          scrolls
          options={SHORTCUT_DAYS.map(days => addDays(today, -days))}
          value={date}
          labelOf={day => format.ago(day, now)}
          onChange={setDate}
        />
        <DayCalendar
          key={date.slice(0, 7)}
          value={date}
          max={today}
          onChange={setDate}
        />
      </Field>
      <TextField form={form} name="note" label={t('common.optionalNote')} />
    </FormSheet>
  );
}
