import {LOOKBOOK_NOTE, SCRAP_TYPES} from '@gyeol/domain/saved';
import {z} from 'zod';
import {field, id} from '../../http/inputs.js';
import {pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {deleteFromLookbook, listLookbook, saveToLookbook} from './lookbook.js';
import {addScrap, listScraps, removeScrap} from './scraps.js';

const lookbookItem = z
  .object({
    styleId: id,
    portfolioItemId: id,
    photoId: id,
    note: field(LOOKBOOK_NOTE),
  })
  .partial()
  .refine(
    ({styleId, portfolioItemId, photoId}) =>
      [styleId, portfolioItemId, photoId].filter(Boolean).length <= 1,
    {path: ['styleId']},
  );

const scrapTarget = {targetType: z.enum(SCRAP_TYPES)};

export const routes = [
  route('GET /lookbook', {
    summary: 'My Wannabe Lookbook',
    access: 'customer',
    query: pageQuery,
    handle: (ctx, {user, query}) => listLookbook(ctx, user, query),
  }),
  route('PUT /lookbook/:id', {
    summary: 'Save a style, a work or my own picture, or change its note',
    access: 'customer',
    body: lookbookItem,
    handle: (ctx, {user, params, body}) =>
      saveToLookbook(ctx, user, params.id, body),
  }),
  route('DELETE /lookbook/:id', {
    summary: 'Delete a lookbook item',
    access: 'customer',
    status: 204,
    handle: (ctx, {user, params}) => deleteFromLookbook(ctx, user, params.id),
  }),
  route('GET /scraps', {
    summary: 'My Scrapbook: favourite designers, posts and videos',
    access: 'customer',
    query: pageQuery,
    handle: (ctx, {user, query}) => listScraps(ctx, user, query),
  }),
  route('PUT /scraps/:targetType/:targetId', {
    summary: 'Favourite a designer, or scrap a post or a video',
    access: 'customer',
    params: scrapTarget,
    handle: (ctx, {user, params}) => addScrap(ctx, user, params),
  }),
  route('DELETE /scraps/:targetType/:targetId', {
    summary: 'Take something out of my Scrapbook',
    access: 'customer',
    params: scrapTarget,
    status: 204,
    handle: (ctx, {user, params}) => removeScrap(ctx, user, params),
  }),
];
