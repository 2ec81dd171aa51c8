import {
  BIO,
  SALON_FIELDS,
  SERVICE_FIELDS,
  isInKorea,
} from '@gyeol/domain/designers';
import {z} from 'zod';
import {fields, id, latitude, longitude} from '../../http/inputs.js';
import {route} from '../../http/route.js';
import {addService, archiveService, changeService} from './edit-services.js';
import {editOwnProfile, readOwnProfile} from './own-profile.js';
import {submitVerification} from './submit-verification.js';

const service = z.object(fields(SERVICE_FIELDS));

const salon = z.object({
  ...fields(SALON_FIELDS),
  position: z
    .object({lat: latitude, lng: longitude})
    .refine(isInKorea, {params: {code: 'outside_korea'}})
    .nullish(),
});

export const routes = [
  route('GET /me/designer', {
    summary: 'My designer profile, services and verification',
    access: 'designer',
    handle: (ctx, {user}) => readOwnProfile(ctx, user),
  }),
  route('PUT /me/designer', {
    summary: 'Edit my photo, bio and salon',
    access: 'designer',
    body: salon.extend({...fields({bio: BIO}), photoId: id.nullable()}),
    handle: (ctx, {user, body}) => editOwnProfile(ctx, user, body),
  }),
  route('POST /me/designer/verification', {
    summary: 'Send my licence and salon for approval',
    access: 'designer',
    body: salon.extend({licencePhotoId: id}),
    handle: (ctx, {user, body}) => submitVerification(ctx, user, body),
  }),
  route('POST /services', {
    summary: 'Add a service to my menu',
    access: 'designer',
    body: service,
    status: 201,
    handle: (ctx, {user, body}) => addService(ctx, user, body),
  }),
  route('PUT /services/:id', {
    summary: 'Change one of my services',
    access: 'designer',
    body: service,
    handle: (ctx, {user, params, body}) =>
      changeService(ctx, user, params.id, body),
  }),
  route('DELETE /services/:id', {
    summary: 'Archive one of my services',
    access: 'designer',
    status: 204,
    handle: (ctx, {user, params}) => archiveService(ctx, user, params.id),
  }),
];
