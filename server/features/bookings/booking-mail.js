import {namesOf} from '@gyeol/domain/booking';
import {eq} from 'drizzle-orm';
import ical from 'ical-generator';
import {preparedQuery} from '../../db/prepared.js';
import {bookings} from '../../db/schema/bookings.js';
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
const isOvertaken = (booking, {details}) =>
  booking?.steps.length !== details.step;

const readSteps = preparedQuery((db, id) =>
  db.select({steps: bookings.steps}).from(bookings).where(eq(bookings.id, id)),
);

async function unlessOvertaken({db}, notice) {
  const [booking] = await readSteps(db, notice.subjectId);
  return {isStale: isOvertaken(booking, notice)};
}

async function withCalendarFile({db, clock}, notice) {
  const booking = await findBooking(db, notice.subjectId);
  return isOvertaken(booking, notice)
    ? {isStale: true}
    : {attachments: [calendarFile(booking, clock.now())]};
}

export const noticeMail = {
  booking_requested: unlessOvertaken,
  booking_moved: unlessOvertaken,
  booking_confirmed: withCalendarFile,
  booking_no_show: unlessOvertaken,
  booking_reminder: unlessOvertaken,
  booking_unfinished: unlessOvertaken,
};
