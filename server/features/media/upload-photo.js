import {MOST_UPLOAD_BYTES, privatePhotoUrl} from '@gyeol/domain/photos';
import {Problem} from '../../http/problems.js';
import {storePhoto} from './photo-files.js';
import {receiveFile} from './receive-file.js';

const HEIC_TYPES = ['image/heic', 'image/heif'];
const ACCEPTED_TYPES = ['image/jpeg', 'image/png', ...HEIC_TYPES];

export async function uploadPhoto(ctx, request) {
  const {bytes, mime} = await receiveFile(request, MOST_UPLOAD_BYTES);
  if (!ACCEPTED_TYPES.includes(mime)) {
    throw new Problem(415, 'photo_type');
  }
  const {id, width, height} = await storePhoto(ctx, request.user.id, bytes, {
    isHeic: HEIC_TYPES.includes(mime),
  });
  return {id, url: privatePhotoUrl(id), width, height};
}
