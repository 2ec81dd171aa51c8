import {minutesOf} from '@gyeol/domain/booking';
import {addDays, dayOf} from '@gyeol/domain/korean-time';
import {and, between, eq, not} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {hairRecords} from '../../db/schema/hair-records.js';
import {listBookings} from '../bookings/read-bookings.js';
import {isFindable} from '../designers/profile-access.js';
import {readDiaries} from '../schedule/diary.js';
import {findNextFreeTimes, nearDays} from '../schedule/free-times.js';
import {isFollowedUp} from './due-visits.js';
import {presentToCustomer, selectRecords} from './read-records.js';

const DAYS_AHEAD = 14;
const DAYS_OVERDUE = 60;

const readDue = prepared(db =>
  selectRecords(db)
    .where(
      and(
        eq(hairRecords.customerId, given('customerId')),
        between(hairRecords.dueOn, given('from'), given('to')),
        not(isFollowedUp),
      ),
    )
    .orderBy(hairRecords.dueOn)
    .limit(1),
);

async function findDueVisit({db, clock}, customer) {
  const now = clock.now();
  const today = dayOf(now);
  const [row] = await readDue(db, {
    customerId: customer.id,
    from: addDays(today, -DAYS_OVERDUE),
    to: addDays(today, DAYS_AHEAD),
  });
  if (!row) {
    return null;
  }
  const record = presentToCustomer(row);
  const id = record.designerId;
  if (!id || !(await isFindable(db, id))) {
    return {...record, nextFreeAt: null};
  }
  const diary = (await readDiaries(db, [id], nearDays(now))).get(id);
  const [nextFreeAt] = await findNextFreeTimes(
    db,
    [{id, diary, minutes: minutesOf(record.services)}],
    now,
  );
  return {...record, nextFreeAt};
}

export async function readNextVisit(ctx, customer) {
  const {
    items: [booking = null],
  } = await listBookings(ctx, customer, {view: 'upcoming', limit: 1});
  return {booking, due: booking ? null : await findDueVisit(ctx, customer)};
}
