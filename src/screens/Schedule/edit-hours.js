// Changes to one day's hours. Each takes its [opens, closes] ranges and gives valid ones.
import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {MOST_BREAKS, breaksOf} from '@gyeol/domain/schedule';

const BREAK_LENGTH = 60;

export const openingOf = ranges => [ranges[0][0], ranges.at(-1)[1]];

// Breaks that touch become one, and a break that is not inside the opening goes.
function rangesOf([opens, closes], breaks) {
  const inside = breaks
    .filter(([from, to]) => opens < from && to < closes)
    .sort(([one], [other]) => one - other);
  const ranges = [];
  let start = opens;
  for (const [from, to] of inside) {
    if (from > start) {
      ranges.push([start, from]);
    }
    start = Math.max(start, to);
  }
  return [...ranges, [start, closes]];
}

export const withOpening = (ranges, opening) =>
  rangesOf(opening, breaksOf(ranges));

const otherBreaks = (ranges, place) =>
  breaksOf(ranges).filter((_, index) => index !== place);

export const withoutBreak = (ranges, place) =>
  rangesOf(openingOf(ranges), otherBreaks(ranges, place));

export function withBreak(ranges, place, [from, to]) {
  const [opens, closes] = openingOf(ranges);
  return rangesOf(
    [opens, closes],
    [
      ...otherBreaks(ranges, place),
      [from, Math.min(to, closes - SLOT_MINUTES)],
    ],
  );
}

const lengthOf = ([opens, closes]) => closes - opens;

// An hour's break in the middle of the longest stretch, or null if none has room.
export function withAnotherBreak(ranges) {
  const [longest] = [...ranges].sort((a, b) => lengthOf(b) - lengthOf(a));
  const slotsBefore = Math.floor(
    (lengthOf(longest) - BREAK_LENGTH) / 2 / SLOT_MINUTES,
  );
  const start = longest[0] + slotsBefore * SLOT_MINUTES;
  return ranges.length > MOST_BREAKS || slotsBefore < 1
    ? null
    : rangesOf(openingOf(ranges), [
        ...breaksOf(ranges),
        [start, start + BREAK_LENGTH],
      ]);
}
