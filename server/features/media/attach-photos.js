import {DAY, before} from '@gyeol/domain/korean-time';
import {and, eq, inArray, isNull, lte, notInArray, or} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {media} from '../../db/schema/media.js';
import {forbidden} from '../../http/problems.js';
import {queueJob} from '../../jobs/queue.js';

const UNATTACHED_LIFETIME = DAY;

async function discard(tx, condition) {
  const gone = await tx
    .delete(media)
    .where(condition)
    .returning({fileKey: media.fileKey});
  if (gone.length > 0) {
    await queueJob(tx, 'removeUnusedFiles', {
      fileKeys: [...new Set(gone.map(({fileKey}) => fileKey))],
    });
  }
}

export const photosOf = ({photoIds, beforePhotoId}) =>
  [...photoIds, beforePhotoId].filter(Boolean);

// Makes `ids` exactly the subject's photos of this purpose. Each must be the
// uploader's own unattached upload, or be there already: so a photo serves one
// thing, and a private one can never be moved onto something public.
export async function setPhotos(
  tx,
  {uploaderId, ownerId = uploaderId, purpose, subjectId, ids},
) {
  const wanted = ids.filter(Boolean);
  const isHere = and(
    eq(media.subjectId, subjectId),
    eq(media.purpose, purpose),
  );
  const isOwnUpload = and(
    uploaderId ? eq(media.ownerId, uploaderId) : isNull(media.ownerId),
    isNull(media.purpose),
  );
  const attached = await tx
    .update(media)
    .set({ownerId, purpose, subjectId})
    .where(and(inArray(media.id, wanted), or(isHere, isOwnUpload)))
    .returning({id: media.id});
  if (attached.length !== wanted.length) {
    throw forbidden('photo_unavailable');
  }
  await discard(tx, and(isHere, notInArray(media.id, wanted)));
}

// Gives `ownerId` an unattached copy, which then lives and goes on its own.
export async function copyPhoto(tx, now, photoId, ownerId) {
  const [source] = await tx
    .select()
    .from(media)
    .where(eq(media.id, photoId))
    .for('share');
  if (!source) {
    throw forbidden('photo_unavailable');
  }
  const {fileKey, width, height} = source;
  const [copy] = await tx
    .insert(media)
    .values({fileKey, width, height, ownerId, createdAt: now})
    .returning();
  return copy.id;
}

export const discardPhotosOf = (tx, subjectIds) =>
  discard(tx, inArray(media.subjectId, subjectIds));

export const discardPhotosOwnedBy = (tx, ownerId) =>
  discard(tx, eq(media.ownerId, ownerId));

export const discardUnattachedUploads = ({db, clock}) =>
  inTransaction(db, tx =>
    discard(
      tx,
      and(
        isNull(media.purpose),
        lte(media.createdAt, before(clock.now(), UNATTACHED_LIFETIME)),
      ),
    ),
  );
