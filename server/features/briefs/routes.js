import {day} from '../../http/inputs.js';
import {route} from '../../http/route.js';
import {listCautions, readBrief} from './brief.js';
import {listViews} from './views.js';

export const routes = [
  route('GET /bookings/:id/hair-profile', {
    summary: 'What the customer shares for this confirmed booking',
    access: 'designer',
    handle: (ctx, {user, params}) => readBrief(ctx, user, params.id),
  }),
  route('GET /schedule/days/:date/cautions', {
    summary: 'Which of the day’s visits have an allergy note or recent bleach',
    access: 'designer',
    params: {date: day},
    handle: (ctx, {user, params}) => listCautions(ctx, user, params.date),
  }),
  route('GET /bookings/:id/profile-views', {
    summary: 'Who looked at my hair profile for this booking, and when',
    access: 'customer',
    handle: (ctx, {user, params}) => listViews(ctx, user, params.id),
  }),
];
