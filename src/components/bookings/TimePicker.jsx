import {
  SLOT_MINUTES,
  freeStartsOn,
  lastBookableDay,
  startOfSlot,
} from '@gyeol/domain/free-time';
import {dayOf, minuteOfDay} from '@gyeol/domain/korean-time';
import {END_OF_DAY} from '@gyeol/domain/schedule';
import {useState} from 'react';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {DayCalendar} from '../controls/DayCalendar.jsx';
import {Hint} from '../Hint.jsx';
import {Section} from '../layout/Section.jsx';
import {EmptyState} from '../states/EmptyState.jsx';
import {Loaded} from '../states/Loaded.jsx';
import {TimeGrid} from './TimeGrid.jsx';

const TIMES_A_ROW = 4;
const PARTS_OF_DAY = {
  morning: [0, 12 * 60],
  afternoon: [12 * 60, 18 * 60],
  evening: [18 * 60, END_OF_DAY],
};

// Every half hour of the day's opening that is still ahead, free or not.
const openTimesOn = (day, week, now) =>
  freeStartsOn({week, busy: []}, day, SLOT_MINUTES, now).map(slot =>
    startOfSlot(slot).toISOString(),
  );

function Times({
  freeTimes: {days, week, ownVisits = []},
  chosen,
  near,
  onPick,
  onDayChange,
}) {
  const {t, format} = useWords();
  const now = useNow();
  const timesOn = day => days.find(({date}) => date === day)?.times ?? [];
  const isOpen = day => timesOn(day).length > 0;
  const [pickedDay, setPickedDay] = useState(() => near && dayOf(near));
  const openDays = days.map(({date}) => date).filter(isOpen);
  const day = openDays.find(date => date >= pickedDay) ?? openDays[0];

  if (!day) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('booking.noTimes')}
        text={t('booking.noTimesHint')}
      />
    );
  }
  const times = openTimesOn(day, week, now);
  const isFree = time => timesOn(day).includes(time);

  function pickDay(next) {
    setPickedDay(next);
    if (next !== day) {
      onDayChange?.();
    }
  }

  return (
    <>
      <DayCalendar
        key={format.month(day)}
        value={day}
        min={days[0].date}
        max={days.at(-1).date}
        isOpen={isOpen}
        onChange={pickDay}
      />
      {pickedDay && pickedDay !== day && (
        <Hint
          text={t('booking.dayFull', {
            wanted: format.day(pickedDay),
            shown: format.day(day),
          })}
        />
      )}
      {ownVisits
        .filter(({startsAt}) => dayOf(startsAt) === day)
        .map(({id, startsAt, endsAt}) => (
          <Hint
            key={id}
            icon="calendar-outline"
            text={t('booking.ownVisit', {
              when: format.timeRange(startsAt, endsAt),
            })}
          />
        ))}
      {Object.entries(PARTS_OF_DAY).map(([part, [from, to]]) => {
        const inPart = times.filter(
          time => minuteOfDay(time) >= from && minuteOfDay(time) < to,
        );
        return (
          inPart.some(isFree) && (
            <Section key={part} title={t(`booking.parts.${part}`)}>
              <TimeGrid
                times={inPart}
                columns={TIMES_A_ROW}
                gap={8}
                chipOf={time => ({
                  label: format.time(time),
                  isOn: chosen.includes(time),
                  disabled: !isFree(time),
                  onPress: () => onPick(time),
                })}
              />
            </Section>
          )
        );
      })}
    </>
  );
}

export function useBookableDays() {
  const now = useNow();
  return {from: dayOf(now), to: lastBookableDay(now)};
}

export const isOffered = (query, time) =>
  Boolean(query.currentData?.days.some(({times}) => times.includes(time)));

// `query` gives free times for useBookableDays(). It opens on the day of `near`.
export function TimePicker({query, ...props}) {
  return (
    <Loaded inline query={query} skeleton="calendar">
      {freeTimes => <Times freeTimes={freeTimes} {...props} />}
    </Loaded>
  );
}
