import {publicPhotoUrl} from '@gyeol/domain/photos';
import {and, eq, isNull, ne, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {pagedList} from '../../db/paged-list.js';
import {given, preparedQuery} from '../../db/prepared.js';
import {reviews} from '../../db/schema/reviews.js';
import {isShown} from '../../db/visibility.js';
import {found, notFound} from '../../http/problems.js';
import {isOnOpenProfile, readOnProfile} from '../designers/profile-access.js';

// A hidden review still counts in the rating, so that hiding one buys nothing.
export const isCounted = and(
  isNull(reviews.deletedAt),
  ne(reviews.moderation, 'removed'),
);
export const isListed = and(
  isNull(reviews.deletedAt),
  isShown(reviews.moderation),
);

export const authorName = sql`(
  select display_name from users where id = reviews.customer_id and deletion_requested_at is null)`;

const selectReviews = (db, more) =>
  db
    .select({
      ...pick(
        reviews,
        'id bookingId designerId customerId rating text photoIds keywords serviceNames visitNumber',
      ),
      ...pick(
        reviews,
        'length thickness volume curl reply replyModeration editedAt createdAt',
      ),
      authorName,
      ...more,
    })
    .from(reviews);

// An author who is leaving is already shown as she will be once she has left.
function presentReview(row) {
  const {length, thickness, volume, curl} = row;
  const isNamed = row.authorName !== null;
  return {
    id: row.id,
    bookingId: row.bookingId,
    designerId: row.designerId,
    customerId: isNamed ? row.customerId : null,
    authorName: row.authorName,
    rating: row.rating,
    text: row.text,
    keywords: row.keywords,
    photoUrls: isNamed ? row.photoIds.map(publicPhotoUrl) : [],
    traits:
      isNamed && (length || thickness || volume || curl)
        ? {length, thickness, volume, curl}
        : null,
    serviceNames: row.serviceNames,
    visitNumber: row.visitNumber,
    reply: (row.replyModeration === 'visible' && row.reply) || null,
    replyModeration: row.replyModeration,
    isEdited: row.editedAt !== null,
    createdAt: row.createdAt,
  };
}

const FILTERS = {
  type: sql`${given('type')} = any(${reviews.serviceTypes})`,
  thickness: eq(reviews.thickness, given('thickness')),
  curl: eq(reviews.curl, given('curl')),
  withPhotos: sql`cardinality(${reviews.photoIds}) > 0`,
};

// These would find a leaving author by what her review no longer shows.
const needsAuthor = filters => filters.some(name => name !== 'type');

const sortedBy = (lead, leadOf) =>
  pagedList(
    (db, {filters}) => ({
      query: selectReviews(db),
      where: and(
        eq(reviews.designerId, given('designerId')),
        isOnOpenProfile,
        isListed,
        ...filters.map(name => FILTERS[name]),
        needsAuthor(filters) ? sql`${authorName} is not null` : undefined,
      ),
      columns: [...lead, reviews.createdAt, reviews.id],
    }),
    {keyOf: review => [leadOf(review), review.createdAt, review.id]},
  );

const LISTS = {
  newest: sortedBy([], () => 0),
  highest: sortedBy([reviews.rating], ({rating}) => rating),
  lowest: sortedBy([sql`(-rating)`], ({rating}) => -rating),
};

export const listReviews = (
  ctx,
  req,
  designerId,
  {cursor, limit, sort, ...filters},
) =>
  readOnProfile(ctx, req, designerId, values =>
    LISTS[sort](ctx.db, {
      page: {limit, cursor: sort === 'newest' ? cursor?.slice(1) : cursor},
      values: {...filters, ...values},
      shape: {filters: Object.keys(FILTERS).filter(name => filters[name])},
      present: presentReview,
    }),
  );

const readOfVisit = preparedQuery((db, bookingId) =>
  selectReviews(db).where(and(eq(reviews.bookingId, bookingId), isListed)),
);

export async function findReviewOfVisit(db, bookingId) {
  const [row] = await readOfVisit(db, bookingId);
  return row ? presentReview(row) : null;
}

const readOne = preparedQuery((db, id) =>
  selectReviews(db, {
    moderation: reviews.moderation,
    designerName: sql`(select display_name from users where id = reviews.designer_id)`,
  }).where(and(eq(reviews.id, id), isCounted)),
);

// For its author, also while it is hidden, and for its designer.
export async function readOwnReview({db}, user, reviewId) {
  const row = found(await readOne(db, reviewId));
  const {moderation, designerName} = row;
  if (
    row.customerId !== user.id &&
    (row.designerId !== user.id || moderation !== 'visible')
  ) {
    throw notFound();
  }
  return {...presentReview(row), moderation, designerName};
}
