import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {END_OF_DAY, breaksOf} from '@gyeol/domain/schedule';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {Toggle} from '../../components/controls/Toggle.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {ClockRange} from './ClockRange.jsx';
import {
  openingOf,
  withAnotherBreak,
  withBreak,
  withOpening,
  withoutBreak,
} from './edit-hours.js';

const USUAL_HOURS = [[10 * 60, 20 * 60]];

function OpenDay({name, ranges, onChange, onCopy}) {
  const {t} = useWords();
  const [opens, closes] = openingOf(ranges);
  const longer = withAnotherBreak(ranges);
  const named = (...labels) => labels.map(label => `${name}, ${label}`);
  return (
    <>
      <ClockRange
        labels={named(t('schedule.opens'), t('schedule.closes'))}
        value={[opens, closes]}
        within={[0, END_OF_DAY]}
        onChange={opening => onChange(withOpening(ranges, opening))}
      />
      {breaksOf(ranges).map((pause, place) => (
        <Stack key={place} gap={2} style={styles.pause}>
          <Text kind="small">{t('schedule.break')}</Text>
          <ClockRange
            keepsLength
            labels={named(t('schedule.breakStarts'), t('schedule.breakEnds'))}
            value={pause}
            within={[opens + SLOT_MINUTES, closes - SLOT_MINUTES]}
            onChange={next => onChange(withBreak(ranges, place, next))}>
            <IconButton
              icon="close"
              size={18}
              colour="quiet"
              label={t('schedule.removeBreak')}
              onPress={() => onChange(withoutBreak(ranges, place))}
            />
          </ClockRange>
        </Stack>
      ))}
      <Row spread wrap>
        {longer && (
          <Link
            icon="add"
            label={t('schedule.addBreak')}
            onPress={() => onChange(longer)}
          />
        )}
        <Link
          icon="copy-outline"
          label={t('schedule.copyHours')}
          onPress={onCopy}
        />
      </Row>
    </>
  );
}

export function DayHours(props) {
  const {t} = useWords();
  const {name, ranges, onChange} = props;
  const isOpen = ranges.length > 0;
  // A day that is closed by mistake gets its hours back.
  const [lastHours, setLastHours] = useState(USUAL_HOURS);

  function toggle() {
    setLastHours(isOpen ? ranges : lastHours);
    onChange(isOpen ? [] : lastHours);
  }

  return (
    <Card role="group" aria-label={name} gap={2} style={styles.card}>
      <Toggle
        label={name}
        note={!isOpen && t('schedule.closed')}
        isOn={isOpen}
        onChange={toggle}
      />
      {isOpen && <OpenDay {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 4},
  pause: {marginTop: 6},
});
