import {MINUTE, before} from '@gyeol/domain/korean-time';
import {desc, eq, sql} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {eachId, preparedQuery} from '../../db/prepared.js';
import {profileViews} from '../../db/schema/hair-profiles.js';
import {readOwnBooking} from '../bookings/read-bookings.js';
import {lockDesigner} from '../designers/lock-designer.js';

// A screen that refreshes is still one look.
const ONE_LOOK = 10 * MINUTE;

const addViews = preparedQuery((tx, bookingIds, now, since) =>
  tx.insert(profileViews).select(sql`
    select gen_random_uuid(), viewed.id, ${now}::timestamptz
    from ${eachId(bookingIds)} as viewed (id)
    where not exists (
      select from profile_views where booking_id = viewed.id and viewed_at > ${since})`),
);

export const logViews = (db, now, designer, bookingIds) =>
  inTransaction(db, async tx => {
    await lockDesigner(tx, designer.id);
    await addViews(tx, bookingIds, now, before(now, ONE_LOOK));
  });

const readViews = preparedQuery((db, bookingId) =>
  db
    .select()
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
