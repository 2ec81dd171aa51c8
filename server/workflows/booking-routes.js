import {BOOKING_NOTE, REASON} from '@gyeol/domain/booking';
import {slotAt} from '@gyeol/domain/free-time';
import {DAY} from '@gyeol/domain/korean-time';
import {
  BLOCK_KINDS,
  BLOCK_NOTE,
  LONGEST_BLOCK_DAYS,
  isValidDayOfHours,
} from '@gyeol/domain/schedule';
import {z} from 'zod';
import {hasNoIssues, serviceIds} from '../features/schedule/inputs.js';
import {field, fields, id, instant} from '../http/inputs.js';
import {route} from '../http/route.js';
import {bookVisit} from './book-visit.js';
import {completeService} from './complete-service.js';
import {blockTime, setWeeklyHours} from './edit-schedule.js';

const collisions = z
  .object({bookingIds: z.array(id), cancelReason: field(REASON).optional()})
  .optional();

const onTheHalfHour = instant.refine(time => Number.isInteger(slotAt(time)));

const week = z
  .array(z.array(z.tuple([z.int(), z.int()])).refine(isValidDayOfHours))
  .length(7);

const block = z
  .object({
    startsAt: onTheHalfHour,
    endsAt: onTheHalfHour,
    kind: z.enum(BLOCK_KINDS),
    ...fields({note: BLOCK_NOTE}),
    collisions,
  })
  .refine(
    ({startsAt, endsAt}) =>
      endsAt > startsAt && endsAt - startsAt <= LONGEST_BLOCK_DAYS * DAY,
    {when: hasNoIssues, path: ['endsAt']},
  );

export const bookingRoutes = [
  route('POST /bookings', {
    summary:
      'Request a booking; a retry with the same key gets the same one back',
    access: 'customer',
    headers: z.object({
      'idempotency-key': z.string().min(1).max(200).optional(),
    }),
    body: z.object({
      designerId: id,
      serviceIds,
      startsAt: instant,
      profileShared: z.boolean().default(false),
      recordsShared: z.boolean().default(false),
      expectedTotal: z.int().optional(),
      ...fields({note: BOOKING_NOTE}),
      portfolioItemId: id.nullable().default(null),
      suggestionId: id.nullable().default(null),
    }),
    status: 201,
    handle: (ctx, {user, headers, body}) =>
      bookVisit(ctx, {
        ...body,
        customerId: user.id,
        idempotencyKey: headers['idempotency-key'] ?? null,
      }),
  }),
  route('POST /bookings/:id/complete', {
    summary: 'Complete a visit, which makes its hair record',
    access: 'designer',
    handle: (ctx, {user, params}) => completeService(ctx, user, params.id),
  }),
  route('PUT /schedule/hours', {
    summary: 'Set my weekly hours',
    access: 'designer',
    body: z.object({week, collisions}),
    handle: (ctx, {user, body}) => setWeeklyHours(ctx, user, body),
  }),
  route('POST /schedule/blocks', {
    summary: 'Block time or take days off',
    access: 'designer',
    body: block,
    status: 201,
    handle: (ctx, {user, body}) => blockTime(ctx, user, body),
  }),
];
