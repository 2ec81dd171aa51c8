import {minutesOf} from '@gyeol/domain/booking';
import {endOfVisit} from '@gyeol/domain/free-time';
import {dayOf} from '@gyeol/domain/korean-time';
import {overlap} from '@gyeol/domain/schedule';
import {useMemo} from 'react';
import {useAppointments} from '../../hooks/useKept.js';

function withoutClashes(freeTimes, ownVisits, minutes) {
  const busyDays = ownVisits.map(({startsAt}) => dayOf(startsAt));
  const isClear = startsAt =>
    !ownVisits.some(visit =>
      overlap(visit, {startsAt, endsAt: endOfVisit(startsAt, minutes)}),
    );
  const days = freeTimes.days.map(({date, times}) => ({
    date,
    times: busyDays.includes(date) ? times.filter(isClear) : times,
  }));
  return {...freeTimes, days, ownVisits};
}

// A query of a designer's free times, less those when the customer is booked
// elsewhere: a request for one of them would be refused.
export function useAroundOwnVisits(query, {services, movedId}) {
  const upcoming = useAppointments('upcoming').data;
  const freeTimes = query.currentData;
  const minutes = minutesOf(services);
  const currentData = useMemo(
    () =>
      freeTimes &&
      withoutClashes(
        freeTimes,
        (upcoming ?? []).filter(({id}) => id !== movedId),
        minutes,
      ),
    [freeTimes, upcoming, movedId, minutes],
  );
  return {...query, currentData};
}
