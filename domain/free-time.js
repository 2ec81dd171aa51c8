// Free time, as pure functions over numbered half-hour slots (0 began in 1970).
// A diary is {week, busy}: weekly hours, and [first, end) ranges of taken slots.
import {
  DAY,
  HOUR,
  KOREA_OFFSET,
  MINUTE,
  WEEK,
  dayOf,
  instantAt,
  toMillis,
} from './korean-time.js';

export const SLOT_MINUTES = 30;
export const SLOT = SLOT_MINUTES * MINUTE;
export const LEAD_TIME = HOUR;
const HORIZON = 12 * WEEK;

const SLOTS_A_DAY = DAY / SLOT;
const THURSDAY = 4;

export const slotAt = instant => toMillis(instant) / SLOT;

export const startOfSlot = slot => new Date(slot * SLOT);

export const slotsFor = minutes => Math.ceil(minutes / SLOT_MINUTES);

export const endOfVisit = (startsAt, minutes) =>
  startOfSlot(slotAt(startsAt) + slotsFor(minutes));

export const lastBookableDay = now => dayOf(toMillis(now) + HORIZON);

// Before 1970 the remainder is negative, and counts back from the week's end.
const hoursOn = (week, midnight) =>
  week.at(((midnight * SLOT + KOREA_OFFSET) / DAY + THURSDAY) % 7);

function startsAfterMidnight({week, busy}, midnight, minutes, now) {
  const length = slotsFor(minutes);
  const earliest = Math.ceil(slotAt(toMillis(now) + LEAD_TIME));
  const latest = slotAt(toMillis(now) + HORIZON);
  const taken = busy.filter(
    ([first, end]) => end > midnight && first < midnight + SLOTS_A_DAY,
  );
  const starts = [];
  for (const [opens, closes] of hoursOn(week, midnight)) {
    const last = Math.min(latest, midnight + closes / SLOT_MINUTES - length);
    for (
      let start = Math.max(earliest, midnight + opens / SLOT_MINUTES);
      start <= last;
      start++
    ) {
      if (
        taken.every(([first, end]) => end <= start || first >= start + length)
      ) {
        starts.push(start);
      }
    }
  }
  return starts;
}

// Yields, for each day from `from` to `to`, the slots where the visit can start.
export function* freeStartsByDay(diary, {from, to, minutes, now}) {
  const last = slotAt(instantAt(to));
  for (
    let midnight = slotAt(instantAt(from));
    midnight <= last;
    midnight += SLOTS_A_DAY
  ) {
    yield startsAfterMidnight(diary, midnight, minutes, now);
  }
}

export function firstFreeTime(diary, search) {
  for (const [first] of freeStartsByDay(diary, search)) {
    if (first) {
      return startOfSlot(first);
    }
  }
  return null;
}

export const freeStartsOn = (diary, day, minutes, now) =>
  startsAfterMidnight(diary, slotAt(instantAt(day)), minutes, now);

export const canStartAt = (diary, startsAt, minutes, now) =>
  freeStartsOn(diary, dayOf(startsAt), minutes, now).includes(slotAt(startsAt));
