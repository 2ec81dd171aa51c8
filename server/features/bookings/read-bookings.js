import {publicPhotoUrl, withPhotoUrl} from '@gyeol/domain/photos';
import {and, eq, gt, not, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {pagedList} from '../../db/paged-list.js';
import {given, prepared} from '../../db/prepared.js';
import {
  bookings,
  isLiveBooking,
  isPendingBooking,
} from '../../db/schema/bookings.js';
import {portfolioItems} from '../../db/schema/portfolio.js';
import {isShown} from '../../db/visibility.js';
import {notFound} from '../../http/problems.js';

// Read from the work each time, so that a work taken down shows nowhere.
export const lookPhotoIdOf = workId => sql`(
  select photo_ids[1] from portfolio_items
  where portfolio_items.id = ${workId} and ${isShown(portfolioItems.moderation)})`;

export const presentLook = (title, photoId) =>
  title && {title, imageUrl: publicPhotoUrl(photoId)};

// Null while the visit can still be reviewed.
export const reviewOf = bookingId => sql`(
  select json_build_object('id', id, 'isGone', deleted_at is not null or moderation = 'removed')
  from reviews where booking_id = ${bookingId})`;

export const BOOKING_FIELDS = {
  ...pick(
    bookings,
    'id customerId designerId serviceId slotId services total salonName',
  ),
  ...pick(
    bookings,
    'startsAt endsAt status steps respondBy note profileShared recordsShared',
  ),
  ...pick(bookings, 'portfolioItemId lookTitle suggestionId createdAt'),
  customerName: sql`(select display_name from users where id = bookings.customer_id)`,
  designer: sql`(
        select json_build_object('displayName', display_name, 'photoId', photo_id,
          'regionCode', profile.region_code, 'address', address, 'phone', phone)
        from designer_profiles profile join users on users.id = user_id
        where user_id = bookings.designer_id and deletion_requested_at is null)`,
  lookPhotoId: lookPhotoIdOf(sql`bookings.portfolio_item_id`),
  visitNumber: sql`(
        select count(*)::int + 1 from bookings earlier
        where (earlier.customer_id, earlier.designer_id) = (bookings.customer_id, bookings.designer_id)
          and earlier.status = 'completed' and earlier.starts_at < bookings.starts_at)`,
  recordId: sql`(select id from hair_records where booking_id = bookings.id and bookings.status = 'completed')`,
  review: sql`case when bookings.status = 'completed' then ${reviewOf(sql`bookings.id`)} end`,
};

export const selectBookings = db => db.select(BOOKING_FIELDS).from(bookings);

export const presentBooking = ({
  designer,
  lookTitle,
  lookPhotoId,
  ...booking
}) =>
  Object.assign(booking, {
    designer: designer && withPhotoUrl(designer),
    look: presentLook(lookTitle, lookPhotoId),
  });

const readOne = prepared(db =>
  selectBookings(db).where(eq(bookings.id, given('bookingId'))),
);

export const findBooking = async (db, bookingId) =>
  (await readOne(db, {bookingId})).map(presentBooking)[0];

// Someone who is neither side learns nothing, not even that it exists.
export function sideOf(user, booking) {
  const side = ['customer', 'designer'].find(
    name => booking?.[`${name}Id`] === user.id,
  );
  if (!side) {
    throw notFound();
  }
  return side;
}

export async function readOwnBooking({db}, user, bookingId) {
  const booking = await findBooking(db, bookingId);
  sideOf(user, booking);
  return booking;
}

const isUpcoming = and(isLiveBooking, gt(bookings.endsAt, given('now')));

const listOf = (condition, order, ascending) =>
  pagedList(
    (db, {side}) => ({
      query: selectBookings(db),
      where: and(eq(bookings[`${side}Id`], given('userId')), condition),
      columns: [bookings[order], bookings.id],
      ascending,
    }),
    {keyOf: booking => [booking[order], booking.id]},
  );

export const BOOKING_LISTS = {
  upcoming: listOf(isUpcoming, 'startsAt', true),
  past: listOf(not(isUpcoming), 'startsAt', false),
  pending: listOf(isPendingBooking, 'respondBy', true),
};

export const listBookings = ({db, clock}, user, {view, ...page}) =>
  BOOKING_LISTS[view](db, {
    page,
    values: {userId: user.id, now: clock.now()},
    shape: {side: user.role === 'designer' ? 'designer' : 'customer'},
    present: presentBooking,
  });
