import {MINUTE} from '@gyeol/domain/korean-time';
import {forbidden} from '../../http/problems.js';
import {isSameSecret, keyedHash} from '../../secrets.js';

const LINK_LIFETIME = 10 * MINUTE;

const sign = (ctx, photoId, expires) =>
  keyedHash(ctx, 'photo', photoId, String(expires));

export function signedPhotoUrl(ctx, photoId) {
  if (!photoId) {
    return null;
  }
  const expires = Math.floor(
    (ctx.clock.now().getTime() + LINK_LIFETIME) / 1000,
  );
  return `/media/signed/${photoId}?expires=${expires}&signature=${sign(ctx, photoId, expires)}`;
}

export function checkSignedLink(ctx, photoId, {expires, signature}) {
  if (!isSameSecret(signature, sign(ctx, photoId, expires))) {
    throw forbidden('photo_private');
  }
  if (ctx.clock.now().getTime() >= expires * 1000) {
    throw forbidden('link_expired');
  }
}
