import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {eq, inArray} from 'drizzle-orm';
import {LOOKS, picturePath} from '../../server/catalogue/looks.js';
import {media} from '../../server/db/schema/media.js';
import {styles} from '../../server/db/schema/styles.js';
import {storePhoto} from '../../server/features/media/photo-files.js';
import {loadStarterStyles} from '../../server/features/styles/load-starter-styles.js';
import {lookNamed} from './looks.js';

async function storeStylePictures(ctx) {
  await loadStarterStyles(ctx);
  const rows = await ctx.db
    .select({style: styles, photo: media})
    .from(styles)
    .innerJoin(media, eq(media.subjectId, styles.id));
  return rows.map(({style, photo}) => [
    lookNamed(style.starterName).pictures[style.photoIds.indexOf(photo.id)],
    photo,
  ]);
}

// Only their files are wanted: each use gets a row of its own.
async function storeBeforePictures(ctx) {
  const names = new Set(LOOKS.map(look => look.before).filter(Boolean));
  const stored = await Promise.all(
    [...names].map(async name => [
      name,
      await storePhoto(ctx, null, await readFile(picturePath(name)), {
        isBundled: true,
      }),
    ]),
  );
  const ids = stored.map(([, photo]) => photo.id);
  await ctx.db.delete(media).where(inArray(media.id, ids));
  return stored;
}

// Each catalogue picture is resized once, and all its uses share those files.
export function createPhotoStock(ctx) {
  const reserved = [];
  let stored;

  function rowOf({picture, ...use}) {
    const {fileKey, width, height} = stored.get(picture);
    return {...use, fileKey, width, height, createdAt: ctx.clock.now()};
  }

  // Gives the id of an unattached upload, for a server function to attach.
  async function upload(owner, picture) {
    const id = randomUUID();
    await ctx.db.insert(media).values(rowOf({id, picture, ownerId: owner.id}));
    return id;
  }

  return {
    async load() {
      const lists = await Promise.all([
        storeStylePictures(ctx),
        storeBeforePictures(ctx),
      ]);
      stored = new Map(lists.flat());
    },
    // Gives an attached photo's id at once, even while load() is still at work.
    reserve(owner, picture, purpose, subjectId) {
      const id = randomUUID();
      reserved.push({id, picture, purpose, subjectId, ownerId: owner.id});
      return id;
    },
    reservedRows: () => reserved.map(rowOf),
    upload,
    uploadAll: (owner, pictures) =>
      Promise.all(pictures.map(picture => upload(owner, picture))),
  };
}
