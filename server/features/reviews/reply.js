import {and, eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {reviews} from '../../db/schema/reviews.js';
import {conflict, found} from '../../http/problems.js';
import {areBlocked} from '../accounts/blocks.js';
import {notify} from '../notices/notify.js';
import {isListed, readOwnReview} from './read-reviews.js';

export async function replyToReview(ctx, designer, id, text) {
  const now = ctx.clock.now();
  const isThisReview = and(
    eq(reviews.id, id),
    eq(reviews.designerId, designer.id),
    isListed,
  );
  await inTransaction(ctx.db, async tx => {
    const {customerId, repliedAt, replyModeration, serviceNames} = found(
      await tx.select().from(reviews).where(isThisReview).for('no key update'),
    );
    if (replyModeration !== 'visible') {
      throw conflict('under_moderation');
    }
    await tx
      .update(reviews)
      .set({reply: text, repliedAt: now})
      .where(isThisReview);
    if (
      customerId &&
      !repliedAt &&
      !(await areBlocked(tx, customerId, designer.id))
    ) {
      const details = {services: serviceNames};
      await notify(tx, now, {
        kind: 'review_replied',
        userId: customerId,
        actorId: designer.id,
        subjectId: id,
        details,
      });
    }
  });
  return readOwnReview(ctx, designer, id);
}
