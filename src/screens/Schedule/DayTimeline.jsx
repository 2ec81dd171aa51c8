import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useCautionsQuery} from '../../queries/hair-profile.js';
import {BlockSheet} from './BlockSheet.jsx';
import {ClosedTime} from './ClosedTime.jsx';
import {HourGrid, placeOn} from './HourGrid.jsx';
import {layOutDay} from './lay-out-day.js';
import {useUnblock} from './useUnblock.js';
import {VisitBlock} from './VisitBlock.jsx';

const isShort = ({from, to}) => to - from <= SLOT_MINUTES;
const isLong = ({from, to}) => to - from >= 4 * SLOT_MINUTES;

function ClosedDay({dayOff}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const unblock = useUnblock();
  return (
    <Body>
      {dayOff ? (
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
      )}
    </Body>
  );
}

export function DayTimeline({day}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const unblock = useUnblock();
  const {date} = day;
  const cautions = useCautionsQuery({date}).currentData?.items;
  const {dayOff, entries, breaks, freeMinutes, hours} = layOutDay(day);
  const clockRange = ({from, to}) =>
    `${format.clock(from)}–${format.clock(to)}`;

  if (hours.length === 0) {
    return <ClosedDay dayOff={dayOff} />;
  }
  return (
    <>
      {dayOff && (
        <Stack gutter style={styles.dayOff}>
          <Banner
            tone="quiet"
            icon="cafe-outline"
            title={t('schedule.kinds.day_off')}
            text={t('schedule.stillBooked')}
            onPress={() => unblock(dayOff)}
          />
        </Stack>
      )}
      <HourGrid key={date} date={date} hours={hours} entries={entries}>
        {freeMinutes.map(from => (
          <Tap
            key={from}
            label={t('schedule.blockAt', {time: format.clock(from)})}
            onPress={() => open(BlockSheet, {date, from, freeMinutes})}
            style={placeOn(hours, {from, to: from + SLOT_MINUTES})}
          />
        ))}
        {breaks.map(([from, to]) => (
          <View key={from} style={placeOn(hours, {from, to})}>
            <ClosedTime
              title={t('schedule.break')}
              note={clockRange({from, to})}
              isShort={isShort({from, to})}
            />
          </View>
        ))}
        {entries.map(({booking, block, ...span}) => (
          <View key={(booking ?? block).id} style={placeOn(hours, span)}>
            {booking ? (
              <VisitBlock
                booking={booking}
                caution={cautions?.find(
                  ({bookingId}) => bookingId === booking.id,
                )}
                isShort={isShort(span)}
                isLong={isLong(span)}
                isNarrow={span.lanes > 1}
              />
            ) : (
              <ClosedTime
                title={t(`schedule.kinds.${block.kind}`)}
                note={dotted([clockRange(span), block.note])}
                isShort={isShort(span)}
                onPress={() => unblock(block)}
              />
            )}
          </View>
        ))}
      </HourGrid>
    </>
  );
}

const styles = StyleSheet.create({dayOff: {paddingTop: 8}});
