import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {
  MINUTE,
  instantAt,
  toMillis,
  weekdayOf,
} from '@gyeol/domain/korean-time';
import {END_OF_DAY, breaksOf} from '@gyeol/domain/schedule';

function spanOn(date, {startsAt, endsAt}) {
  const minuteOf = instant =>
    Math.max(
      0,
      Math.min(END_OF_DAY, (toMillis(instant) - instantAt(date)) / MINUTE),
    );
  return {from: minuteOf(startsAt), to: minuteOf(endsAt)};
}

// Time that was given back can be taken again, so entries may overlap.
// Those that do share the width in lanes.
function inLanes(entries) {
  const groups = [];
  for (const entry of [...entries].sort((a, b) => a.from - b.from)) {
    if (!groups.at(-1)?.laneEnds.some(end => end > entry.from)) {
      groups.push({laneEnds: [], entries: []});
    }
    const group = groups.at(-1);
    const free = group.laneEnds.findIndex(end => end <= entry.from);
    const lane = free < 0 ? group.laneEnds.length : free;
    group.laneEnds[lane] = entry.to;
    group.entries.push({...entry, lane});
  }
  return groups.flatMap(group =>
    group.entries.map(entry => ({...entry, lanes: group.laneEnds.length})),
  );
}

// Where each part of a day stands on the timeline, in minutes of that day.
export function layOutDay({date, week, bookings, blocks}) {
  const dayOff = blocks.find(({kind}) => kind === 'day_off');
  const ranges = dayOff ? [] : week[weekdayOf(date)];
  const entries = inLanes([
    ...bookings.map(booking => ({...spanOn(date, booking), booking})),
    ...blocks
      .filter(({kind}) => kind !== 'day_off')
      .map(block => ({...spanOn(date, block), block})),
  ]);
  const edges = [
    ...ranges.flat(),
    ...entries.flatMap(({from, to}) => [from, to]),
  ];
  const halfHours = Array.from(
    {length: END_OF_DAY / SLOT_MINUTES},
    (_, index) => index * SLOT_MINUTES,
  );
  return {
    dayOff,
    entries,
    breaks: breaksOf(ranges),
    freeMinutes: halfHours.filter(
      minute =>
        ranges.some(([opens, closes]) => opens <= minute && minute < closes) &&
        !entries.some(({from, to}) => from <= minute && minute < to),
    ),
    hours: halfHours.filter(
      minute =>
        minute % 60 === 0 &&
        minute + 60 > Math.min(...edges) &&
        minute < Math.max(...edges),
    ),
  };
}

// What to offer to block: an hour from the first free time at or after
// `earliest`, or half of it where the rest is taken.
export function spanToBlock(freeMinutes, earliest) {
  const from = freeMinutes.find(minute => minute >= earliest) ?? earliest;
  const isHemmedIn =
    freeMinutes.includes(from) && !freeMinutes.includes(from + SLOT_MINUTES);
  return [from, Math.min(END_OF_DAY, from + (isHemmedIn ? SLOT_MINUTES : 60))];
}
