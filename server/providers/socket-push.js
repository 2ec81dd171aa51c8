import {and, eq, gt} from 'drizzle-orm';
import {preparedQuery} from '../db/prepared.js';
import {sessions} from '../db/schema/accounts.js';
import {pushTargets} from '../db/schema/notices.js';
import {sessionRoom} from '../sockets.js';

const readTargets = preparedQuery((db, userId, now) =>
  db
    .select({token: pushTargets.token})
    .from(pushTargets)
    .innerJoin(sessions, eq(sessions.id, pushTargets.token))
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, now))),
);

// The PushService, delivered over our own socket. A device's push token is its
// session's id, so a device stops receiving the moment its sign-in ends.
export const createSocketPush = ({db, io, clock}) => ({
  async register(token) {
    await db.insert(pushTargets).values({token}).onConflictDoNothing();
  },

  async send(userId, payload) {
    const targets = await readTargets(db, userId, clock.now());
    if (targets.length > 0) {
      io.to(targets.map(({token}) => sessionRoom(token))).emit(
        'notice:new',
        payload,
      );
    }
  },
});
