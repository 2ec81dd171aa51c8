import {inTransaction} from '../../db/connect.js';
import {invalid} from '../../http/problems.js';
import {findBooking, sideOf} from './read-bookings.js';
import {lockBooking, takeStep} from './take-step.js';

// `andThen(tx, now, booking)` joins the same transaction.
export async function changeBooking(
  {db, clock},
  user,
  bookingId,
  step,
  andThen,
) {
  await inTransaction(db, async tx => {
    const booking = await lockBooking(tx, bookingId);
    const by = sideOf(user, booking);
    if (step.action === 'callOff' && !step.reason) {
      throw invalid('reason', 'required');
    }
    const now = clock.now();
    const changed = await takeStep(tx, now, booking, {...step, by});
    await andThen?.(tx, now, changed);
  });
  return findBooking(db, bookingId);
}

export const cancelBooking = (ctx, user, bookingId, reason) =>
  changeBooking(ctx, user, bookingId, {
    action: user.role === 'designer' ? 'callOff' : 'cancel',
    reason,
  });
