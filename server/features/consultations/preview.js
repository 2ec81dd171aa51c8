// A preview provider has generate({ownPhoto, referencePhoto, signal}), which
// gives the bytes of a picture. Without one, previews are unavailable.
import {mayTryPreview} from '@gyeol/domain/consultations';
import {MINUTE, before} from '@gyeol/domain/korean-time';
import {and, eq, lte} from 'drizzle-orm';
import pTimeout from 'p-timeout';
import {pick} from '../../db/columns.js';
import {inTransaction} from '../../db/connect.js';
import {answers, consultations} from '../../db/schema/consultations.js';
import {conflict} from '../../http/problems.js';
import {queueJob} from '../../jobs/queue.js';
import {setPhotos} from '../media/attach-photos.js';
import {readPhotoBytes, storePhoto} from '../media/photo-files.js';
import {announce} from './activity.js';
import {enterOwnAnswer} from './exchange.js';

const PATIENCE = 2 * MINUTE;
const GIVE_UP_AFTER = 4 * MINUTE;

// Callers hold the thread's lock, so a double tap starts one try.
export async function startPreview({preview, clock}, tx, consultation, answer) {
  if (!preview) {
    throw conflict('preview_unavailable');
  }
  if (consultation.ownPhotoIds.length === 0 || !consultation.referencePhotoId) {
    throw conflict('preview_needs_photos');
  }
  if (answer.previewStatus !== 'generating') {
    if (!mayTryPreview(answer)) {
      throw conflict('preview_no_tries_left');
    }
    const attempt = answer.previewTries + 1;
    await tx
      .update(answers)
      .set({
        previewStatus: 'generating',
        previewTries: attempt,
        previewStartedAt: clock.now(),
      })
      .where(eq(answers.id, answer.id));
    await queueJob(tx, 'generatePreview', {answerId: answer.id, attempt});
  }
  return {answerId: answer.id, status: 'generating'};
}

export async function requestPreview(ctx, designer, answerId) {
  const {exchange, started} = await inTransaction(ctx.db, async tx => {
    const entered = await enterOwnAnswer(tx, designer, answerId);
    return {
      exchange: entered,
      started: await startPreview(
        ctx,
        tx,
        entered.consultation,
        entered.answer,
      ),
    };
  });
  await announce(ctx, exchange, {'preview:status': started});
  return started;
}

const isGenerating = eq(answers.previewStatus, 'generating');

const isThisTry = ({answerId, attempt}) =>
  and(
    eq(answers.id, answerId),
    eq(answers.previewTries, attempt),
    isGenerating,
  );

const findTries = (db, condition) =>
  db
    .select({
      answerId: answers.id,
      attempt: answers.previewTries,
      ...pick(answers, 'consultationId designerId'),
      ...pick(consultations, 'customerId ownPhotoIds referencePhotoId'),
    })
    .from(answers)
    .innerJoin(consultations, eq(consultations.id, answers.consultationId))
    .where(condition);

// A try that was given up on meanwhile changes nothing; its picture is swept.
async function settle(ctx, job, previewPhotoId) {
  const status = previewPhotoId ? 'ready' : 'failed';
  const isCurrent = await inTransaction(ctx.db, async tx => {
    const settled = await tx
      .update(answers)
      .set({previewStatus: status, previewPhotoId})
      .where(isThisTry(job))
      .returning();
    if (settled.length > 0) {
      await setPhotos(tx, {
        uploaderId: job.customerId,
        purpose: 'preview',
        subjectId: job.answerId,
        ids: [previewPhotoId],
      });
    }
    return settled.length > 0;
  });
  if (isCurrent) {
    await announce(ctx, job, {
      'preview:status': {answerId: job.answerId, status},
    });
  }
}

async function makePicture(ctx, {customerId, ownPhotoIds, referencePhotoId}) {
  const making = ctx.preview.generate({
    ownPhoto: await readPhotoBytes(ctx, ownPhotoIds[0]),
    referencePhoto: await readPhotoBytes(ctx, referencePhotoId),
    signal: AbortSignal.timeout(PATIENCE),
  });
  // Frees the job's lane even when a provider does not heed the signal.
  const picture = await pTimeout(making, {milliseconds: PATIENCE});
  return (await storePhoto(ctx, customerId, picture)).id;
}

export async function generatePreview(ctx, queued) {
  for (const job of await findTries(ctx.db, isThisTry(queued))) {
    const photoId = await makePicture(ctx, job).catch(err => {
      ctx.log.warn({err}, 'preview failed');
      return null;
    });
    await settle(ctx, job, photoId);
  }
}

export async function failStalledPreviews(ctx) {
  const isStalled = and(
    isGenerating,
    lte(answers.previewStartedAt, before(ctx.clock.now(), GIVE_UP_AFTER)),
  );
  for (const job of await findTries(ctx.db, isStalled)) {
    await settle(ctx, job, null);
  }
}
