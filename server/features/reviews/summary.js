import {publicPhotoUrl} from '@gyeol/domain/photos';
import {RATINGS} from '@gyeol/domain/reviews';
import {and, desc, eq, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {given, preparedRow} from '../../db/prepared.js';
import {reviewSummaries, reviews} from '../../db/schema/reviews.js';
import {isVisibleDesignerId} from '../../db/visibility.js';
import {setProfile} from '../designers/change-designer.js';
import {checkMayPreview} from '../designers/profile-access.js';
import {authorName, isCounted} from './read-reviews.js';

const PHOTOS_IN_STRIP = 12;

const ratingOf = rows => ({
  reviewCount: rows.length,
  ratingAvg:
    rows.length &&
    rows.reduce((sum, {rating}) => sum + rating, 0) / rows.length,
});

const tally = (rows, listName, measure) =>
  Object.fromEntries(
    [...new Set(rows.flatMap(row => row[listName]))].map(value => [
      value,
      measure(rows.filter(row => row[listName].includes(value))),
    ]),
  );

// `rows` are the reviews that count, newest first.
export function summarise(rows) {
  const shown = rows.filter(({moderation}) => moderation === 'visible');
  return {
    ...ratingOf(rows),
    hiddenCount: rows.length - shown.length,
    byRating: Object.fromEntries(
      RATINGS.map(stars => [
        stars,
        rows.filter(({rating}) => rating === stars).length,
      ]),
    ),
    byType: tally(rows, 'serviceTypes', ratingOf),
    byKeyword: tally(rows, 'keywords', ({length}) => length),
    photoUrls: shown
      .flatMap(({photoIds}) => photoIds)
      .slice(0, PHOTOS_IN_STRIP)
      .map(publicPhotoUrl),
  };
}

// Counts afresh from the rows, so the figures cannot drift. Callers hold the
// designer's lock, and refresh her listing afterwards.
export async function refreshSummary(tx, designerId) {
  const rows = await tx
    .select({
      ...pick(reviews, 'rating serviceTypes keywords moderation'),
      photoIds: sql`case when cardinality(photo_ids) > 0 and ${authorName} is null then '{}' else photo_ids end`,
    })
    .from(reviews)
    .where(and(eq(reviews.designerId, designerId), isCounted))
    .orderBy(desc(reviews.createdAt));
  const summary = summarise(rows);
  await tx
    .insert(reviewSummaries)
    .values({designerId, summary})
    .onConflictDoUpdate({target: reviewSummaries.designerId, set: {summary}});
  await setProfile(tx, designerId, ratingOf(rows));
}

const read = preparedRow({
  isVisible: isVisibleDesignerId(given('designerId')),
  summary: sql`(select summary from ${reviewSummaries} where designer_id = ${given('designerId')})`,
});

export async function readSummary(ctx, req, designerId) {
  const {isVisible, summary} = await read(ctx.db, {designerId});
  if (!isVisible) {
    await checkMayPreview(ctx, req, designerId);
  }
  return summary ?? summarise([]);
}
