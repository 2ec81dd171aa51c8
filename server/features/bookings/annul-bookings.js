import {isLive} from '@gyeol/domain/booking';
import {and, eq, gt, or} from 'drizzle-orm';
import {bookings, isLiveBooking} from '../../db/schema/bookings.js';
import {lockBooking, takeStep} from './take-step.js';

const isLiveFor = (userId, startingAfter) =>
  and(
    or(eq(bookings.customerId, userId), eq(bookings.designerId, userId)),
    isLiveBooking,
    startingAfter && gt(bookings.startsAt, startingAfter),
  );

export const countFutureBookings = (db, now, userId) =>
  db.$count(bookings, isLiveFor(userId, now));

export async function annulBookings(tx, now, userId, {startingAfter} = {}) {
  // In the designers' order, so that two of these cannot deadlock.
  const live = await tx
    .select({id: bookings.id})
    .from(bookings)
    .where(isLiveFor(userId, startingAfter))
    .orderBy(bookings.designerId);
  for (const {id} of live) {
    const booking = await lockBooking(tx, id);
    if (isLive(booking)) {
      await takeStep(tx, now, booking, {action: 'annul', by: 'system'});
    }
  }
}
