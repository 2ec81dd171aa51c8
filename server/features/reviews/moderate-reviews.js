import {withoutNamesOf} from '@gyeol/domain/names';
import {eq} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {reviews} from '../../db/schema/reviews.js';
import {lockDesigner} from '../designers/lock-designer.js';
import {discardPhotosOf} from '../media/attach-photos.js';
import {refreshSummary} from './summary.js';
import {NO_TRAITS} from './write-review.js';

export async function moderateReview(tx, id, moderation) {
  const [{designerId}] = await tx
    .update(reviews)
    .set({moderation})
    .where(eq(reviews.id, id))
    .returning();
  if (moderation === 'removed') {
    await discardPhotosOf(tx, [id]);
  }
  await refreshSummary(tx, designerId);
}

export const moderateReply = (tx, id, replyModeration) =>
  tx.update(reviews).set({replyModeration}).where(eq(reviews.id, id));

// Photo strips follow an author who leaves, or comes back.
export async function refreshSummariesFor(tx, customerId) {
  const reviewed = await tx
    .selectDistinct({designerId: reviews.designerId})
    .from(reviews)
    .where(eq(reviews.customerId, customerId))
    .orderBy(reviews.designerId);
  for (const {designerId} of reviewed) {
    await lockDesigner(tx, designerId);
    await refreshSummary(tx, designerId);
  }
}

// The reviews of a designer go with her profile, and their photos with them.
export async function deleteReviewsOf(tx, designerId) {
  const gone = await tx
    .delete(reviews)
    .where(eq(reviews.designerId, designerId))
    .returning(pick(reviews, 'id photoIds'));
  await discardPhotosOf(
    tx,
    gone.filter(({photoIds}) => photoIds.length > 0).map(({id}) => id),
  );
}

// She may have signed her review, and designers often greet her in their reply.
export async function anonymiseReviews(tx, author) {
  const written = await tx
    .update(reviews)
    .set({...NO_TRAITS, photoIds: [], customerId: null})
    .where(eq(reviews.customerId, author.id))
    .returning(pick(reviews, 'id text reply'));
  for (const review of written) {
    await tx
      .update(reviews)
      .set({
        text: withoutNamesOf(author, review.text),
        reply: withoutNamesOf(author, review.reply),
      })
      .where(eq(reviews.id, review.id));
  }
}
