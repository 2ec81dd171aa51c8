import {REASON} from '@gyeol/domain/booking';
import {REPORT_FIELDS, TARGET_TYPES} from '@gyeol/domain/reports';
import {z} from 'zod';
import {field, fields, id} from '../../http/inputs.js';
import {pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {DECISIONS, decideCase} from './decide.js';
import {fileReport} from './file-report.js';
import {listQueue, readCase} from './queue.js';
import {liftSuspension, listSuspended} from './suspend.js';
import {
  judgeApplicant,
  listApplicants,
  readApplicant,
} from './verify-designers.js';

const target = {targetType: z.enum(TARGET_TYPES), targetId: id};
const withReason = z.object({reason: field(REASON)});

export const routes = [
  route('POST /reports', {
    summary: 'Report something that I can see',
    access: 'member',
    limit: 'posts',
    body: z.object({...target, ...fields(REPORT_FIELDS)}),
    status: 201,
    handle: (ctx, {user, body}) => fileReport(ctx, user, body),
  }),
  route('GET /moderation/reports', {
    summary: 'Open reports by target, least time left first',
    access: 'moderator',
    query: pageQuery,
    handle: (ctx, {query}) => listQueue(ctx, query),
  }),
  route('GET /moderation/reports/:targetType/:targetId', {
    summary: 'A reported thing in context, with its reports',
    access: 'moderator',
    params: target,
    handle: (ctx, {user, params}) => readCase(ctx, user, params),
  }),
  route('POST /moderation/reports/:targetType/:targetId/decision', {
    summary: 'Dismiss the reports, remove the thing, or suspend its author',
    access: 'moderator',
    params: target,
    body: withReason.extend({decision: z.enum(DECISIONS)}),
    status: 204,
    handle: (ctx, {user, params, body}) => decideCase(ctx, user, params, body),
  }),
  route('GET /moderation/suspensions', {
    summary: 'Suspended accounts',
    access: 'moderator',
    query: pageQuery,
    handle: (ctx, {query}) => listSuspended(ctx, query),
  }),
  route('POST /moderation/suspensions/:id/lift', {
    summary: 'Lift a suspension',
    access: 'moderator',
    body: withReason,
    status: 204,
    handle: (ctx, {user, params, body}) =>
      liftSuspension(ctx, user, params.id, body.reason),
  }),
  route('GET /moderation/designers', {
    summary: 'Designers waiting for approval, longest wait first',
    access: 'moderator',
    query: pageQuery,
    handle: (ctx, {query}) => listApplicants(ctx, query),
  }),
  route('GET /moderation/designers/:id', {
    summary: 'A waiting designer’s licence beside the verified name',
    access: 'moderator',
    handle: (ctx, {params}) => readApplicant(ctx, params.id),
  }),
  route('POST /moderation/designers/:id/approve', {
    summary: 'Approve a designer',
    access: 'moderator',
    status: 204,
    handle: (ctx, {user, params}) =>
      judgeApplicant(ctx, user, params.id, {status: 'approved'}),
  }),
  route('POST /moderation/designers/:id/reject', {
    summary: 'Reject a designer, with a reason',
    access: 'moderator',
    body: withReason,
    status: 204,
    handle: (ctx, {user, params, body}) =>
      judgeApplicant(ctx, user, params.id, {status: 'rejected', ...body}),
  }),
];
