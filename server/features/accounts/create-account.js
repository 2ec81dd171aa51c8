import {users} from '../../db/schema/accounts.js';
import {forbidden} from '../../http/problems.js';
import {discardTicket, readTicket} from './tickets.js';

export async function createAccount(
  tx,
  now,
  {ticket, displayName, role, regionCode, language},
) {
  const {email, identity} = await readTicket(tx, now, ticket);
  if (!identity) {
    throw forbidden('identity_required');
  }
  await discardTicket(tx, ticket);
  const [user] = await tx
    .insert(users)
    .values({
      ...identity,
      verifiedAt: new Date(identity.verifiedAt),
      email,
      displayName,
      role,
      regionCode,
      language,
      termsAcceptedAt: now,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!user) {
    throw forbidden('already_registered');
  }
  return user;
}
