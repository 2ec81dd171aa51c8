import {MOST_MESSAGES} from '@gyeol/domain/consultations';
import {eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {messages} from '../../db/schema/consultations.js';
import {conflict} from '../../http/problems.js';
import {announce, recordActivity} from './activity.js';
import {enterExchange} from './exchange.js';

// The app may choose the id, so that a message sent twice lands once.
export async function sendMessage(ctx, sender, answerId, {id, text}) {
  const now = ctx.clock.now();
  const {exchange, message} = await inTransaction(ctx.db, async tx => {
    const entered = await enterExchange(tx, sender, answerId);
    const {consultationId, customerId, designerId} = entered;
    if (
      (await tx.$count(messages, eq(messages.answerId, answerId))) >=
      MOST_MESSAGES
    ) {
      throw conflict('list_full', {max: MOST_MESSAGES});
    }
    const [saved] = await tx
      .insert(messages)
      .values({id, answerId, senderId: sender.id, text, createdAt: now})
      .onConflictDoNothing()
      .returning();
    if (saved) {
      const toId = sender.id === customerId ? designerId : customerId;
      await recordActivity(tx, now, {
        consultationId,
        fromId: sender.id,
        toId,
        kind: 'consultation_message',
      });
    }
    return {exchange: entered, message: saved};
  });
  if (message) {
    await announce(ctx, exchange, {
      'message:new': {answerId, messageId: message.id},
    });
  }
  return {id: message?.id ?? id};
}
