import {CODE_LIFETIME} from '@gyeol/domain/accounts';
import {before} from '@gyeol/domain/korean-time';
import {lte} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {
  rateLimits,
  sessions,
  signInCodes,
  signUpTickets,
} from '../../db/schema/accounts.js';
import {endSessions} from './sessions.js';

export async function forgetExpired({db, clock}) {
  const now = clock.now();
  await db
    .delete(signInCodes)
    .where(lte(signInCodes.sentAt, before(now, CODE_LIFETIME)));
  await db.delete(signUpTickets).where(lte(signUpTickets.expiresAt, now));
  // The rate limiter stamps its rows with the machine's own time.
  await db.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
  await inTransaction(db, tx => endSessions(tx, lte(sessions.expiresAt, now)));
}
