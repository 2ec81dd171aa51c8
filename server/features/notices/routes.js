import {z} from 'zod';
import {instant} from '../../http/inputs.js';
import {pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {countUnread, listNotices, markRead} from './inbox.js';

export const routes = [
  route('GET /notices', {
    summary: 'My inbox, newest first',
    access: 'member',
    query: pageQuery,
    handle: (ctx, {user, query}) => listNotices(ctx, user, query),
  }),
  route('GET /notices/unread', {
    summary: 'How many of my notices are unread',
    access: 'member',
    handle: (ctx, {user}) => countUnread(ctx, user),
  }),
  route('POST /notices/read', {
    summary: 'Mark my notices read, up to an instant',
    access: 'member',
    body: z.object({upTo: instant}),
    status: 204,
    handle: (ctx, {user, body}) => markRead(ctx, user, body.upTo),
  }),
];
