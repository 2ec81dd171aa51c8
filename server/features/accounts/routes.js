import {
  IDENTITY_RETURN_LINK,
  LANGUAGES,
  SIGN_IN_CODE,
} from '@gyeol/domain/accounts';
import {EMAIL} from '@gyeol/domain/fields';
import {z} from 'zod';
import {field} from '../../http/inputs.js';
import {route} from '../../http/route.js';
import {readAccount} from './account.js';
import {blockPerson, listBlocked, unblockPerson} from './blocks.js';
import {sendCode} from './email-codes.js';
import {signOut} from './sessions.js';
import {signInWithCode} from './sign-in.js';
import {finishIdentityCheck, startIdentityCheck} from './verify-identity.js';

const ticket = z.string().max(100);

export const routes = [
  route('POST /auth/code', {
    summary: 'Email a six-digit sign-in code',
    access: 'anyone',
    body: z.object({
      email: field(EMAIL),
      language: z.enum(LANGUAGES).default('ko'),
    }),
    handle: (ctx, {body, req}) => sendCode(ctx, {...body, address: req.ip}),
  }),
  route('POST /auth/verify', {
    summary: 'Trade a code for a session token, or for a sign-up ticket',
    access: 'anyone',
    body: z.object({email: field(EMAIL), code: field(SIGN_IN_CODE)}),
    handle: (ctx, {body}) => signInWithCode(ctx, body),
  }),
  route('POST /auth/identity/start', {
    summary: 'Get the identity provider’s page for a sign-up ticket',
    access: 'anyone',
    body: z.object({ticket}),
    handle: (ctx, {body}) => startIdentityCheck(ctx, body.ticket),
  }),
  route('GET /auth/identity/return', {
    summary: 'Pass the identity provider’s response back to the app',
    access: 'anyone',
    status: 302,
    answersItself: true,
    handle: (ctx, {req, res}) =>
      res.redirect(`${IDENTITY_RETURN_LINK}?${new URLSearchParams(req.query)}`),
  }),
  route('POST /auth/identity/finish', {
    summary: 'Have the server ask the provider who was verified',
    access: 'anyone',
    body: z.object({ticket, response: z.string().max(4000)}),
    handle: (ctx, {body}) => finishIdentityCheck(ctx, body),
  }),
  route('POST /auth/sign-out', {
    summary: 'End this session',
    access: 'anyAccount',
    status: 204,
    handle: (ctx, {user}) => signOut(ctx, user),
  }),
  route('GET /me', {
    summary: 'The signed-in account',
    access: 'anyAccount',
    handle: ({db}, {user}) => readAccount(db, user.id),
  }),
  route('GET /me/blocks', {
    summary: 'The people I have blocked',
    access: 'member',
    handle: (ctx, {user}) => listBlocked(ctx, user),
  }),
  route('PUT /me/blocks/:id', {
    summary: 'Block a person',
    access: 'member',
    status: 204,
    handle: (ctx, {user, params}) => blockPerson(ctx, user, params.id),
  }),
  route('DELETE /me/blocks/:id', {
    summary: 'Unblock a person',
    access: 'member',
    status: 204,
    handle: (ctx, {user, params}) => unblockPerson(ctx, user, params.id),
  }),
];
