import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {END_OF_DAY, MOST_BREAKS, breaksOf} from '@gyeol/domain/schedule';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {Toggle} from '../../components/controls/Toggle.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {inRowsOf} from '../../components/layout/Columns.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {ClockBox} from './ClockBox.jsx';

const USUAL_HOURS = [[10 * 60, 20 * 60]];
const BREAK_LENGTH = 60;

const lengthOf = ([opens, closes]) => closes - opens;

// An hour's break in the middle of the longest stretch, or null if none has room.
function withAnotherBreak(ranges) {
  const longest = [...ranges].sort((a, b) => lengthOf(b) - lengthOf(a))[0];
  if (
    ranges.length > MOST_BREAKS ||
    lengthOf(longest) < BREAK_LENGTH + 2 * SLOT_MINUTES
  ) {
    return null;
  }
  const start =
    longest[0] +
    Math.floor((lengthOf(longest) - BREAK_LENGTH) / 2 / SLOT_MINUTES) *
      SLOT_MINUTES;
  return ranges.flatMap(range =>
    range === longest
      ? [
          [range[0], start],
          [start + BREAK_LENGTH, range[1]],
        ]
      : [range],
  );
}

export function DayHours({name, ranges, onChange, onCopy}) {
  const {t} = useWords();
  const isOpen = ranges.length > 0;
  // Opening, each break's start and end, and closing. Each stays between its neighbours.
  const edges = ranges.flat();
  const setEdges = next => onChange(inRowsOf(2, next));
  const longer = isOpen && withAnotherBreak(ranges);

  const clock = (index, label) => (
    <ClockBox
      label={`${name}, ${label}`}
      value={edges[index]}
      earliest={index > 0 ? edges[index - 1] + SLOT_MINUTES : 0}
      latest={
        index < edges.length - 1 ? edges[index + 1] - SLOT_MINUTES : END_OF_DAY
      }
      onChange={minute =>
        setEdges(edges.map((edge, place) => (place === index ? minute : edge)))
      }
    />
  );

  return (
    <Card role="group" aria-label={name} gap={2} style={styles.card}>
      <Toggle
        label={name}
        note={!isOpen && t('schedule.closed')}
        isOn={isOpen}
        onChange={isOn => onChange(isOn ? USUAL_HOURS : [])}
      />
      {isOpen && (
        <>
          <Row>
            {clock(0, t('schedule.opens'))}
            <Text>–</Text>
            {clock(edges.length - 1, t('schedule.closes'))}
          </Row>
          {breaksOf(ranges).map((_, place) => {
            const index = 2 * place + 1;
            return (
              <Stack key={place} gap={2} style={styles.pause}>
                <Text kind="small">{t('schedule.break')}</Text>
                <Row>
                  {clock(index, t('schedule.breakStarts'))}
                  {clock(index + 1, t('schedule.breakEnds'))}
                  <IconButton
                    icon="close"
                    size={18}
                    colour="quiet"
                    label={t('schedule.removeBreak')}
                    onPress={() =>
                      setEdges([
                        ...edges.slice(0, index),
                        ...edges.slice(index + 2),
                      ])
                    }
                  />
                </Row>
              </Stack>
            );
          })}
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
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 4},
  pause: {marginTop: 6},
});
