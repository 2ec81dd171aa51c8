import {SESSION_LIFETIME} from '@gyeol/domain/accounts';
import {after} from '@gyeol/domain/korean-time';
import {and, eq, gt} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {given, prepared} from '../../db/prepared.js';
import {sessions, users} from '../../db/schema/accounts.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {queueJob} from '../../jobs/queue.js';
import {hashToken, randomToken} from '../../secrets.js';
import {sessionRoom} from '../../sockets.js';

export async function startSession({db, clock, push, log}, userId) {
  const token = randomToken();
  const [session] = await db
    .insert(sessions)
    .values({
      userId,
      tokenHash: hashToken(token),
      expiresAt: after(clock.now(), SESSION_LIFETIME),
    })
    .returning();
  await push
    .register(session.id)
    .catch(err => log.warn({err}, 'push registration failed'));
  return token;
}

const readSessionUser = prepared(db =>
  db
    .select({
      id: users.id,
      role: users.role,
      birthDate: users.birthDate,
      regionCode: users.regionCode,
      suspendedAt: users.suspendedAt,
      deletionRequestedAt: users.deletionRequestedAt,
      verificationStatus: designerProfiles.verificationStatus,
      salonRegionCode: designerProfiles.regionCode,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(designerProfiles, eq(designerProfiles.userId, users.id))
    .where(
      and(
        eq(sessions.tokenHash, given('tokenHash')),
        gt(sessions.expiresAt, given('now')),
      ),
    ),
);

export async function findSessionUser({db, clock}, token) {
  if (typeof token !== 'string') {
    return undefined;
  }
  const [user] = await readSessionUser(db, {
    tokenHash: hashToken(token),
    now: clock.now(),
  });
  return user;
}

export async function endSessions(tx, condition) {
  const ended = await tx
    .delete(sessions)
    .where(condition)
    .returning({id: sessions.id});
  if (ended.length > 0) {
    await queueJob(tx, 'closeSockets', {sessionIds: ended.map(({id}) => id)});
  }
}

export const endAllSessions = (tx, userId) =>
  endSessions(tx, eq(sessions.userId, userId));

export const signOut = ({db}, user) =>
  inTransaction(db, tx => endSessions(tx, eq(sessions.id, user.sessionId)));

export async function closeSockets({io}, {sessionIds}) {
  for (const sessionId of sessionIds) {
    io.in(sessionRoom(sessionId)).disconnectSockets(true);
  }
}
