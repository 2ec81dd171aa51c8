// A week is seven lists, Sunday first, of the [opens, closes] minutes of the day.
// The gaps between a day's ranges are its breaks.
import {textField} from './fields.js';
import {SLOT_MINUTES} from './free-time.js';
import {
  MINUTE,
  dayOf,
  minuteOfDay,
  toMillis,
  weekdayOf,
} from './korean-time.js';

export const END_OF_DAY = 24 * 60;
export const MOST_BREAKS = 3;
export const CLOSED_WEEK = [[], [], [], [], [], [], []];

export const BLOCK_KINDS = ['walk_in', 'phone_booking', 'personal', 'day_off'];
export const BLOCK_NOTE = textField({max: 60});
export const LONGEST_BLOCK_DAYS = 120;

export const isValidDayOfHours = ranges =>
  ranges.length <= MOST_BREAKS + 1 &&
  ranges
    .flat()
    .every(
      (minute, index, minutes) =>
        minute % SLOT_MINUTES === 0 &&
        minute <= END_OF_DAY &&
        minute > (minutes[index - 1] ?? -1),
    );

export const breaksOf = ranges =>
  ranges.slice(1).map(([opens], index) => [ranges[index][1], opens]);

export function isWithinHours(week, {startsAt, endsAt}) {
  const from = minuteOfDay(startsAt);
  const to = from + (toMillis(endsAt) - toMillis(startsAt)) / MINUTE;
  return week[weekdayOf(dayOf(startsAt))].some(
    ([opens, closes]) => opens <= from && to <= closes,
  );
}

export const overlap = (one, other) =>
  toMillis(one.startsAt) < toMillis(other.endsAt) &&
  toMillis(other.startsAt) < toMillis(one.endsAt);
