import {and, eq} from 'drizzle-orm';
import {bookings} from '../../db/schema/bookings.js';
import {readOwnBooking} from './read-bookings.js';

export async function setSharing(
  ctx,
  customer,
  bookingId,
  {profileShared, recordsShared},
) {
  await ctx.db
    .update(bookings)
    .set({profileShared, recordsShared: profileShared && recordsShared})
    .where(
      and(eq(bookings.id, bookingId), eq(bookings.customerId, customer.id)),
    );
  const booking = await readOwnBooking(ctx, customer, bookingId);
  // A brief that is open on the designer's phone must close at once.
  ctx.io.to(`user:${booking.designerId}`).emit('sharing:changed', {bookingId});
  return booking;
}
