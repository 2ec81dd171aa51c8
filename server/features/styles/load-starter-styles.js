import {readFile} from 'node:fs/promises';
import {after} from '@gyeol/domain/korean-time';
import {LOOKS, picturePath, videoPath} from '../../catalogue/looks.js';
import {inTransaction} from '../../db/connect.js';
import {styles} from '../../db/schema/styles.js';
import {setPhotos} from '../media/attach-photos.js';
import {storePhoto} from '../media/photo-files.js';
import {markCatalogueChanged} from './catalogue.js';
import {storeVideo} from './videos.js';

const LOOKS_AT_ONCE = 4;

async function loadLook(ctx, {name, pictures, hasVideo, style}, createdAt) {
  const photos = await Promise.all(
    pictures.map(async picture =>
      storePhoto(ctx, null, await readFile(picturePath(picture)), {
        isBundled: true,
      }),
    ),
  );
  const photoIds = photos.map(({id}) => id);
  const videoId = hasVideo
    ? await storeVideo(ctx, await readFile(videoPath(name)))
    : null;
  await inTransaction(ctx.db, async tx => {
    const [{id}] = await tx
      .insert(styles)
      .values({...style, starterName: name, photoIds, videoId, createdAt})
      .returning();
    await setPhotos(tx, {
      uploaderId: null,
      purpose: 'style',
      subjectId: id,
      ids: photoIds,
    });
    await markCatalogueChanged(tx);
  });
}

// Adds the looks that are missing, and leaves edited or retired ones alone.
export async function loadStarterStyles(ctx) {
  const loaded = await ctx.db.select({name: styles.starterName}).from(styles);
  const missing = LOOKS.filter(
    look => !loaded.some(({name}) => name === look.name),
  );
  const now = ctx.clock.now();
  // The lanes share one iterator, so each look is taken once.
  const waiting = missing.entries();
  await Promise.all(
    Array.from({length: LOOKS_AT_ONCE}, async () => {
      for (const [index, look] of waiting) {
        await loadLook(ctx, look, after(now, index));
      }
    }),
  );
  return missing.length;
}
