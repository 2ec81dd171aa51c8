import {addDays, dayOf, weekdayOf} from '@gyeol/domain/korean-time';
import {StyleSheet} from 'react-native';
import {DayButton} from '../../components/controls/DayButton.jsx';
import {DayCalendar} from '../../components/controls/DayCalendar.jsx';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useHoursQuery} from '../../queries/schedule.js';

const DAYS_A_WEEK = 7;

const isClosedOn = (day, {week, daysOff}) =>
  week[weekdayOf(day)].length === 0 ||
  daysOff.some(
    ({startsAt, endsAt}) => dayOf(startsAt) <= day && day < dayOf(endsAt),
  );

function MonthSheet({date, onChange, onClose}) {
  const {t} = useWords();
  function pick(day) {
    onChange(day);
    onClose();
  }
  return (
    <Sheet title={t('schedule.goToDay')} onClose={onClose}>
      <DayCalendar value={date} onChange={pick} />
    </Sheet>
  );
}

export function WeekStrip({date, today, onChange}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const hours = useHoursQuery().data;
  const sunday = addDays(date, -weekdayOf(date));
  return (
    <Stack gap={0} style={styles.strip}>
      <Row gap={0}>
        {format.weekdays.map((name, weekday) => {
          const day = addDays(sunday, weekday);
          return (
            <Stack key={day} grow gap={0}>
              <Text kind="small" centred>
                {name}
              </Text>
              <DayButton
                day={day}
                isOn={day === date}
                isFaint={hours && isClosedOn(day, hours)}
                onPress={() => onChange(day)}
              />
            </Stack>
          );
        })}
      </Row>
      <Row spread style={styles.moves}>
        <IconButton
          icon="chevron-back"
          size={18}
          label={t('schedule.previousWeek')}
          onPress={() => onChange(addDays(date, -DAYS_A_WEEK))}
        />
        <Row gap={16}>
          <Link
            icon="calendar-outline"
            colour="body"
            label={format.month(date)}
            onPress={() => open(MonthSheet, {date, onChange})}
          />
          {date !== today && (
            <Link label={t('schedule.today')} onPress={() => onChange(today)} />
          )}
        </Row>
        <IconButton
          icon="chevron-forward"
          size={18}
          label={t('schedule.nextWeek')}
          onPress={() => onChange(addDays(date, DAYS_A_WEEK))}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: {paddingHorizontal: 6},
  moves: {marginVertical: -4},
});
