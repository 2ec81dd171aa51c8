import {MOST_ANSWERS} from '@gyeol/domain/consultations';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {answers, consultations} from '../../db/schema/consultations.js';
import {explainViolations} from '../../db/violations.js';
import {conflict, forbidden} from '../../http/problems.js';
import {lockDesigner} from '../designers/lock-designer.js';
import {discardPhotosOf} from '../media/attach-photos.js';
import {announce, recordActivity} from './activity.js';
import {checkMayWrite, lockThread} from './exchange.js';
import {startPreview} from './preview.js';
import {findStanding} from './standing.js';
import {insertSuggestion} from './suggestions.js';

// An open question may have filled up or closed while she was writing.
function refusalOf({isOpenToAll, status, answerCount}) {
  if (isOpenToAll && status === 'closed') {
    return conflict('consultation_closed');
  }
  return answerCount >= MOST_ANSWERS
    ? conflict('enough_answers')
    : forbidden('consultation_private');
}

export async function answerQuestion(
  ctx,
  designer,
  consultationId,
  {text, suggestion, withPreview},
) {
  const now = ctx.clock.now();
  const designerId = designer.id;
  const {answer, customerId, events} = await inTransaction(ctx.db, async tx => {
    await lockDesigner(tx, designerId);
    await lockThread(tx, consultationId);
    const {consultation, standing} = await findStanding(
      tx,
      designer,
      consultationId,
    );
    if (!standing) {
      throw refusalOf(consultation);
    }
    await checkMayWrite(tx, consultation, designerId);

    const [saved] = await explainViolations(
      tx
        .insert(answers)
        .values({consultationId, designerId, text, createdAt: now})
        .returning(),
      {answers_one_a_designer: () => conflict('already_answered')},
    );
    await tx
      .update(consultations)
      .set({status: 'answered', answerCount: consultation.answerCount + 1})
      .where(eq(consultations.id, consultationId));
    await recordActivity(tx, now, {
      consultationId,
      fromId: designerId,
      toId: consultation.customerId,
      kind: 'consultation_answered',
    });
    return {
      answer: saved,
      customerId: consultation.customerId,
      events: {
        'answer:new': {answerId: saved.id},
        ...(suggestion && {
          'suggestion:new': await insertSuggestion(tx, now, saved, suggestion),
        }),
        ...(withPreview && {
          'preview:status': await startPreview(ctx, tx, consultation, saved),
        }),
      },
    };
  });
  await announce(ctx, {consultationId, customerId, designerId}, events);
  return {id: answer.id};
}

// For a designer whose account is being removed.
export async function deleteAnswersOf(tx, designerId) {
  const gone = await tx
    .delete(answers)
    .where(eq(answers.designerId, designerId))
    .returning();
  await discardPhotosOf(
    tx,
    gone.map(({id}) => id),
  );
  const isAffected = inArray(
    consultations.id,
    gone.map(({consultationId}) => consultationId),
  );
  await tx
    .update(consultations)
    .set({answerCount: sql`answer_count - 1`})
    .where(isAffected);
  await tx
    .update(consultations)
    .set({status: 'open'})
    .where(
      and(
        isAffected,
        eq(consultations.status, 'answered'),
        eq(consultations.answerCount, 0),
      ),
    );
  await tx
    .update(consultations)
    .set({status: 'closed'})
    .where(eq(consultations.designerId, designerId));
}
