import {TICKET_FIELDS, TICKET_REPLY} from '@gyeol/domain/support';
import {z} from 'zod';
import {field, fields} from '../../http/inputs.js';
import {pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {
  listOwnTickets,
  listTickets,
  openTicket,
  replyToTicket,
} from './tickets.js';

export const routes = [
  route('GET /tickets', {
    summary: 'My messages to Gyeol, with their replies',
    access: 'anyAccount',
    query: pageQuery,
    handle: (ctx, {user, query}) => listOwnTickets(ctx, user, query),
  }),
  route('POST /tickets', {
    summary: 'Contact Gyeol',
    access: 'anyAccount',
    limit: 'posts',
    body: z.object(fields(TICKET_FIELDS)),
    status: 201,
    handle: (ctx, {user, body}) => openTicket(ctx, user, body),
  }),
  route('GET /moderation/tickets', {
    summary: 'Open tickets, oldest first, or replied ones, newest first',
    access: 'moderator',
    query: pageQuery.extend({
      status: z.enum(['open', 'replied']).default('open'),
    }),
    handle: (ctx, {query}) => listTickets(ctx, query),
  }),
  route('POST /moderation/tickets/:id/reply', {
    summary: 'Reply to a ticket',
    access: 'moderator',
    body: z.object({reply: field(TICKET_REPLY)}),
    handle: (ctx, {user, params, body}) =>
      replyToTicket(ctx, user, params.id, body.reply),
  }),
];
