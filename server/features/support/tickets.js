import {and, eq, getTableColumns} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {inTransaction} from '../../db/connect.js';
import {pagedList} from '../../db/paged-list.js';
import {given} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {supportTickets as tickets} from '../../db/schema/support.js';
import {found} from '../../http/problems.js';
import {logAction} from '../audit/log.js';
import {notify} from '../notices/notify.js';

const columns = [tickets.createdAt, tickets.id];

export const openTicket = async ({db, clock}, user, ticket) =>
  found(
    await db
      .insert(tickets)
      .values({...ticket, userId: user.id, createdAt: clock.now()})
      .returning(),
  );

const readOwn = pagedList(db => ({
  query: db.select().from(tickets),
  where: eq(tickets.userId, given('userId')),
  columns,
}));

export const listOwnTickets = ({db}, user, page) =>
  readOwn(db, {page, values: {userId: user.id}});

const readAll = pagedList((db, {status}) => ({
  query: db
    .select({
      ...getTableColumns(tickets),
      sender: pick(users, 'displayName role suspendedAt'),
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId)),
  where: eq(tickets.status, status),
  columns,
  ascending: status === 'open',
}));

export const listTickets = ({db}, {status, ...page}) =>
  readAll(db, {page, shape: {status}});

export const replyToTicket = ({db, clock}, moderator, id, reply) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    const ticket = found(
      await tx
        .update(tickets)
        .set({reply, status: 'replied', repliedAt: now})
        .where(and(eq(tickets.id, id), eq(tickets.status, 'open')))
        .returning(),
    );
    const {userId, subject} = ticket;
    await notify(tx, now, {kind: 'ticket_replied', userId, subjectId: id});
    await logAction(tx, now, moderator, {
      action: 'ticket_replied',
      userId,
      targetType: 'ticket',
      targetId: id,
      reason: subject,
    });
    return ticket;
  });
