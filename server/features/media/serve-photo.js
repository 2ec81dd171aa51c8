import {PHOTO_ACCESS} from '@gyeol/domain/photos';
import {eq} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {media} from '../../db/schema/media.js';
import {bearerToken, checkAccess} from '../../http/access.js';
import {forbidden, found} from '../../http/problems.js';
import {fileNameOf} from './photo-files.js';
import {CACHE_FOR_GOOD, sendStream} from './send-file.js';
import {checkSignedLink, signedPhotoUrl} from './signed-links.js';

const readPhoto = prepared(db =>
  db
    .select()
    .from(media)
    .where(eq(media.id, given('photoId'))),
);

// The owner always may. Anyone else needs the word of the feature that the
// photo belongs to, which is handed in as ctx.photoRules[purpose].
const maySee = async (ctx, user, photo) =>
  photo.ownerId === user.id ||
  ctx.photoRules[photo.purpose]?.(ctx, user, photo);

async function findPhoto(ctx, access, photoId, user) {
  const photo = found(await readPhoto(ctx.db, {photoId}));
  const isRightDoor = (PHOTO_ACCESS[photo.purpose] ?? 'private') === access;
  if (
    !isRightDoor ||
    (access !== 'public' && !(await maySee(ctx, user, photo)))
  ) {
    throw forbidden('photo_private');
  }
  return photo;
}

async function send({files}, {res, query}, photo, caching) {
  const stream = await files.open(fileNameOf(photo.fileKey, query.size));
  await sendStream(
    stream,
    res.type('image/webp').set('Cache-Control', caching),
  );
}

export async function servePublicPhoto(ctx, request) {
  await send(
    ctx,
    request,
    await findPhoto(ctx, 'public', request.params.id),
    CACHE_FOR_GOOD,
  );
}

export async function servePrivatePhoto(ctx, request) {
  await send(
    ctx,
    request,
    await findPhoto(ctx, 'private', request.params.id, request.user),
    'no-store',
  );
}

// A copied link is refused alike for a stranger and for another account.
export async function serveSignedPhoto(ctx, request) {
  const user = await ctx.authenticate(bearerToken(request.req));
  if (!user) {
    throw forbidden('photo_private');
  }
  const photo = await findPhoto(
    ctx,
    'signed',
    request.params.id,
    checkAccess('member', user),
  );
  checkSignedLink(ctx, photo.id, request.query);
  await send(ctx, request, photo, 'no-store');
}

export async function renewPhotoLink(ctx, {user, params}) {
  const photo = await findPhoto(ctx, 'signed', params.id, user);
  return {url: signedPhotoUrl(ctx, photo.id)};
}
