import {PHOTO_SIZES} from '@gyeol/domain/photos';
import {z} from 'zod';
import {route} from '../../http/route.js';
import {
  renewPhotoLink,
  servePrivatePhoto,
  servePublicPhoto,
  serveSignedPhoto,
} from './serve-photo.js';
import {uploadPhoto} from './upload-photo.js';

const sized = z.object({
  size: z.enum(Object.keys(PHOTO_SIZES)).default('grid'),
});

export const routes = [
  route('GET /media/public/:id', {
    summary: 'A picture of a work, style, review or designer',
    access: 'anyone',
    query: sized,
    answersItself: true,
    handle: servePublicPhoto,
  }),
  route('GET /media/private/:id', {
    summary: 'An own upload, lookbook picture or record photo',
    access: 'member',
    query: sized,
    answersItself: true,
    handle: servePrivatePhoto,
  }),
  route('GET /media/signed/:id', {
    summary:
      'A consultation photo, preview or licence: needs a fresh link and the sign-in of someone who may see it',
    access: 'anyone',
    query: sized.extend({
      expires: z.string().default(''),
      signature: z.string().default(''),
    }),
    answersItself: true,
    handle: serveSignedPhoto,
  }),
  route('GET /media/:id/link', {
    summary: 'A fresh signed link',
    access: 'member',
    handle: renewPhotoLink,
  }),
  route('POST /media', {
    summary: 'Upload a JPEG, PNG or HEIC photo of up to 10 MB',
    access: 'member',
    limit: 'uploads',
    takesFile: true,
    status: 201,
    handle: uploadPhoto,
  }),
];
