import {and, eq, gte, lt, notInArray, sql} from 'drizzle-orm';
import {given, prepared, preparedRow} from '../../db/prepared.js';
import {bookings, isPendingBooking} from '../../db/schema/bookings.js';
import {diaryValues, weekOf} from '../schedule/diary.js';
import {presentBooking, selectBookings} from './read-bookings.js';

const readVisits = prepared(db =>
  selectBookings(db)
    .where(
      and(
        eq(bookings.designerId, given('designerId')),
        gte(bookings.startsAt, given('diaryFrom')),
        lt(bookings.startsAt, given('diaryTo')),
        notInArray(bookings.status, ['declined', 'cancelled']),
      ),
    )
    .orderBy(bookings.startsAt),
);

const readFrame = preparedRow({
  week: weekOf(given('designerId')),
  blocks: sql`(
    select coalesce(json_agg(json_build_object('id', id, 'kind', kind, 'note', note,
      'startsAt', starts_at, 'endsAt', ends_at) order by starts_at), '[]')
    from blocked_times where designer_id = ${given('designerId')}
      and ends_at > ${given('diaryFrom')} and starts_at < ${given('diaryTo')})`,
  requests: sql`(
    select json_build_object('count', count(*), 'firstDeadline', min(respond_by))
    from bookings where designer_id = ${given('designerId')} and ${isPendingBooking})`,
});

export async function readDay({db}, designer, date) {
  const values = {
    designerId: designer.id,
    ...diaryValues({from: date, to: date}),
  };
  const [visits, frame] = await Promise.all([
    readVisits(db, values),
    readFrame(db, values),
  ]);
  return {date, ...frame, bookings: visits.map(presentBooking)};
}
