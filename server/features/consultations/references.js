// References that she picks from a style or her lookbook, rather than uploads.
import {photoIdOf} from '@gyeol/domain/photos';
import {eq, isNull} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {
  borrowedReferences,
  consultations,
} from '../../db/schema/consultations.js';
import {media} from '../../db/schema/media.js';
import {forbidden} from '../../http/problems.js';
import {copyPhoto, setPhotos} from '../media/attach-photos.js';
import {findLookbookItem} from '../saved/lookbook.js';
import {readStyle} from '../styles/browse-styles.js';

export async function findPictureToCopy(
  ctx,
  customer,
  {lookbookItemId, styleId} = {},
) {
  if (!lookbookItemId && !styleId) {
    return null;
  }
  const source = styleId
    ? await readStyle(ctx, styleId)
    : await findLookbookItem(ctx.db, customer, lookbookItemId);
  if (!source?.imageUrl) {
    throw forbidden('photo_unavailable');
  }
  return {
    sourceId: photoIdOf(source.imageUrl),
    isOfWork: Boolean(source.portfolioItemId),
  };
}

export async function copyAsReference(tx, now, {sourceId, isOfWork}, ownerId) {
  const photoId = await copyPhoto(tx, now, sourceId, ownerId);
  if (isOfWork) {
    await tx.insert(borrowedReferences).values({photoId, sourceId});
  }
  return photoId;
}

// A work shows a real person. When it comes down, so do the copies of it.
export async function dropOrphanedReferences(tx) {
  const orphans = await tx
    .select({subjectId: media.subjectId})
    .from(borrowedReferences)
    .innerJoin(media, eq(media.id, borrowedReferences.photoId))
    .where(isNull(borrowedReferences.sourceId));
  for (const {subjectId} of orphans) {
    await tx
      .update(consultations)
      .set({referencePhotoId: null})
      .where(eq(consultations.id, subjectId));
    await setPhotos(tx, {purpose: 'reference', subjectId, ids: []});
  }
}

export const sweepReferences = ({db}) =>
  inTransaction(db, dropOrphanedReferences);
