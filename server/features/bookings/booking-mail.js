import {namesOf} from '@gyeol/domain/booking';
import ical from 'ical-generator';
import {findBooking} from './read-bookings.js';

function calendarFile(booking, now) {
  const calendar = ical({
    prodId: {company: 'Gyeol', product: 'Gyeol'},
    method: 'PUBLISH',
  });
  calendar.createEvent({
    // With the same id and a later sequence, a moved visit replaces its old entry.
    id: booking.id,
    sequence: booking.steps.length,
    stamp: now,
    start: booking.startsAt,
    end: booking.endsAt,
    summary: `${namesOf(booking.services)} · ${booking.designer.displayName}`,
    location: `${booking.salonName}, ${booking.designer.address}`,
  });
  return {filename: 'gyeol.ics', content: calendar.toString()};
}

// Mail can wait in the queue. By then, a request or a reminder may be untrue.
const unlessOvertaken = attach =>
  async function check({db, clock}, {subjectId, details}) {
    const booking = await findBooking(db, subjectId);
    return booking?.steps.length === details.step
      ? {attachments: attach && [attach(booking, clock.now())]}
      : {isStale: true};
  };

export const noticeMail = {
  booking_requested: unlessOvertaken(),
  booking_moved: unlessOvertaken(),
  booking_confirmed: unlessOvertaken(calendarFile),
  booking_no_show: unlessOvertaken(),
  booking_reminder: unlessOvertaken(),
  booking_unfinished: unlessOvertaken(),
};
