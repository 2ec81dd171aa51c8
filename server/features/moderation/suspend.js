import {and, eq, isNotNull, ne} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {inTransaction} from '../../db/connect.js';
import {pagedList} from '../../db/paged-list.js';
import {preparedQuery} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {found} from '../../http/problems.js';
import {updateAccount} from '../accounts/account.js';
import {endAllSessions} from '../accounts/sessions.js';
import {logAction} from '../audit/log.js';
import {
  annulBookings,
  countFutureBookings,
} from '../bookings/annul-bookings.js';
import {refreshListingOf} from '../designers/listing.js';
import {notify} from '../notices/notify.js';

const ACCOUNT = pick(
  users,
  'id displayName role suspendedAt suspensionReason createdAt',
);

const selectMember = (db, userId, condition) =>
  db
    .select(ACCOUNT)
    .from(users)
    .where(and(eq(users.id, userId), condition));

const readMember = async (...query) => found(await selectMember(...query));

const readAnyMember = preparedQuery((db, userId) => selectMember(db, userId));

export const readAccountToJudge = async ({db, clock}, userId) => ({
  ...found(await readAnyMember(db, userId)),
  futureBookings: await countFutureBookings(db, clock.now(), userId),
});

export async function suspendAccount(tx, now, userId, reason) {
  const account = await readMember(tx, userId, ne(users.role, 'admin'));
  await updateAccount(tx, userId, {suspendedAt: now, suspensionReason: reason});
  await refreshListingOf(tx, account);
  await annulBookings(tx, now, userId, {startingAfter: now});
  await endAllSessions(tx, userId);
  await notify(tx, now, {kind: 'account_suspended', userId, details: {reason}});
}

export const liftSuspension = ({db, clock}, moderator, userId, reason) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    const account = await readMember(tx, userId, isNotNull(users.suspendedAt));
    await updateAccount(tx, userId, {
      suspendedAt: null,
      suspensionReason: null,
    });
    await refreshListingOf(tx, account);
    await notify(tx, now, {kind: 'suspension_lifted', userId});
    await logAction(tx, now, moderator, {action: 'lift', userId, reason});
  });

const readPage = pagedList(
  db => ({
    query: db.select(ACCOUNT).from(users),
    where: isNotNull(users.suspendedAt),
    columns: [users.suspendedAt, users.id],
  }),
  {keyOf: account => [account.suspendedAt, account.id]},
);

export const listSuspended = ({db}, page) => readPage(db, {page});
