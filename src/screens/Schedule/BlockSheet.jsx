import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {
  addDays,
  dayOf,
  instantAt,
  minuteOfDay,
} from '@gyeol/domain/korean-time';
import {
  BLOCK_KINDS,
  BLOCK_NOTE,
  END_OF_DAY,
  LONGEST_BLOCK_DAYS,
} from '@gyeol/domain/schedule';
import {useState} from 'react';
import {DayCalendar} from '../../components/controls/DayCalendar.jsx';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {Field} from '../../components/forms/Field.jsx';
import {FormSheet} from '../../components/forms/FormSheet.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useForm} from '../../hooks/useForm.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {useBlockTimeMutation} from '../../queries/schedule.js';
import {blockText} from './block-text.js';
import {ClockRange} from './ClockRange.jsx';
import {spanToBlock} from './lay-out-day.js';
import {useScheduleEdit} from './useScheduleEdit.jsx';

const NOON = 12 * 60;

export function BlockSheet({
  date,
  from,
  freeMinutes = [],
  firstKind = 'walk_in',
  onClose,
}) {
  const {t, format} = useWords();
  const now = useNow();
  const [blockTime] = useBlockTimeMutation();
  const feedback = useFeedback();
  const save = useScheduleEdit(blockTime, block => {
    feedback.succeeded(t('schedule.blocked', {when: blockText(format, block)}));
    onClose();
  });
  const today = dayOf(now);
  const thisSlot = Math.floor(minuteOfDay(now) / SLOT_MINUTES) * SLOT_MINUTES;

  const spanOf = ({kind, days, minutes}) =>
    kind === 'day_off'
      ? {
          kind,
          startsAt: instantAt(days[0]),
          endsAt: instantAt(days[1], END_OF_DAY),
        }
      : {
          kind,
          startsAt: instantAt(date, minutes[0]),
          endsAt: instantAt(date, minutes[1]),
        };

  const form = useForm({
    initial: {
      kind: firstKind,
      days: [date, date],
      minutes: spanToBlock(
        freeMinutes,
        from ?? (date === today ? thisSlot : NOON),
      ),
      note: '',
    },
    rules: {note: BLOCK_NOTE},
    onSubmit: values => save({...spanOf(values), note: values.note}),
  });
  const {kind, days, minutes} = form.values;

  // One tap picks a day; a second tap on a later day stretches it to a range.
  const [isStretching, setIsStretching] = useState(false);
  function pickDay(day) {
    const stretches = isStretching && day > days[0];
    form.set('days', [stretches ? days[0] : day, day]);
    setIsStretching(!stretches);
  }

  return (
    <FormSheet
      form={form}
      title={t('schedule.block')}
      action={t('common.save')}
      onClose={onClose}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('schedule.blockKind')}
        options={BLOCK_KINDS}
        labelOf={each => t(`schedule.kinds.${each}`)}
      />
      <Field
        form={form}
        name="endsAt"
        label={blockText(format, spanOf(form.values))}
        hint={kind === 'day_off' && t('schedule.rangeHint')}>
        {kind === 'day_off' ? (
          <DayCalendar
            value={days[0]}
            until={days[1]}
            min={today}
            max={addDays(today, LONGEST_BLOCK_DAYS - 1)}
            onChange={pickDay}
          />
        ) : (
          <ClockRange
            keepsLength
            labels={[t('schedule.from'), t('schedule.until')]}
            value={minutes}
            within={[0, END_OF_DAY]}
            onChange={next => form.set('minutes', next)}
          />
        )}
      </Field>
      <TextField
        form={form}
        name="note"
        label={t('common.optionalNote')}
        placeholder={t('schedule.noteHint')}
      />
    </FormSheet>
  );
}
