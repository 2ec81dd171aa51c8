import {isLive} from '@gyeol/domain/booking';
import {and, count, eq, gt, or} from 'drizzle-orm';
import {preparedQuery} from '../../db/prepared.js';
import {bookings, isLiveBooking} from '../../db/schema/bookings.js';
import {lockBooking, takeStep} from './take-step.js';

const isLiveFor = (userId, startingAfter) =>
  and(
    or(eq(bookings.customerId, userId), eq(bookings.designerId, userId)),
    isLiveBooking,
    startingAfter && gt(bookings.startsAt, startingAfter),
  );

const countLive = preparedQuery((db, userId, now) =>
  db.select({count: count()}).from(bookings).where(isLiveFor(userId, now)),
);

export const countFutureBookings = async (db, now, userId) =>
  (await countLive(db, userId, now))[0].count;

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
