import {OPTIONAL_REASON} from '@gyeol/domain/booking';
import {z} from 'zod';
import {day, fields, instant} from '../../http/inputs.js';
import {pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {dayRange} from '../schedule/inputs.js';
import {cancelBooking, changeBooking} from './change-booking.js';
import {listTimesToMoveTo, moveBooking} from './move-booking.js';
import {BOOKING_LISTS, listBookings, readOwnBooking} from './read-bookings.js';
import {readDay} from './read-day.js';
import {setSharing} from './set-sharing.js';

const withReason = z.object(fields({reason: OPTIONAL_REASON}));

const step =
  action =>
  (ctx, {user, params, body}) =>
    changeBooking(ctx, user, params.id, {action, ...body});

export const routes = [
  route('GET /bookings', {
    summary: 'My upcoming, past or pending bookings',
    access: 'member',
    query: pageQuery.extend({
      view: z.enum(Object.keys(BOOKING_LISTS)).default('upcoming'),
    }),
    handle: (ctx, {user, query}) => listBookings(ctx, user, query),
  }),
  route('GET /bookings/:id', {
    summary: 'One of my bookings',
    access: 'member',
    handle: (ctx, {user, params}) => readOwnBooking(ctx, user, params.id),
  }),
  route('GET /schedule/days/:date', {
    summary: 'My day: hours, blocked time, bookings and waiting requests',
    access: 'designer',
    params: {date: day},
    handle: (ctx, {user, params}) => readDay(ctx, user, params.date),
  }),
  route('POST /bookings/:id/confirm', {
    summary: 'Confirm a request',
    access: 'designer',
    handle: step('confirm'),
  }),
  route('POST /bookings/:id/decline', {
    summary: 'Decline a request',
    access: 'designer',
    body: withReason,
    handle: step('decline'),
  }),
  route('POST /bookings/:id/no-show', {
    summary: 'Mark a visit as missed',
    access: 'designer',
    handle: step('noShow'),
  }),
  route('POST /bookings/:id/cancel', {
    summary:
      'Withdraw a request or cancel a booking; a designer must give a reason',
    access: 'member',
    body: withReason,
    handle: (ctx, {user, params, body}) =>
      cancelBooking(ctx, user, params.id, body.reason),
  }),
  route('GET /bookings/:id/free-times', {
    summary: 'The times that my booking could move to',
    access: 'customer',
    query: dayRange(),
    handle: (ctx, {user, params, query}) =>
      listTimesToMoveTo(ctx, user, params.id, query),
  }),
  route('POST /bookings/:id/reschedule', {
    summary: 'Move my booking, which then needs confirming afresh',
    access: 'customer',
    body: z.object({startsAt: instant}),
    handle: (ctx, {user, params, body}) =>
      moveBooking(ctx, user, params.id, body.startsAt),
  }),
  route('PUT /bookings/:id/sharing', {
    summary: 'Choose what this booking’s designer may read',
    access: 'customer',
    body: z.object({
      profileShared: z.boolean(),
      recordsShared: z.boolean().default(false),
    }),
    handle: (ctx, {user, params, body}) =>
      setSharing(ctx, user, params.id, body),
  }),
];
