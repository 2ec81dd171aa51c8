import {DISPLAY_NAME, LANGUAGES, SIGN_UP_ROLE} from '@gyeol/domain/accounts';
import {MUTABLE_TOPICS} from '@gyeol/domain/notices/index';
import {DISTRICT_CODE} from '@gyeol/domain/regions';
import {z} from 'zod';
import {countFutureBookings} from '../features/bookings/annul-bookings.js';
import {field, fields, setOf} from '../http/inputs.js';
import {route} from '../http/route.js';
import {editAccount} from './edit-account.js';
import {requestDeletion, undoDeletion} from './request-deletion.js';
import {signUp} from './sign-up.js';

const nameAndDistrict = fields({
  displayName: DISPLAY_NAME,
  regionCode: DISTRICT_CODE,
});

export const accountRoutes = [
  route('POST /auth/sign-up', {
    summary: 'Turn a ticket whose identity is verified into an account',
    access: 'anyone',
    body: z.object({
      ...nameAndDistrict,
      ticket: z.string().max(100),
      role: field(SIGN_UP_ROLE),
      language: z.enum(LANGUAGES).default('ko'),
      acceptsTerms: z.literal(true),
    }),
    status: 201,
    handle: (ctx, {body}) => signUp(ctx, body),
  }),
  route('PATCH /me', {
    summary: 'Change my name, district, language or settings',
    access: 'member',
    body: z
      .object({
        ...nameAndDistrict,
        language: z.enum(LANGUAGES),
        mutedTopics: setOf(z.enum(MUTABLE_TOPICS), {
          max: MUTABLE_TOPICS.length,
        }),
        wantsEmail: z.boolean(),
        adTrackingOptOut: z.boolean(),
      })
      .partial(),
    handle: (ctx, {user, body}) => editAccount(ctx, user, body),
  }),
  route('GET /me/deletion', {
    summary: 'What asking for deletion would cancel',
    access: 'anyAccount',
    handle: async ({db, clock}, {user}) => ({
      futureBookings: await countFutureBookings(db, clock.now(), user.id),
    }),
  }),
  route('POST /me/deletion', {
    summary: 'Ask for my account to be deleted',
    access: 'anyAccount',
    status: 204,
    handle: (ctx, {user}) => requestDeletion(ctx, user),
  }),
  route('DELETE /me/deletion', {
    summary: 'Undo that request, within 7 days',
    access: 'anyAccount',
    handle: (ctx, {user}) => undoDeletion(ctx, user),
  }),
];
