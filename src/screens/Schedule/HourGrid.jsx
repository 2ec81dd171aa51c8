import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {dayOf, minuteOfDay} from '@gyeol/domain/korean-time';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Body} from '../../components/layout/Body.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {TOUCH_TARGET, colours} from '../../theme/index.js';

// Half an hour is as tall as a thumb needs.
const POINTS_A_MINUTE = (TOUCH_TARGET + 2) / SLOT_MINUTES;
const LABEL_WIDTH = 46;
const LINE_HEIGHT = 20;

export const placeOn = (hours, {from, to, lane = 0, lanes = 1}) => ({
  position: 'absolute',
  top: (from - hours[0]) * POINTS_A_MINUTE + 1,
  height: (to - from) * POINTS_A_MINUTE - 2,
  left: `${(100 * lane) / lanes}%`,
  width: `${100 / lanes}%`,
});

function TimeLine({minute, top, isNow}) {
  const {format} = useWords();
  return (
    <Row gap={0} style={[styles.line, {top: top - LINE_HEIGHT / 2}]}>
      <Text
        kind={isNow ? 'smallStrong' : 'small'}
        colour={isNow ? 'caution' : 'quiet'}
        maxFontSizeMultiplier={1.15}
        style={styles.label}>
        {format.clock(minute)}
      </Text>
      <View style={[styles.rule, isNow && styles.now]} />
    </Row>
  );
}

// The ruled hours, under children that are set out with placeOn().
// Today opens on the last hour, or on the top of an entry that reaches into it.
export function HourGrid({date, hours, entries, children}) {
  const now = useNow();
  const scroller = useRef(null);
  const hasOpened = useRef(false);
  const topOf = minute => (minute - hours[0]) * POINTS_A_MINUTE;
  const end = hours.at(-1) + 60;
  const present = minuteOfDay(now);
  const showsNow = date === dayOf(now) && hours[0] <= present && present < end;
  const isBesideNow = minute =>
    showsNow && Math.abs(topOf(minute) - topOf(present)) < LINE_HEIGHT * 0.75;

  function openOnNow() {
    if (showsNow && !hasOpened.current) {
      const lastHour = Math.max(hours[0], present - (present % 60) - 60);
      const firstInView = entries.find(({to}) => to > lastHour);
      const y = topOf(Math.min(firstInView?.from ?? lastHour, lastHour));
      scroller.current.scrollTo({y, animated: false});
    }
    hasOpened.current = true;
  }

  return (
    <Body ref={scroller} onContentSizeChange={openOnNow}>
      <View style={[styles.grid, {height: topOf(end)}]}>
        {[...hours, end]
          .filter(minute => !isBesideNow(minute))
          .map(minute => (
            <TimeLine key={minute} minute={minute} top={topOf(minute)} />
          ))}
        {showsNow && (
          <TimeLine isNow minute={Math.floor(present)} top={topOf(present)} />
        )}
        <View style={styles.entries}>{children}</View>
      </View>
    </Body>
  );
}

const styles = StyleSheet.create({
  grid: {marginTop: 8},
  line: {position: 'absolute', left: 0, right: 0, height: LINE_HEIGHT},
  label: {width: LABEL_WIDTH},
  rule: {flex: 1, height: 1, backgroundColor: colours.hairline},
  now: {
    height: 2,
    marginLeft: -8,
    marginRight: -8,
    backgroundColor: colours.caution,
  },
  entries: {flex: 1, marginLeft: LABEL_WIDTH},
});
