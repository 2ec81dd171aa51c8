import {and, desc, eq, ne, sql} from 'drizzle-orm';
import {given, preparedQuery, preparedRow} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {blocks} from '../../db/schema/blocks.js';
import {found} from '../../http/problems.js';

// True in SQL when either of the two has blocked the other.
export const isBlockedBetween = (one, other) => sql`exists (
  select from blocks
  where (blocker_id, blocked_id) in ((${one}, ${other}), (${other}, ${one})))`;

const readBlock = preparedRow({
  isBlocked: isBlockedBetween(given('one'), given('other')),
});

export const areBlocked = async (db, one, other) =>
  (await readBlock(db, {one, other})).isBlocked;

export async function blockPerson({db, clock}, user, blockedId) {
  found(
    await db
      .select({id: users.id})
      .from(users)
      .where(
        and(
          eq(users.id, blockedId),
          ne(users.id, user.id),
          ne(users.role, 'admin'),
        ),
      ),
  );
  await db
    .insert(blocks)
    .values({blockerId: user.id, blockedId, createdAt: clock.now()})
    .onConflictDoNothing();
}

export const unblockPerson = ({db}, user, blockedId) =>
  db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, blockedId)));

const readBlocked = preparedQuery((db, userId) =>
  db
    .select({
      id: users.id,
      displayName: users.displayName,
      role: users.role,
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, userId))
    .orderBy(desc(blocks.createdAt)),
);

export const listBlocked = async ({db}, user) => ({
  items: await readBlocked(db, user.id),
  nextCursor: null,
});
