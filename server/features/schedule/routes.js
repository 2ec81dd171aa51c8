import {commaSeparated} from '../../http/inputs.js';
import {route} from '../../http/route.js';
import {listFreeTimes} from './free-times.js';
import {readHours, removeBlock} from './hours.js';
import {dayRange, serviceIds} from './inputs.js';

export const routes = [
  route('GET /designers/:id/free-times', {
    summary: 'The times at which these services can start, by day',
    access: 'anyone',
    query: dayRange({serviceIds: commaSeparated(serviceIds)}),
    handle: (ctx, {params, query}) => listFreeTimes(ctx, params.id, query),
  }),
  route('GET /schedule/hours', {
    summary: 'My weekly hours and coming days off',
    access: 'designer',
    handle: (ctx, {user}) => readHours(ctx, user),
  }),
  route('DELETE /schedule/blocks/:id', {
    summary: 'Open blocked time or a day off again',
    access: 'designer',
    status: 204,
    handle: (ctx, {user, params}) => removeBlock(ctx, user, params.id),
  }),
];
