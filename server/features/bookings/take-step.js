import {TRANSITIONS, isLive, refusalOf} from '@gyeol/domain/booking';
import {DAY, HOUR, after, before} from '@gyeol/domain/korean-time';
import {and, eq} from 'drizzle-orm';
import {preparedQuery} from '../../db/prepared.js';
import {bookings} from '../../db/schema/bookings.js';
import {explainViolations} from '../../db/violations.js';
import {conflict, forbidden, found} from '../../http/problems.js';
import {lockDesigner} from '../designers/lock-designer.js';
import {freeRun} from '../schedule/slots.js';
import {OTHER_SIDE, tell} from './booking-notices.js';
import {OVERLAP_REFUSALS} from './plan-visit.js';

// Completing has no notice here: the hair record brings its own.
const NOTICE_OF = {
  confirm: 'booking_confirmed',
  decline: 'booking_declined',
  lapse: 'booking_lapsed',
  move: 'booking_moved',
  cancel: 'booking_cancelled',
  callOff: 'booking_cancelled',
  annul: 'booking_annulled',
  noShow: 'booking_no_show',
};

const readRow = preparedQuery((db, id) =>
  db.select().from(bookings).where(eq(bookings.id, id)),
);

export const readBookingRow = async (db, bookingId) =>
  found(await readRow(db, bookingId));

// Gives the booking as it stands once its designer's lock is ours.
export async function lockBooking(tx, bookingId) {
  const {designerId} = await readBookingRow(tx, bookingId);
  await lockDesigner(tx, designerId);
  return readBookingRow(tx, bookingId);
}

export function checkStep(booking, {action, by}, now) {
  const refusal = refusalOf(action, booking, by, now);
  if (refusal) {
    throw refusal === 'wrong_role' ? forbidden(refusal) : conflict(refusal);
  }
}

// Only a confirmed booking has reminders, so any later step clears them.
function remindersFor(status, {startsAt, endsAt}, now) {
  const dayBefore = before(startsAt, DAY);
  const isConfirmed = status === 'confirmed';
  return {
    remindAt: isConfirmed && dayBefore > now ? dayBefore : null,
    chaseAt: isConfirmed ? after(endsAt, 2 * HOUR) : null,
  };
}

// Every change of status goes through here, under the designer's lock.
export async function takeStep(
  tx,
  now,
  booking,
  {action, by, reason, newTime},
) {
  checkStep(booking, {action, by}, now);
  const status = TRANSITIONS[action].to;
  const step = {
    action,
    by,
    at: now,
    reason: reason || undefined,
    startsAt: newTime?.startsAt,
  };
  const update = tx
    .update(bookings)
    .set({
      ...newTime,
      ...remindersFor(status, booking, now),
      status,
      steps: [...booking.steps, step],
    })
    .where(
      and(eq(bookings.id, booking.id), eq(bookings.status, booking.status)),
    )
    .returning();
  const changed = found(await explainViolations(update, OVERLAP_REFUSALS));

  if (isLive(booking) && !isLive(changed)) {
    await freeRun(tx, booking);
  }
  if (NOTICE_OF[action]) {
    for (const side of by === 'system'
      ? ['customer', 'designer']
      : [OTHER_SIDE[by]]) {
      await tell(tx, now, {side, kind: NOTICE_OF[action], booking: changed});
    }
  }
  return changed;
}
