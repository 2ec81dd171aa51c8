import {and, eq, notInArray} from 'drizzle-orm';
import {threadMembers} from '../../db/schema/consultations.js';
import {markReadAbout} from '../notices/mark-read-about.js';
import {notify} from '../notices/notify.js';

const isMember = (consultationId, userId) =>
  and(
    eq(threadMembers.consultationId, consultationId),
    eq(threadMembers.userId, userId),
  );

const bringToTop = (tx, member, changes) =>
  tx
    .insert(threadMembers)
    .values({...member, isUnread: false, ...changes})
    .onConflictDoUpdate({
      target: [threadMembers.consultationId, threadMembers.userId],
      set: changes,
    });

// A run of messages makes one notice, until its reader has looked.
export async function recordActivity(
  tx,
  now,
  {consultationId, fromId, toId, kind},
) {
  await bringToTop(tx, {consultationId, userId: fromId}, {activeAt: now});
  if (!toId) {
    return;
  }
  const wasUnread = await tx.$count(
    threadMembers,
    and(isMember(consultationId, toId), threadMembers.isUnread),
  );
  await bringToTop(
    tx,
    {consultationId, userId: toId},
    {activeAt: now, isUnread: true},
  );
  if (kind !== 'consultation_message' || !wasUnread) {
    await notify(tx, now, {
      kind,
      userId: toId,
      actorId: fromId,
      subjectId: consultationId,
    });
  }
}

export async function markThreadRead(ctx, user, consultationId) {
  await ctx.db
    .update(threadMembers)
    .set({isUnread: false})
    .where(isMember(consultationId, user.id));
  await markReadAbout(ctx, user, consultationId);
}

// Call it after the commit. Rival designers share the room and hear nothing.
// A lost event costs nothing: the app refetches whenever it rejoins.
export async function announce(
  {db, io},
  {consultationId, customerId, designerId},
  events,
) {
  const rivals = await db
    .select({id: threadMembers.userId})
    .from(threadMembers)
    .where(
      and(
        eq(threadMembers.consultationId, consultationId),
        notInArray(threadMembers.userId, [customerId, designerId]),
      ),
    );
  const room = io
    .to(`consultation:${consultationId}`)
    .except(rivals.map(({id}) => `user:${id}`));
  for (const [event, ids] of Object.entries(events)) {
    room.emit(event, {consultationId, ...ids});
  }
}
