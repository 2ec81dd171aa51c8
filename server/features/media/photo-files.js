import {randomUUID} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {PHOTO_SIZES} from '@gyeol/domain/photos';
import {eq} from 'drizzle-orm';
import {media} from '../../db/schema/media.js';
import {found} from '../../http/problems.js';
import {resizePhoto} from './resize-photo.js';

export const fileNameOf = (fileKey, size) => `${fileKey}-${size}.webp`;

// The row comes first: if a write then fails, the sweep finds what was left.
export async function storePhoto({db, clock, files}, ownerId, bytes, format) {
  const {width, height, sizes} = await resizePhoto(bytes, format);
  const [photo] = await db
    .insert(media)
    .values({
      ownerId,
      fileKey: randomUUID(),
      width,
      height,
      createdAt: clock.now(),
    })
    .returning();
  await Promise.all(
    sizes.map(([size, encoded]) =>
      files.put(fileNameOf(photo.fileKey, size), encoded),
    ),
  );
  return photo;
}

export async function readPhotoBytes({db, files}, photoId) {
  const {fileKey} = found(
    await db.select().from(media).where(eq(media.id, photoId)),
  );
  return buffer(await files.open(fileNameOf(fileKey, 'full')));
}

export async function removeUnusedFiles({db, files}, {fileKeys}) {
  for (const fileKey of fileKeys) {
    if ((await db.$count(media, eq(media.fileKey, fileKey))) === 0) {
      await Promise.all(
        Object.keys(PHOTO_SIZES).map(size =>
          files.remove(fileNameOf(fileKey, size)),
        ),
      );
    }
  }
}
