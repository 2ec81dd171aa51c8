// An edit that collides with bookings is refused with their list. Sent again
// with `collisions` naming them, it is saved: they stay, or are all cancelled
// if a reason is given. A booking that arrived meanwhile refuses it again.
import {isWithinHours, overlap} from '@gyeol/domain/schedule';
import {and, eq, gt} from 'drizzle-orm';
import {inTransaction} from '../db/connect.js';
import {bookings, isLiveBooking} from '../db/schema/bookings.js';
import {
  presentBooking,
  selectBookings,
} from '../features/bookings/read-bookings.js';
import {takeStep} from '../features/bookings/take-step.js';
import {lockDesigner} from '../features/designers/lock-designer.js';
import {addBlock, readWeek, saveWeek} from '../features/schedule/hours.js';
import {conflict} from '../http/problems.js';

const editSchedule = ({db, clock}, designer, {collides, collisions, save}) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    await lockDesigner(tx, designer.id);
    const week = await readWeek(tx, designer.id);
    const coming = await selectBookings(tx)
      .where(
        and(
          eq(bookings.designerId, designer.id),
          isLiveBooking,
          gt(bookings.endsAt, now),
        ),
      )
      .orderBy(bookings.startsAt);
    const colliding = coming.filter(booking => collides(booking, week));

    if (colliding.some(({id}) => !collisions?.bookingIds.includes(id))) {
      throw conflict('schedule_collision', {
        bookings: colliding.map(presentBooking),
      });
    }
    for (const booking of collisions?.cancelReason ? colliding : []) {
      await takeStep(tx, now, booking, {
        action: 'callOff',
        by: 'designer',
        reason: collisions.cancelReason,
      });
    }
    return save(tx);
  });

export const setWeeklyHours = (ctx, designer, {week, collisions}) =>
  editSchedule(ctx, designer, {
    collisions,
    collides: (booking, currentWeek) =>
      isWithinHours(currentWeek, booking) && !isWithinHours(week, booking),
    save: tx => saveWeek(tx, designer.id, week),
  });

export const blockTime = (ctx, designer, {collisions, ...block}) =>
  editSchedule(ctx, designer, {
    collisions,
    collides: booking => overlap(booking, block),
    save: tx => addBlock(tx, designer.id, block),
  });
