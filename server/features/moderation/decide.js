import {inTransaction} from '../../db/connect.js';
import {reports} from '../../db/schema/moderation.js';
import {found} from '../../http/problems.js';
import {logAction} from '../audit/log.js';
import {
  isOpenAbout,
  lockTarget,
  setVisibility,
  tellAuthor,
} from './set-visibility.js';
import {suspendAccount} from './suspend.js';

export const DECISIONS = ['dismiss', 'remove', 'suspend'];

// Suspension already hides a profile, and lifting it must bring the profile back.
const outcomeOf = (decision, {targetType}) =>
  decision === 'dismiss' ||
  (decision === 'suspend' && targetType === 'designer')
    ? 'visible'
    : 'removed';

export const decideCase = (
  {db, clock},
  moderator,
  target,
  {decision, reason},
) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    const content = await lockTarget(tx, target);
    const status = decision === 'dismiss' ? 'dismissed' : 'actioned';
    const {authorId} = found(
      await tx
        .update(reports)
        .set({status, resolvedAt: now})
        .where(isOpenAbout(target))
        .returning(),
    );

    if (decision === 'suspend') {
      await suspendAccount(tx, now, authorId, reason);
    }
    const moderation = outcomeOf(decision, target);
    if (
      content &&
      (moderation === 'removed' || content.moderation === 'hidden')
    ) {
      await setVisibility(tx, target, {...content, reason}, moderation);
      // The suspension's own notice says it all.
      if (decision !== 'suspend') {
        await tellAuthor(tx, now, {
          authorId,
          moderation,
          targetType: target.targetType,
          reason: decision === 'remove' ? reason : undefined,
        });
      }
    }
    await logAction(tx, now, moderator, {
      ...target,
      action: decision,
      userId: authorId,
      reason,
    });
  });
