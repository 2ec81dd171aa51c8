import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {belongsTo, listOf, pointInSpace} from '../columns.js';
import {keywordText, piecesOfKeywords} from '../keyword-text.js';
import {designerProfiles} from './designers.js';

export const PRICE_KINDS = ['any', ...SERVICE_TYPES];

const PRICES = PRICE_KINDS.map(kind => `${kind}Price`);
const FILTERS = ['regionCode', 'lat', 'lng', 'rank', ...PRICES, 'point'];

// Every filter follows the sort order, so a search passes over those who do not
// match without reading their rows.
function searchIndex(table, ...order) {
  const names = [...new Set([...order, 'id', ...FILTERS])];
  return index(`listings_by_${toSnakeCase(order[0])}`).on(
    ...names.map(name => table[name]),
  );
}

// The codes of a designer's district and of its province.
export const regionsOfListing = sql`(array[region_code, left(region_code, 2)])`;

// One row for each designer who can be found, holding what search filters and
// sorts on. It is kept narrow, so that the whole table stays in memory.
export const listings = pgTable(
  'listings',
  {
    id: belongsTo(() => designerProfiles.userId).primaryKey(),
    // Lowest first: best rating, then most reviews.
    rank: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    ...Object.fromEntries(PRICES.map(name => [name, integer()])),
    regionCode: text().notNull(),
    point: pointInSpace().notNull(),
    keywords: keywordText().notNull(),
  },
  table => [
    ...['rank', ...PRICES].map(order => searchIndex(table, order)),
    searchIndex(table, 'regionCode', 'rank'),
    searchIndex(table, 'lat', 'lng'),
    index('listings_by_distance').using('gist', table.point, table.regionCode),
    index('listings_by_keyword')
      .using('gin', piecesOfKeywords, regionsOfListing)
      .with({fastupdate: 'off'}),
  ],
);

// What a result shows. The lists run side by side, one place for each shown
// work in the designer's order, since the works' own rows lie all over the disk.
export const listingCards = pgTable('listing_cards', {
  id: belongsTo(() => listings.id).primaryKey(),
  card: json().notNull(),
  workIds: listOf(uuid()),
  workTitles: listOf(text()),
  workPhotoIds: listOf(uuid()),
  workTypes: listOf(text()),
  workKeywords: listOf(text()),
});
