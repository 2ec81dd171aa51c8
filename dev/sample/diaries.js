import {
  freeStartsOn,
  slotAt,
  slotsFor,
  startOfSlot,
} from '@gyeol/domain/free-time';
import {
  addDays,
  dayOf,
  daysBetween,
  instantAt,
} from '@gyeol/domain/korean-time';

// The server forgets a finished visit's time. These diaries keep every visit,
// so that the past has no overlaps either.
export function createDiaries(random) {
  const diaries = new Map();
  const diaryOf = person => diaries.get(person) ?? [];

  function take({designer, customer, startsAt, minutes}) {
    const first = slotAt(startsAt);
    for (const person of [designer, customer].filter(Boolean)) {
      diaries.set(person, [
        ...diaryOf(person),
        [first, first + slotsFor(minutes)],
      ]);
    }
  }

  function anyFreeTime(designer, day, minutes) {
    const diary = {week: designer.week, busy: diaryOf(designer)};
    const starts = freeStartsOn(diary, day, minutes, instantAt(day));
    return starts.length > 0 ? startOfSlot(random.pick(starts)) : null;
  }

  const hasVisitNear = (customer, day, daysApart) =>
    diaryOf(customer).some(
      ([first]) =>
        Math.abs(daysBetween(dayOf(startOfSlot(first)), day)) < daysApart,
    );

  // Takes a time on `day`, or on the nearest day with room in `direction`.
  function takeNear(visit, day, {direction, daysApart = 1}) {
    const startsAt =
      !hasVisitNear(visit.customer, day, daysApart) &&
      anyFreeTime(visit.designer, day, visit.minutes);
    if (!startsAt) {
      return takeNear(visit, addDays(day, direction), {direction, daysApart});
    }
    take({...visit, startsAt});
    return startsAt;
  }

  return {take, takeNear, anyFreeTime};
}
