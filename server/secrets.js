import {createHmac, hash, randomBytes, timingSafeEqual} from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

// Tokens are long and random, so a plain hash cannot be searched backwards.
export const hashToken = token => hash('sha256', token, 'base64url');

// For what could be guessed, such as codes, addresses and link parameters.
export const keyedHash = ({settings}, ...parts) =>
  createHmac('sha256', settings.secret)
    .update(JSON.stringify(parts))
    .digest('base64url');

export const isSameSecret = (a, b) =>
  timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));
