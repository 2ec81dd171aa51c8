import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {Divider} from '../../components/layout/Divider.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Text} from '../../components/Text.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useCautionsQuery} from '../../queries/hair-profile.js';
import {TOUCH_TARGET} from '../../theme/index.js';
import {BlockSheet} from './BlockSheet.jsx';
import {ClosedTime} from './ClosedTime.jsx';
import {layOutDay} from './lay-out-day.js';
import {useUnblock} from './useUnblock.js';
import {VisitBlock} from './VisitBlock.jsx';

// Half an hour is as tall as a thumb needs.
const POINTS_A_MINUTE = (TOUCH_TARGET + 2) / SLOT_MINUTES;
const LABEL_WIDTH = 46;

export function DayTimeline({day}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const navigation = useNavigation();
  const unblock = useUnblock();
  const {date} = day;
  const cautions = useCautionsQuery({date}).currentData?.items;
  const {dayOff, entries, breaks, freeMinutes, hours} = layOutDay(day);

  const place = ({from, to, lane = 0, lanes = 1}) => ({
    top: (from - hours[0]) * POINTS_A_MINUTE + 1,
    height: (to - from) * POINTS_A_MINUTE - 2,
    left: `${(100 * lane) / lanes}%`,
    width: `${100 / lanes}%`,
  });

  if (hours.length === 0) {
    return dayOff ? (
      <EmptyState
        icon="cafe-outline"
        title={t('schedule.kinds.day_off')}
        text={dayOff.note}
        action={{
          kind: 'tinted',
          label: t('schedule.reopen'),
          onPress: () => unblock(dayOff),
        }}
      />
    ) : (
      <EmptyState
        icon="moon-outline"
        title={t('schedule.closedDay')}
        action={{
          kind: 'tinted',
          label: t('schedule.editHours'),
          onPress: () => navigation.navigate('Hours'),
        }}
      />
    );
  }

  return (
    <>
      {dayOff && (
        <Banner
          tone="quiet"
          icon="cafe-outline"
          title={t('schedule.kinds.day_off')}
          text={t('schedule.stillBooked')}
          onPress={() => unblock(dayOff)}
        />
      )}
      <View>
        {hours.map(minute => (
          <Row key={minute} gap={0} align="flex-start" style={styles.hour}>
            <Text kind="small" style={styles.label}>
              {format.clock(minute)}
            </Text>
            <Stack grow>
              <Divider />
            </Stack>
          </Row>
        ))}
        <View style={styles.entries}>
          {freeMinutes.map(from => (
            <Tap
              key={from}
              label={t('schedule.blockAt', {time: format.clock(from)})}
              onPress={() => open(BlockSheet, {date, from})}
              style={[styles.entry, place({from, to: from + SLOT_MINUTES})]}
            />
          ))}
          {breaks.map(([from, to]) => (
            <View key={from} style={[styles.entry, place({from, to})]}>
              <ClosedTime title={t('schedule.break')} />
            </View>
          ))}
          {entries.map(({booking, block, ...span}) => (
            <View
              key={(booking ?? block).id}
              style={[styles.entry, place(span)]}>
              {booking ? (
                <VisitBlock
                  booking={booking}
                  caution={cautions?.find(
                    ({bookingId}) => bookingId === booking.id,
                  )}
                  isShort={span.to - span.from <= SLOT_MINUTES}
                  isNarrow={span.lanes > 1}
                />
              ) : (
                <ClosedTime
                  title={dotted([
                    t(`schedule.kinds.${block.kind}`),
                    block.note,
                  ])}
                  onPress={() => unblock(block)}
                />
              )}
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hour: {height: 60 * POINTS_A_MINUTE},
  label: {width: LABEL_WIDTH, marginTop: -8},
  entries: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LABEL_WIDTH,
    right: 0,
  },
  entry: {position: 'absolute'},
});
