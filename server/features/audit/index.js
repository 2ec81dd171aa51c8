import {pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {listActions} from './log.js';

export const audit = {
  routes: [
    route('GET /moderation/log', {
      summary: 'What moderators did, with who and why',
      access: 'moderator',
      query: pageQuery,
      handle: (ctx, {query}) => listActions(ctx, query),
    }),
  ],
};
