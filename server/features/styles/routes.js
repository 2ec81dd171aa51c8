import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {MOST_STYLE_TAGS} from '@gyeol/domain/portfolio';
import {KEYWORD} from '@gyeol/domain/search';
import {STYLE_TAGS} from '@gyeol/domain/style-terms';
import {HAIR_TAGS, MOST_STYLE_PHOTOS, STYLE_FIELDS} from '@gyeol/domain/styles';
import {z} from 'zod';
import {field, fields, flag, id, setOf} from '../../http/inputs.js';
import {pageFields, pageQuery} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {listStyles, readStyle, recommendStyles} from './browse-styles.js';
import {readCatalogue} from './catalogue.js';
import {
  addStyle,
  editStyle,
  listAllStyles,
  readAnyStyle,
  retireStyle,
  setStyleVideo,
} from './edit-styles.js';
import {listPopularTerms, noteSearch, noteView} from './trends.js';
import {serveVideo} from './videos.js';

const rankedPage = z.object(pageFields([z.int().min(0)], 12));

const draft = z.object({
  ...fields(STYLE_FIELDS),
  tags: setOf(z.enum(HAIR_TAGS), {max: HAIR_TAGS.length}).default([]),
  styleTags: setOf(z.enum(STYLE_TAGS), {max: MOST_STYLE_TAGS}).default([]),
  photoIds: setOf(id, {min: 1, max: MOST_STYLE_PHOTOS}),
});

export const routes = [
  route('GET /styles', {
    summary: 'Styles, most trending first',
    access: 'anyone',
    query: rankedPage.extend({
      category: z.enum(SERVICE_TYPES).optional(),
      withVideo: flag.optional(),
    }),
    handle: (ctx, {query}) => listStyles(ctx, query),
  }),
  route('GET /styles/recommended', {
    summary: 'Styles scored for my hair, each with why',
    access: 'customer',
    query: rankedPage,
    handle: (ctx, {user, query}) => recommendStyles(ctx, user, query),
  }),
  route('GET /styles/video-categories', {
    summary: 'The categories that have videos, each with a cover',
    access: 'anyone',
    handle: async ctx => ({
      items: (await readCatalogue(ctx)).videoCategories,
      nextCursor: null,
    }),
  }),
  route('GET /styles/:id', {
    summary: 'A style',
    access: 'anyone',
    handle: (ctx, {params}) => readStyle(ctx, params.id),
  }),
  route('POST /styles/:id/views', {
    summary: 'Count my view towards the trend',
    access: 'customer',
    status: 204,
    handle: (ctx, {user, params}) => noteView(ctx, user, params.id),
  }),
  route('GET /videos/:id', {
    summary: 'A style’s video; answers range requests',
    access: 'anyone',
    answersItself: true,
    handle: serveVideo,
  }),
  route('GET /search/popular', {
    summary: 'Popular search terms, or style names until there are some',
    access: 'anyone',
    handle: listPopularTerms,
  }),
  route('POST /search/terms', {
    summary: 'Count my search towards the popular terms',
    access: 'customer',
    body: z.object({q: field(KEYWORD)}),
    status: 204,
    handle: (ctx, {user, body}) => noteSearch(ctx, user, body.q),
  }),
  route('GET /moderation/styles', {
    summary: 'All styles, retired ones included',
    access: 'moderator',
    query: pageQuery,
    handle: (ctx, {query}) => listAllStyles(ctx, query),
  }),
  route('GET /moderation/styles/:id', {
    summary: 'A style, also if retired',
    access: 'moderator',
    handle: (ctx, {params}) => readAnyStyle(ctx, params.id),
  }),
  route('POST /styles', {
    summary: 'Add a style',
    access: 'moderator',
    body: draft,
    status: 201,
    handle: (ctx, {user, body}) => addStyle(ctx, user, body),
  }),
  route('PUT /styles/:id', {
    summary: 'Edit a style',
    access: 'moderator',
    body: draft,
    handle: (ctx, {user, params, body}) =>
      editStyle(ctx, user, params.id, body),
  }),
  route('PUT /styles/:id/video', {
    summary: 'Give a style an MP4 of up to 50 MB',
    access: 'moderator',
    limit: 'uploads',
    takesFile: true,
    handle: setStyleVideo,
  }),
  route('PUT /styles/:id/retired', {
    summary: 'Retire a style, or bring it back',
    access: 'moderator',
    body: z.object({isRetired: z.boolean()}),
    handle: (ctx, {user, params, body}) =>
      retireStyle(ctx, user, params.id, body.isRetired),
  }),
];
