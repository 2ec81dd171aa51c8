import {hash, randomUUID} from 'node:crypto';
import {isAdult} from '@gyeol/domain/age';
import {and, eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {consultations} from '../../db/schema/consultations.js';
import {forbidden, found, notFound} from '../../http/problems.js';
import {lockActiveAccount} from '../accounts/account.js';
import {areBlocked} from '../accounts/blocks.js';
import {isFindable} from '../designers/profile-access.js';
import {setPhotos} from '../media/attach-photos.js';
import {recordActivity} from './activity.js';
import {readThread} from './read-thread.js';
import {copyAsReference, findPictureToCopy} from './references.js';

async function checkMayAsk(db, customer, designerId) {
  if (!(await isFindable(db, designerId))) {
    throw notFound('designer_unavailable');
  }
  if (await areBlocked(db, customer.id, designerId)) {
    throw forbidden('blocked');
  }
}

// Photos, scraps and reports find their subject by id alone, so a caller who
// chose a question's own id could make it stand for someone else's thing.
const idMadeFrom = (...parts) =>
  hash('sha256', JSON.stringify(parts)).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

const isAsked = async (db, id) =>
  (await db.$count(consultations, eq(consultations.id, id))) > 0;

async function saveQuestion(ctx, customer, id, {reference, ...draft}) {
  const now = ctx.clock.now();
  if (draft.designerId) {
    await checkMayAsk(ctx.db, customer, draft.designerId);
  }
  const pictureToCopy = await findPictureToCopy(
    ctx,
    customer,
    reference ?? undefined,
  );

  await inTransaction(ctx.db, async tx => {
    await lockActiveAccount(tx, customer.id);
    // Its twin may have landed while this one waited for the lock.
    if (await isAsked(tx, id)) {
      return;
    }
    const referencePhotoId = pictureToCopy
      ? await copyAsReference(tx, now, pictureToCopy, customer.id)
      : reference?.photoId;
    const attach = (purpose, ids) =>
      setPhotos(tx, {uploaderId: customer.id, purpose, subjectId: id, ids});
    await attach('consultation', draft.ownPhotoIds);
    await attach('reference', [referencePhotoId]);
    await tx.insert(consultations).values({
      ...draft,
      id,
      referencePhotoId,
      customerId: customer.id,
      regionCode: customer.regionCode,
      isOpenToAll: !draft.designerId,
      isByAdult: isAdult(customer.birthDate, now),
      createdAt: now,
    });
    await recordActivity(tx, now, {
      consultationId: id,
      fromId: customer.id,
      toId: draft.designerId,
      kind: 'consultation_asked',
    });
  });
}

// The same draft under the same id from the app is one question.
export async function askQuestion(
  ctx,
  customer,
  {id: chosenId = randomUUID(), ...draft},
) {
  const id = idMadeFrom(customer.id, chosenId, draft);
  if (!(await isAsked(ctx.db, id))) {
    await saveQuestion(ctx, customer, id, draft);
  }
  return readThread(ctx, customer, id);
}

export async function changeQuestion(ctx, customer, id, changes) {
  found(
    await ctx.db
      .update(consultations)
      .set(changes)
      .where(
        and(
          eq(consultations.id, id),
          eq(consultations.customerId, customer.id),
        ),
      )
      .returning(),
  );
  ctx.io
    .to(`consultation:${id}`)
    .emit('consultation:changed', {consultationId: id});
  return readThread(ctx, customer, id);
}
