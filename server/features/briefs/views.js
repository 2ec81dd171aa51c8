import {MINUTE, before} from '@gyeol/domain/korean-time';
import {desc, eq, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {eachId, preparedQuery} from '../../db/prepared.js';
import {profileViews} from '../../db/schema/hair-profiles.js';
import {readOwnBooking} from '../bookings/read-bookings.js';

// A screen that refreshes is still one look.
const ONE_LOOK = 10 * MINUTE;

const addViews = preparedQuery((db, bookingIds, now, since) =>
  db
    .insert(profileViews)
    .select(
      sql`
      select gen_random_uuid(), viewed.id, looks + 1, ${now}::timestamptz
      from ${eachId(bookingIds)} as viewed (id), lateral (
        select count(*) as looks, max(viewed_at) as latest from profile_views where booking_id = viewed.id
      ) as so_far
      where looks = 0 or latest <= ${since} order by viewed.id`,
    )
    .onConflictDoNothing(),
);

export const logViews = (db, now, bookingIds) =>
  addViews(db, bookingIds, now, before(now, ONE_LOOK));

const readViews = preparedQuery((db, bookingId) =>
  db
    .select(pick(profileViews, 'id bookingId viewedAt'))
    .from(profileViews)
    .where(eq(profileViews.bookingId, bookingId))
    .orderBy(desc(profileViews.viewedAt)),
);

export async function listViews(ctx, customer, bookingId) {
  const {designer} = await readOwnBooking(ctx, customer, bookingId);
  const views = await readViews(ctx.db, bookingId);
  return {
    items: views.map(view => ({
      ...view,
      designerName: designer?.displayName ?? null,
    })),
    nextCursor: null,
  };
}
