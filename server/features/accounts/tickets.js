// A ticket is all that a newcomer holds between her email code and her account.
import {TICKET_LIFETIME} from '@gyeol/domain/accounts';
import {after} from '@gyeol/domain/korean-time';
import {and, eq, gt} from 'drizzle-orm';
import {signUpDenials, signUpTickets} from '../../db/schema/accounts.js';
import {unauthorised} from '../../http/problems.js';
import {hashToken, randomToken} from '../../secrets.js';

const isTicket = ticket => eq(signUpTickets.ticketHash, hashToken(ticket));

export async function issueTicket({db, clock}, email) {
  const ticket = randomToken();
  const row = {
    email,
    ticketHash: hashToken(ticket),
    identityChecks: null,
    identity: null,
    expiresAt: after(clock.now(), TICKET_LIFETIME),
  };
  await db
    .insert(signUpTickets)
    .values(row)
    .onConflictDoUpdate({target: signUpTickets.email, set: row});
  return ticket;
}

export async function readTicket(db, now, ticket) {
  const [row] = await db
    .select()
    .from(signUpTickets)
    .where(and(isTicket(ticket), gt(signUpTickets.expiresAt, now)))
    .for('update');
  if (!row) {
    throw unauthorised('ticket_expired');
  }
  return row;
}

export const updateTicket = (db, ticket, changes) =>
  db.update(signUpTickets).set(changes).where(isTicket(ticket));

export const discardTicket = (db, ticket) =>
  db.delete(signUpTickets).where(isTicket(ticket));

// Of a refused newcomer, only the time and the reason are kept.
export async function denyTicket(tx, now, ticket, reason) {
  await discardTicket(tx, ticket);
  await tx.insert(signUpDenials).values({reason, createdAt: now});
}
