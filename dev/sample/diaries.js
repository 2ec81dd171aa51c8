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
  const visits = [];
  const take = visit => visits.push(visit);

  function freeTimes(designer, day, minutes) {
    const busy = visits
      .filter(visit => visit.designer === designer)
      .map(visit => [
        slotAt(visit.startsAt),
        slotAt(visit.startsAt) + slotsFor(visit.minutes),
      ]);
    return freeStartsOn(
      {week: designer.week, busy},
      day,
      minutes,
      instantAt(day),
    ).map(startOfSlot);
  }

  const hasVisitNear = (customer, day, daysApart) =>
    visits.some(
      visit =>
        visit.customer === customer &&
        Math.abs(daysBetween(dayOf(visit.startsAt), day)) < daysApart,
    );

  // Takes a time on `day`, or on the nearest day with room in `direction`.
  function takeNear(visit, day, {direction, daysApart = 1}) {
    const times = hasVisitNear(visit.customer, day, daysApart)
      ? []
      : freeTimes(visit.designer, day, visit.minutes);
    if (times.length === 0) {
      return takeNear(visit, addDays(day, direction), {direction, daysApart});
    }
    const startsAt = random.pick(times);
    take({...visit, startsAt});
    return startsAt;
  }

  return {take, takeNear, freeTimes};
}
