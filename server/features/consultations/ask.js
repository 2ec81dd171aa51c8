import {randomUUID} from 'node:crypto';
import {isAdult} from '@gyeol/domain/age';
import {and, eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {consultations} from '../../db/schema/consultations.js';
import {forbidden, found, notFound} from '../../http/problems.js';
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

export async function askQuestion(ctx, customer, {reference, ...draft}) {
  const id = randomUUID();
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
