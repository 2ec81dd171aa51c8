import {regionOf} from '@gyeol/domain/regions';
import {MOST_COUNTED} from '@gyeol/domain/search';
import {encodeCursor} from '../../http/paging.js';
import {readCards} from './cards.js';
import {readCriteria} from './criteria.js';
import {scanForDay} from './free-on-day.js';
import {shortlist} from './shortlist.js';

export const RESULTS_A_PAGE = 10;

async function findMatches(ctx, criteria, {cursor, limit}) {
  if (criteria.matchesNothing) {
    return {keys: [], total: 0, totalCapped: false};
  }
  if (criteria.date) {
    const {free, resumeAt} = await scanForDay(ctx, criteria, {cursor, limit});
    const isCapped = Boolean(resumeAt) || free.length > MOST_COUNTED;
    return {
      keys: free.map(({key}) => key),
      freeTimes: new Map(free.map(({key: [, id], time}) => [id, time])),
      resumeAt,
      total: Math.min(free.length, MOST_COUNTED),
      totalCapped: isCapped,
    };
  }
  const {keys, count} = await shortlist(ctx.db, criteria, {
    cursor,
    size: limit + 1,
    countTo: cursor ? 0 : MOST_COUNTED + 1,
  });
  return {
    keys,
    total: Math.min(count, MOST_COUNTED),
    totalCapped: count > MOST_COUNTED,
  };
}

export async function searchDesigners(ctx, {cursor, limit, ...filters}) {
  const criteria = readCriteria(filters);
  const {keys, freeTimes, resumeAt, total, totalCapped} = await findMatches(
    ctx,
    criteria,
    {cursor, limit},
  );
  const page = keys.slice(0, limit);
  const next = keys.length > limit ? page.at(-1) : resumeAt;
  return {
    items: await readCards(
      ctx,
      page.map(([, id]) => id),
      criteria,
      freeTimes,
    ),
    nextCursor: next ? encodeCursor(next) : null,
    ...(!cursor && {total, totalCapped}),
  };
}

export async function countDesigners(ctx, filters) {
  const criteria = readCriteria({...filters, sort: 'rating'});
  const {total, totalCapped} = await findMatches(ctx, criteria, {
    limit: RESULTS_A_PAGE,
  });
  return {total, totalCapped};
}

const ANYWHERE = {regionCode: undefined, lat: undefined, lng: undefined};

function waysToLoosen({q, regionCode, lat, type, priceMin, priceMax, date}) {
  const {provinceCode} = regionOf(regionCode) ?? {};
  return [
    date && ['date', {date: undefined}],
    (priceMin !== null || priceMax !== null) && [
      'price',
      {priceMin: null, priceMax: null},
    ],
    type && ['type', {type: undefined}],
    regionCode !== provinceCode && ['province', {regionCode: provinceCode}],
    (regionCode || lat !== undefined) && ['area', ANYWHERE],
    q && ['q', {q: ''}],
  ].filter(Boolean);
}

// For a search that found nobody: which one change would find somebody.
export async function suggestLoosening(ctx, filters) {
  const counts = await Promise.all(
    waysToLoosen(filters).map(async ([filter, change]) => ({
      filter,
      ...(await countDesigners(ctx, {...filters, ...change})),
    })),
  );
  return {items: counts.filter(({total}) => total > 0), nextCursor: null};
}
