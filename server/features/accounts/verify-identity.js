// An identity provider has start(), which gives {url, checks}, and
// finish({response, checks}), which gives {legalName, birthDate,
// verificationId}, or null when it refuses the person.
import {isOldEnoughToJoin} from '@gyeol/domain/age';
import {eq} from 'drizzle-orm';
import pTimeout from 'p-timeout';
import {inTransaction} from '../../db/connect.js';
import {users} from '../../db/schema/accounts.js';
import {Problem, conflict, forbidden} from '../../http/problems.js';
import {denyTicket, readTicket, updateTicket} from './tickets.js';

const PATIENCE = 8000;

const hearFrom = (call, log) =>
  pTimeout(call, {milliseconds: PATIENCE}).catch(err => {
    log.warn({err}, 'identity provider did not answer');
    throw new Problem(503, 'identity_unavailable');
  });

export async function startIdentityCheck({db, clock, identity, log}, ticket) {
  await readTicket(db, clock.now(), ticket);
  const {url, checks} = await hearFrom(identity.start(), log);
  await updateTicket(db, ticket, {identityChecks: checks});
  return {url};
}

async function reasonToDeny(db, person, now) {
  if (!person) {
    return 'identity_refused';
  }
  if (!isOldEnoughToJoin(person.birthDate, now)) {
    return 'under_age';
  }
  const accounts = await db.$count(
    users,
    eq(users.verificationId, person.verificationId),
  );
  return accounts > 0 ? 'already_registered' : null;
}

export async function finishIdentityCheck(
  {db, clock, identity, log},
  {ticket, response},
) {
  const {identityChecks: checks} = await readTicket(db, clock.now(), ticket);
  if (!checks) {
    throw conflict('identity_required');
  }
  const person = await hearFrom(identity.finish({response, checks}), log);
  const now = clock.now();

  const reason = await reasonToDeny(db, person, now);
  if (reason) {
    await inTransaction(db, tx => denyTicket(tx, now, ticket, reason));
    throw forbidden(reason);
  }
  await updateTicket(db, ticket, {
    identityChecks: null,
    identity: {...person, verifiedAt: now},
  });
  return {legalName: person.legalName};
}
