import {SLOT} from '@gyeol/domain/free-time';
import {instantAt} from '@gyeol/domain/korean-time';
import {CLOSED_WEEK, END_OF_DAY} from '@gyeol/domain/schedule';
import {sql} from 'drizzle-orm';
import {eachId, given, prepared} from '../../db/prepared.js';
import {isLiveBooking} from '../../db/schema/bookings.js';

const slotNumber = column =>
  sql.raw(`(date_part('epoch', ${column}) / ${SLOT / 1000})::int`);

export const weekOf = designerId => sql`coalesce(
  (select week from weekly_hours where designer_id = ${designerId}),
  ${JSON.stringify(CLOSED_WEEK)}::json)`;

// A diary as domain/free-time.js reads it, for the days of diaryValues().
export function diaryOf(designerId) {
  const isInRange = sql`designer_id = ${designerId}
    and ends_at > ${given('diaryFrom')} and starts_at < ${given('diaryTo')}`;
  return sql`json_build_object('week', ${weekOf(designerId)}, 'busy', (
    select coalesce(array_agg(array[${slotNumber('starts_at')}, ${slotNumber('ends_at')}]), '{}')
    from (
      select starts_at, ends_at from bookings where ${isInRange} and ${isLiveBooking}
      union all
      select starts_at, ends_at from blocked_times where ${isInRange}
    ) as taken))`;
}

export const diaryValues = ({from, to}) => ({
  diaryFrom: instantAt(from).toISOString(),
  diaryTo: instantAt(to, END_OF_DAY).toISOString(),
});

const read = prepared(db =>
  db
    .select({id: sql`wanted.id`, diary: diaryOf(sql`wanted.id`)})
    .from(sql`${eachId(given('designerIds'))} as wanted (id)`),
);

export async function readDiaries(db, designerIds, days) {
  const rows = await read(db, {designerIds, ...diaryValues(days)});
  return new Map(rows.map(({id, diary}) => [id, diary]));
}
