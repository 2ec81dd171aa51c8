import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {REGION_CODE} from '@gyeol/domain/regions';
import {KEYWORD, MOST_COMPARED, PRICE_BOUND, SORTS} from '@gyeol/domain/search';
import {z} from 'zod';
import {
  commaSeparated,
  day,
  field,
  fields,
  id,
  latitude,
  longitude,
  numeric,
  setOf,
} from '../../http/inputs.js';
import {pageFields} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {readCards} from './cards.js';
import {readCriteria} from './criteria.js';
import {readProfile} from './read-profile.js';
import {
  RESULTS_A_PAGE,
  countDesigners,
  searchDesigners,
  suggestLoosening,
} from './search-designers.js';

const filtersWith = more =>
  z
    .object({
      ...fields({q: KEYWORD, priceMin: PRICE_BOUND, priceMax: PRICE_BOUND}),
      regionCode: field(REGION_CODE).optional(),
      lat: numeric(latitude).optional(),
      lng: numeric(longitude).optional(),
      type: z.enum(SERVICE_TYPES).optional(),
      date: day.optional(),
      ...more,
    })
    .refine(({lat, lng}) => (lat === undefined) === (lng === undefined), {
      path: ['lng'],
    })
    .refine(
      ({priceMin, priceMax}) => priceMax === null || priceMin <= priceMax,
      {
        path: ['priceMax'],
        params: {code: 'below_minimum'},
      },
    );

const search = filtersWith({
  sort: z.enum(SORTS).default('rating'),
  ...pageFields([z.number().min(-2e9).max(2e9), id], RESULTS_A_PAGE),
})
  .refine(
    ({sort, lat, regionCode}) =>
      sort !== 'distance' || lat !== undefined || regionCode,
    {
      path: ['sort'],
      params: {code: 'needs_area'},
    },
  )
  .refine(
    ({sort, cursor}) =>
      !cursor || sort === 'distance' || Number.isInteger(cursor[0]),
    {path: ['cursor']},
  );

export const routes = [
  route('GET /designers', {
    summary: 'Search designers; the first page has a capped total',
    access: 'anyone',
    query: search,
    handle: (ctx, {query}) => searchDesigners(ctx, query),
  }),
  route('GET /designers/:id', {
    summary: 'A designer’s profile and services',
    access: 'anyone',
    handle: (ctx, {req, params}) => readProfile(ctx, req, params.id),
  }),
  route('GET /search/count', {
    summary: 'How many designers these filters keep',
    access: 'anyone',
    query: filtersWith(),
    handle: (ctx, {query}) => countDesigners(ctx, query),
  }),
  route('GET /search/looser', {
    summary: 'Which one filter to loosen, and how many that would find',
    access: 'anyone',
    query: filtersWith(),
    handle: (ctx, {query}) => suggestLoosening(ctx, query),
  }),
  route('GET /search/compare', {
    summary: 'The cards of chosen designers, under the same filters',
    access: 'anyone',
    query: filtersWith({
      ids: commaSeparated(setOf(id, {min: 1, max: MOST_COMPARED})),
    }),
    handle: async (ctx, {query}) => ({
      items: await readCards(ctx, query.ids, readCriteria(query)),
      nextCursor: null,
    }),
  }),
];
