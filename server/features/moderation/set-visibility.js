import {and, eq, sql} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {isOpenReport, reports} from '../../db/schema/moderation.js';
import {isActive} from '../../db/visibility.js';
import {refreshListing} from '../designers/listing.js';
import {lockDesigner} from '../designers/lock-designer.js';
import {notify} from '../notices/notify.js';
import {applyModeration, findTarget} from './targets.js';

const NOTICE_OF = {
  hidden: 'content_hidden',
  visible: 'content_restored',
  removed: 'content_removed',
};

export const isAbout = ({targetType, targetId}) =>
  and(eq(reports.targetType, targetType), eq(reports.targetId, targetId));

export const isOpenAbout = target => and(isAbout(target), isOpenReport);

// Reports and decisions on one thing take turns, so the third report sees the other two.
export async function lockTarget(tx, target) {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${target.targetId}, 0))`,
  );
  return findTarget(tx, target);
}

export async function setVisibility(tx, target, facts, moderation) {
  const {designerId} = facts;
  if (designerId) {
    await lockDesigner(tx, designerId);
  }
  await applyModeration(tx, target, moderation, facts);
  if (designerId) {
    await refreshListing(tx, designerId);
  }
}

export async function tellAuthor(tx, now, {authorId, moderation, ...details}) {
  if (authorId) {
    await notify(tx, now, {
      kind: NOTICE_OF[moderation],
      userId: authorId,
      details,
    });
  }
}

export async function tellModerators(tx, now, kind, details) {
  const moderators = await tx
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.role, 'admin'), isActive));
  for (const {id} of moderators) {
    await notify(tx, now, {kind, userId: id, details});
  }
}
