// Rules that the server keeps by itself, and that bulk inserts could break.
import {sql} from 'drizzle-orm';

const differenceOf = (one, other) =>
  sql`((${one}) except all (${other})) union all ((${other}) except all (${one}))`;

const PHOTO_USES = sql`
  select * from (
    select photo_id as id, 'avatar', user_id from designer_profiles
    union all select licence_photo_id, 'licence', user_id from designer_profiles
    union all select unnest(photo_ids || before_photo_id), 'work', id from portfolio_items
    union all select unnest(photo_ids || before_photo_id), 'record', id from hair_records
    union all select unnest(photo_ids), 'review', id from reviews
    union all select unnest(photo_ids), 'style', id from styles
    union all select photo_id, 'lookbook', id from lookbook_items
    union all select unnest(own_photo_ids), 'consultation', id from consultations
    union all select reference_photo_id, 'reference', id from consultations
    union all select preview_photo_id, 'preview', id from answers
  ) as uses where id is not null`;

// Each query finds the rows that break its rule.
const rulesAt = now => ({
  'each use of a photo has a media row of its own': differenceOf(
    PHOTO_USES,
    sql`select id, purpose, subject_id from media`,
  ),
  'slots are claimed exactly for live bookings': differenceOf(
    sql`select designer_id, starts_at from availability_slots where is_booked`,
    sql`select designer_id, generate_series(starts_at, ends_at - interval '30 min', '30 min')
      from bookings where status in ('pending', 'confirmed')`,
  ),
  'completed visits, and no others, have records': differenceOf(
    sql`select id from bookings where status = 'completed'`,
    sql`select booking_id from hair_records`,
  ),
  'nobody has two visits at once': sql`
    select from bookings one join bookings other on one.id < other.id
      and (one.designer_id = other.designer_id or one.customer_id = other.customer_id)
      and (one.starts_at, one.ends_at) overlaps (other.starts_at, other.ends_at)`,
  'no visit falls in blocked time': sql`
    select from bookings visit join blocked_times block using (designer_id)
    where (visit.starts_at, visit.ends_at) overlaps (block.starts_at, block.ends_at)`,
  'a review follows its visit and has its number': sql`
    select from reviews join bookings visit on visit.id = booking_id
    where reviews.created_at < ends_at or visit_number <> (
      select count(*) from bookings where status = 'completed' and starts_at <= visit.starts_at
        and (customer_id, designer_id) = (visit.customer_id, visit.designer_id))`,
  'a Verified visit has its customer’s consent': differenceOf(
    sql`select verified_booking_id from portfolio_items where verified_booking_id is not null`,
    sql`select booking_id from publications join hair_records on hair_records.id = record_id where status = 'agreed'`,
  ),
  'nobody booked before joining': sql`
    select from bookings join users on users.id in (customer_id, designer_id)
    where bookings.created_at < users.created_at`,
  'nothing has happened in the future': sql`
    select from (
      select (jsonb_array_elements(steps) ->> 'at')::timestamptz as at from bookings
      union all select greatest(created_at, replied_at) from reviews
      union all select created_at from notices
    ) as events where at > ${now}`,
});

export async function findBrokenRules({db, clock}) {
  const broken = [];
  for (const [rule, query] of Object.entries(rulesAt(clock.now()))) {
    if ((await db.execute(query)).rowCount > 0) {
      broken.push(rule);
    }
  }
  return broken;
}
