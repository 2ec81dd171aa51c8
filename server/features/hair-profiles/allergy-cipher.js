// AES-256-GCM, with the user's id as associated data: a note copied onto
// another user's row does not open. `keys` is [{id, key}], the current one first.
import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function seal([current], userId, note) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, current.key, nonce).setAAD(
    Buffer.from(userId),
  );
  const sealed = Buffer.concat([
    nonce,
    cipher.update(note),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  return {keyId: current.id, text: sealed.toString('base64')};
}

export function unseal(keys, {userId, keyId, text}) {
  const match = keys.find(({id}) => id === keyId);
  if (!match) {
    throw new Error(`ALLERGY_KEYS has no key named ${keyId}`);
  }
  const sealed = Buffer.from(text, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    match.key,
    sealed.subarray(0, NONCE_BYTES),
    {authTagLength: TAG_BYTES},
  )
    .setAAD(Buffer.from(userId))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}
