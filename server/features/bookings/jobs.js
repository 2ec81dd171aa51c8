import {mayDo} from '@gyeol/domain/booking';
import {and, inArray, lte} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {bookings, isPendingBooking} from '../../db/schema/bookings.js';
import {tell} from './booking-notices.js';
import {lockBooking, takeStep} from './take-step.js';

export async function lapseRequests({db, clock}) {
  const now = clock.now();
  const overdue = await db
    .select({id: bookings.id})
    .from(bookings)
    .where(and(isPendingBooking, lte(bookings.respondBy, now)));
  for (const {id} of overdue) {
    await inTransaction(db, async tx => {
      const booking = await lockBooking(tx, id);
      if (mayDo('lapse', booking, 'system', now)) {
        await takeStep(tx, now, booking, {action: 'lapse', by: 'system'});
      }
    });
  }
}

// Waiting for a booking in mid-change could deadlock with a day being cancelled.
const takeDue = (tx, timer, now) =>
  tx
    .update(bookings)
    .set({[timer]: null})
    .where(
      inArray(
        bookings.id,
        tx
          .select({id: bookings.id})
          .from(bookings)
          .where(lte(bookings[timer], now))
          .for('no key update', {skipLocked: true}),
      ),
    )
    .returning();

export const sendReminders = ({db, clock}) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    for (const booking of await takeDue(tx, 'remindAt', now)) {
      if (booking.startsAt > now) {
        await tell(tx, now, {
          side: 'customer',
          kind: 'booking_reminder',
          booking,
        });
      }
    }
    for (const booking of await takeDue(tx, 'chaseAt', now)) {
      await tell(tx, now, {
        side: 'designer',
        kind: 'booking_unfinished',
        booking,
      });
    }
  });
