import {addDays, weekdayOf} from '@gyeol/domain/korean-time';
import {StyleSheet} from 'react-native';
import {DayButton} from '../../components/controls/DayButton.jsx';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';

const DAYS_A_WEEK = 7;

export function WeekStrip({date, today, week, onChange}) {
  const {t, format} = useWords();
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
                isFaint={week?.[weekday].length === 0}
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
        {date === today ? (
          <Text kind="small">{format.month(date)}</Text>
        ) : (
          <Link label={t('schedule.today')} onPress={() => onChange(today)} />
        )}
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
