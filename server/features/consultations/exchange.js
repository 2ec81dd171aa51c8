// An exchange is one designer's answer and all that follows it.
import {eq} from 'drizzle-orm';
import {answers, consultations} from '../../db/schema/consultations.js';
import {conflict, forbidden, found} from '../../http/problems.js';
import {areBlocked} from '../accounts/blocks.js';
import {isFindable} from '../designers/profile-access.js';
import {IN_THE_THREAD, enterAs} from './standing.js';

// Writes to one thread take turns, which keeps its counts and limits exact.
// Take it after a designer's lock, never before, as suspension and deletion do.
export const lockThread = (tx, id) =>
  tx
    .select({id: consultations.id})
    .from(consultations)
    .where(eq(consultations.id, id))
    .for('no key update');

export async function checkMayWrite(tx, consultation, designerId) {
  if (consultation.status === 'closed') {
    throw conflict('consultation_closed');
  }
  if (!consultation.isVisible) {
    throw conflict('under_moderation');
  }
  if (await areBlocked(tx, consultation.customerId, designerId)) {
    throw forbidden('blocked');
  }
  if (!(await isFindable(tx, designerId))) {
    throw forbidden('designer_unavailable');
  }
}

export async function enterExchange(tx, user, answerId) {
  const readAnswer = async () =>
    found(await tx.select().from(answers).where(eq(answers.id, answerId)));
  const {consultationId, designerId} = await readAnswer();
  await lockThread(tx, consultationId);
  const {consultation, standing} = await enterAs(
    IN_THE_THREAD,
    tx,
    user,
    consultationId,
  );
  if (standing !== 'customer' && designerId !== user.id) {
    throw forbidden('consultation_private');
  }
  await checkMayWrite(tx, consultation, designerId);
  return {
    consultation,
    answer: await readAnswer(),
    consultationId,
    designerId,
    customerId: consultation.customerId,
  };
}

// For adding a preview or a suggestion, which a hidden answer would not show.
export async function enterOwnAnswer(tx, designer, answerId) {
  const exchange = await enterExchange(tx, designer, answerId);
  if (exchange.answer.moderation !== 'visible') {
    throw conflict('under_moderation');
  }
  return exchange;
}
