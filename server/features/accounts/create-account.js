import {users} from '../../db/schema/accounts.js';
import {forbidden} from '../../http/problems.js';
import {denyTicket, discardTicket, readTicket} from './tickets.js';

// Gives nothing if she already has an account: throwing would undo the denial.
export async function createAccount(
  tx,
  now,
  {ticket, displayName, role, regionCode, language},
) {
  const {email, identity} = await readTicket(tx, now, ticket);
  if (!identity) {
    throw forbidden('identity_required');
  }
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
  await (user
    ? discardTicket(tx, ticket)
    : denyTicket(tx, now, ticket, 'already_registered'));
  return user;
}
