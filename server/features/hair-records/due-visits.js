import {HOUR, before, dayOf} from '@gyeol/domain/korean-time';
import {and, getTableColumns, lte, not, sql} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {isLiveBooking} from '../../db/schema/bookings.js';
import {hairRecords} from '../../db/schema/hair-records.js';
import {isActiveId} from '../../db/visibility.js';
import {tellCustomer} from './create-record.js';

// A day begins at midnight, which is no time for a reminder.
const MORNING = 9 * HOUR;

// She has booked since, or has already had that kind of service again.
export const isFollowedUp = sql`(exists (
    select from bookings where customer_id = hair_records.customer_id
      and starts_at > hair_records.visited_at and ${isLiveBooking}
  ) or exists (
    select from hair_records later where later.customer_id = hair_records.customer_id
      and later.visited_at > hair_records.visited_at and later.service_types @> hair_records.service_types[1:1]))`;

export const announceDueVisits = ({db, clock}) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    const due = await tx
      .update(hairRecords)
      .set({isDueHandled: true})
      .where(
        and(
          lte(hairRecords.dueOn, dayOf(before(now, MORNING))),
          not(hairRecords.isDueHandled),
        ),
      )
      .returning({
        ...getTableColumns(hairRecords),
        needsNotice: sql`not ${isFollowedUp} and ${isActiveId(sql`hair_records.customer_id`)}`,
      });
    for (const record of due.filter(({needsNotice}) => needsNotice)) {
      await tellCustomer(tx, now, 'visit_due', record);
    }
  });
