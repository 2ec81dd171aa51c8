import {randomUUID} from 'node:crypto';
import {MOST_MESSAGES} from '@gyeol/domain/consultations';
import {and, eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {messages} from '../../db/schema/consultations.js';
import {Problem, conflict} from '../../http/problems.js';
import {announce, recordActivity} from './activity.js';
import {enterExchange} from './exchange.js';

// Other words under a used id are refused, not dropped in silence.
async function checkIsRepeat(tx, message) {
  const isSame = and(
    ...Object.entries(message).map(([name, value]) =>
      eq(messages[name], value),
    ),
  );
  if ((await tx.$count(messages, isSame)) === 0) {
    throw new Problem(422, 'idempotency_key_reused');
  }
}

// Gives the exchange that the message joined, or null when it was there already.
async function saveMessage(tx, now, sender, message) {
  const exchange = await enterExchange(tx, sender, message.answerId);
  const {rowCount} = await tx
    .insert(messages)
    .values({...message, createdAt: now})
    .onConflictDoNothing();
  if (rowCount === 0) {
    await checkIsRepeat(tx, message);
    return null;
  }
  const count = await tx.$count(
    messages,
    eq(messages.answerId, message.answerId),
  );
  if (count > MOST_MESSAGES) {
    throw conflict('list_full', {max: MOST_MESSAGES});
  }
  const {consultationId, customerId, designerId} = exchange;
  await recordActivity(tx, now, {
    consultationId,
    fromId: sender.id,
    toId: sender.id === customerId ? designerId : customerId,
    kind: 'consultation_message',
  });
  return exchange;
}

// The app may choose the id, so that a message sent twice lands once.
export async function sendMessage(
  ctx,
  sender,
  answerId,
  {id = randomUUID(), text},
) {
  const message = {id, answerId, senderId: sender.id, text};
  const exchange = await inTransaction(ctx.db, tx =>
    saveMessage(tx, ctx.clock.now(), sender, message),
  );
  if (exchange) {
    await announce(ctx, exchange, {'message:new': {answerId, messageId: id}});
  }
  return {id};
}
