import {and, count, eq, isNull, lte} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {pagedList} from '../../db/paged-list.js';
import {given, preparedQuery} from '../../db/prepared.js';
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

const isUnreadBy = userId =>
  and(eq(notices.userId, userId), isNull(notices.readAt));

const readUnread = preparedQuery((db, userId) =>
  db.select({count: count()}).from(notices).where(isUnreadBy(userId)),
);

export const countUnread = async ({db}, user) =>
  (await readUnread(db, user.id))[0];

// `upTo` keeps a notice unread that arrived after the list was drawn.
export const markRead = ({db, clock}, user, upTo) =>
  db
    .update(notices)
    .set({readAt: clock.now()})
    .where(and(isUnreadBy(user.id), lte(notices.createdAt, upTo)));
