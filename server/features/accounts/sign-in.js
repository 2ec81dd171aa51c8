import {eq} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {readAccount} from './account.js';
import {redeemCode} from './email-codes.js';
import {startSession} from './sessions.js';
import {issueTicket} from './tickets.js';

export const signInAs = async (ctx, userId) => ({
  token: await startSession(ctx, userId),
  user: await readAccount(ctx.db, userId),
});

export async function signInWithCode(ctx, {email, code}) {
  await redeemCode(ctx, email, code);
  const [user] = await ctx.db
    .select({id: users.id})
    .from(users)
    .where(eq(users.email, email));
  return user
    ? signInAs(ctx, user.id)
    : {ticket: await issueTicket(ctx, email)};
}
