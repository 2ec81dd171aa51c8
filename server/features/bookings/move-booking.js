import {minutesOf} from '@gyeol/domain/booking';
import {slotAt} from '@gyeol/domain/free-time';
import {inTransaction} from '../../db/connect.js';
import {notFound} from '../../http/problems.js';
import {lockActiveAccount} from '../accounts/account.js';
import {isFindable} from '../designers/profile-access.js';
import {readDiaries} from '../schedule/diary.js';
import {presentFreeTimes} from '../schedule/free-times.js';
import {claimRun, freeRun} from '../schedule/slots.js';
import {
  checkMayRequest,
  diaryWithout,
  planVisit,
  readFacts,
} from './plan-visit.js';
import {findBooking, readOwnBooking, sideOf} from './read-bookings.js';
import {checkStep, lockBooking, takeStep} from './take-step.js';

export async function listTimesToMoveTo(ctx, customer, bookingId, days) {
  const booking = await readOwnBooking(ctx, customer, bookingId);
  const now = ctx.clock.now();
  checkStep(booking, {action: 'move', by: 'customer'}, now);
  if (!(await isFindable(ctx.db, booking.designerId))) {
    throw notFound('designer_unavailable');
  }
  const diaries = await readDiaries(ctx.db, [booking.designerId], days);
  const diary = diaryWithout(diaries.get(booking.designerId), booking);
  return presentFreeTimes(diary, {
    ...days,
    minutes: minutesOf(booking.services),
    now,
  });
}

export async function moveBooking({db, clock}, customer, bookingId, startsAt) {
  await inTransaction(db, async tx => {
    await lockActiveAccount(tx, customer.id);
    const booking = await lockBooking(tx, bookingId);
    const step = {action: 'move', by: sideOf(customer, booking)};
    const now = clock.now();
    checkStep(booking, step, now);
    // A retried move finds the booking already there, and must not unconfirm it.
    if (slotAt(startsAt) === slotAt(booking.startsAt)) {
      return;
    }

    const {customerId, designerId} = booking;
    const facts = await readFacts(tx, {
      customerId,
      designerId,
      startsAt,
      movingId: bookingId,
    });
    checkMayRequest({
      ...facts,
      pendingCount: facts.pendingCount - Number(booking.status === 'pending'),
    });
    const times = planVisit(
      now,
      {...facts, diary: diaryWithout(facts.diary, booking)},
      {startsAt, minutes: minutesOf(booking.services)},
    );
    // Freed first, or a move by half an hour would collide with itself.
    await freeRun(tx, booking);
    const slotId = await claimRun(tx, {designerId, ...times});
    await takeStep(tx, now, booking, {...step, newTime: {slotId, ...times}});
  });
  return findBooking(db, bookingId);
}
