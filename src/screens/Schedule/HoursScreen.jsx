import {dayOf} from '@gyeol/domain/korean-time';
import {Banner} from '../../components/Banner.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useNow} from '../../hooks/useNow.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useHoursQuery, useSetHoursMutation} from '../../queries/schedule.js';
import {blockText} from './block-text.js';
import {BlockSheet} from './BlockSheet.jsx';
import {DayHours} from './DayHours.jsx';
import {useScheduleEdit} from './useScheduleEdit.jsx';
import {useUnblock} from './useUnblock.js';

function HoursForm({hours: {week: saved, daysOff}}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const feedback = useFeedback();
  const unblock = useUnblock();
  const today = dayOf(useNow());
  const [setHours] = useSetHoursMutation();
  const save = useScheduleEdit(setHours, values => {
    form.reset({values});
    feedback.succeeded(t('schedule.hoursSaved'));
  });
  const form = useForm({
    initial: {week: saved},
    onSubmit: values => save(values),
  });
  const {week} = form.values;

  function copyToOpenDays(ranges) {
    form.set(
      'week',
      week.map(day => (day.length > 0 ? ranges : day)),
    );
    feedback.say(t('schedule.copied'));
  }

  return (
    <FormPage form={form} action={t('schedule.saveHours')}>
      <Section
        large
        title={t('schedule.daysOff')}
        action={{
          icon: 'add',
          label: t('common.add'),
          fullLabel: t('schedule.addDaysOff'),
          onPress: () => open(BlockSheet, {date: today, firstKind: 'day_off'}),
        }}>
        {daysOff.map(block => (
          <Banner
            key={block.id}
            tone="quiet"
            icon="cafe-outline"
            title={blockText(format, block)}
            text={block.note}
            onPress={() => unblock(block)}
          />
        ))}
        {daysOff.length === 0 && (
          <Text colour="quiet">{t('schedule.noDaysOff')}</Text>
        )}
      </Section>
      <Section
        large
        title={t('schedule.everyWeek')}
        note={t('schedule.koreanTime')}>
        {week.map((ranges, weekday) => (
          <DayHours
            key={weekday}
            name={t(`schedule.weekdays.${weekday}`)}
            ranges={ranges}
            onChange={next => form.set(`week.${weekday}`, next)}
            onCopy={() => copyToOpenDays(ranges)}
          />
        ))}
      </Section>
    </FormPage>
  );
}

export function HoursScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('schedule.hours')}>
      <Loaded query={useFresh(useHoursQuery())} skeleton="calendar">
        {hours => <HoursForm hours={hours} />}
      </Loaded>
    </Screen>
  );
}
