import {MOST_COUNTED} from '@gyeol/domain/search';
import {and, between, eq, gte, isNotNull, lte, sql} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {listings} from '../../db/schema/listings.js';

const distance = sql`(${listings.point} <-> ${given('point')}::cube)`;

function isInArea({area, sort}) {
  if (area === 'district') {
    return eq(listings.regionCode, given('firstDistrict'));
  }
  if (area === 'districts') {
    return between(
      listings.regionCode,
      given('firstDistrict'),
      given('lastDistrict'),
    );
  }
  if (area === 'nearby') {
    // Each order has the box that its own index can use.
    const isInBox =
      sort === 'distance'
        ? sql`${listings.point} <@ cube_enlarge(${given('point')}::cube, ${given('reach')}, 3)`
        : and(
            between(listings.lat, given('south'), given('north')),
            between(listings.lng, given('west'), given('east')),
          );
    return and(isInBox, lte(distance, given('reach')));
  }
}

const priceOf = shape => listings[`${shape.priceKind}Price`];

const matches = shape =>
  and(
    ...[
      isInArea(shape),
      isNotNull(priceOf(shape)),
      shape.hasMin && gte(priceOf(shape), given('priceMin')),
      shape.hasMax && lte(priceOf(shape), given('priceMax')),
      shape.hasWords &&
        sql`${listings.keywords} @@ ${given('allWords')}::tsquery`,
    ].filter(Boolean),
  );

function inOrder(shape) {
  const key = {rating: listings.rank, price: priceOf(shape), distance}[
    shape.sort
  ];
  const isBeyondCursor = shape.hasCursor
    ? sql`and (${key}, id) > (${given('afterKey')}, ${given('afterId')})`
    : sql.empty();
  const rows = sql`select id, ${key} as key from listings where ${matches(shape)} ${isBeyondCursor}`;
  // The distance index cannot break ties by id, so all that tie are fetched.
  return shape.sort === 'distance'
    ? sql`${rows} order by key fetch first (${given('size')}) rows with ties`
    : sql`${rows} order by key, id limit ${given('size')}`;
}

// How many designers a filter keeps varies a thousandfold, so no one plan fits.
const read = prepared(
  (db, shape) =>
    db
      .select({
        keys: sql`coalesce(json_agg(json_build_array(key, id) order by key, id), '[]')`,
        count: shape.isCounted
          ? sql`case when count(*) < ${given('size')} then count(*)::int else (
              select count(*)::int
              from (select from listings where ${matches(shape)} limit ${MOST_COUNTED + 1}) as counted) end`
          : sql`null`,
      })
      .from(sql`(${inOrder(shape)}) as shortlist`),
  {replan: true},
);

// Gives up to `size` [sort key, id] pairs after the cursor and, if asked, a capped count.
export async function shortlist(
  db,
  {shape, values},
  {cursor, size, isCounted},
) {
  const [afterKey, afterId] = cursor ?? [];
  const [{keys, count}] = await read(
    db,
    {...values, afterKey, afterId, size},
    {...shape, isCounted, hasCursor: Boolean(cursor)},
  );
  return {keys: keys.slice(0, size), count};
}
