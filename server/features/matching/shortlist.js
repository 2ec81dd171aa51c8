import {and, between, eq, gte, isNotNull, lte, sql} from 'drizzle-orm';
import {piecesOfKeywords} from '../../db/keyword-text.js';
import {given, prepared} from '../../db/prepared.js';
import {listings, regionsOfListing} from '../../db/schema/listings.js';
import {areWordsRare, hasEachWord} from './words.js';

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
      ...hasEachWord(shape),
    ].filter(Boolean),
  );

// "offset 0" keeps other filters out, so that only the keyword index can serve it.
function narrowedByWords({area}) {
  const isIndexed = and(
    sql`${piecesOfKeywords} @> ${given('pieces')}::text[]`,
    area && area !== 'nearby'
      ? sql`${regionsOfListing} @> array[${given('districtOrProvince')}::text]`
      : undefined,
  );
  return sql`(select * from listings where ${isIndexed} offset 0) as listings`;
}

function inOrder(shape) {
  const key = {rating: listings.rank, price: priceOf(shape), distance}[
    shape.sort
  ];
  const isBeyondCursor = shape.hasCursor
    ? sql`and (${key}, id) > (${given('afterKey')}, ${given('afterId')})`
    : sql.empty();
  const rows = sql`select id, ${key} as key from ${shape.isRare ? narrowedByWords(shape) : listings}
    where ${matches(shape)} ${isBeyondCursor}`;
  // The distance index cannot break ties by id, so all that tie are fetched.
  return shape.sort === 'distance'
    ? sql`${rows} order by key fetch first (${given('most')}) rows with ties`
    : sql`${rows} order by key, id limit ${given('most')}`;
}

const firstOf = column =>
  sql`to_json((array_agg(${column}))[:${given('size')}])`;

// How many designers a filter keeps varies a thousandfold, so no one plan fits.
const read = prepared(
  (db, shape) =>
    db
      .select({
        keys: firstOf(sql`key`),
        ids: firstOf(sql`id`),
        count: sql`count(*)::int`,
      })
      .from(
        sql`(select * from (${inOrder(shape)}) as found order by key, id) as shortlist`,
      ),
  {replan: true},
);

// Gives up to `size` [sort key, id] pairs after the cursor, and counts on until
// it has reached `countTo`.
export async function shortlist(db, criteria, {cursor, size, countTo = 0}) {
  const [afterKey, afterId] = cursor ?? [];
  const isRare = await areWordsRare(db, criteria);
  const most = Math.max(size, countTo);
  const [{keys, ids, count}] = await read(
    db,
    {afterKey, afterId, size, most, ...criteria.values},
    {isRare, hasCursor: Boolean(cursor), ...criteria.shape},
  );
  return {keys: (keys ?? []).map((key, index) => [key, ids[index]]), count};
}
