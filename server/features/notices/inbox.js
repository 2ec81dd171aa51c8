import {and, eq, isNull, lte} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {pagedList} from '../../db/paged-list.js';
import {given} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {notices} from '../../db/schema/notices.js';

const actors = alias(users, 'actors');

export const selectNotices = (db, more) =>
  db
    .select({
      id: notices.id,
      kind: notices.kind,
      subjectId: notices.subjectId,
      details: notices.details,
      actorName: actors.displayName,
      readAt: notices.readAt,
      createdAt: notices.createdAt,
      ...more,
    })
    .from(notices)
    .leftJoin(actors, eq(actors.id, notices.actorId));

const readPage = pagedList(db => ({
  query: selectNotices(db),
  where: eq(notices.userId, given('userId')),
  columns: [notices.createdAt, notices.id],
}));

export const listNotices = ({db}, user, page) =>
  readPage(db, {page, values: {userId: user.id}});

const isUnreadBy = user =>
  and(eq(notices.userId, user.id), isNull(notices.readAt));

export const countUnread = async ({db}, user) => ({
  count: await db.$count(notices, isUnreadBy(user)),
});

// `upTo` keeps a notice unread that arrived after the list was drawn.
export const markRead = ({db, clock}, user, upTo) =>
  db
    .update(notices)
    .set({readAt: clock.now()})
    .where(and(isUnreadBy(user), lte(notices.createdAt, upTo)));
