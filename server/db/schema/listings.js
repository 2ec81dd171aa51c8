import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import {belongsTo, keywordSet, pointInSpace} from '../columns.js';
import {designerProfiles} from './designers.js';

export const PRICE_KINDS = ['any', ...SERVICE_TYPES];

// One row for each designer who can be found, holding all that search needs.
export const listings = pgTable(
  'listings',
  {
    id: belongsTo(() => designerProfiles.userId).primaryKey(),
    // Lowest first: best rating, then most reviews.
    rank: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    ...Object.fromEntries(PRICE_KINDS.map(kind => [`${kind}Price`, integer()])),
    regionCode: text().notNull(),
    point: pointInSpace().notNull(),
    keywords: keywordSet().notNull(),
    card: json().notNull(),
  },
  table => [
    ...['rank', ...PRICE_KINDS.map(kind => `${kind}Price`)].flatMap(order => [
      index().on(table[order], table.id),
      index().on(table.regionCode, table[order], table.id),
    ]),
    index().on(table.lat, table.lng),
    index().using('gist', table.point),
    index().using('gin', table.keywords).with({fastupdate: 'off'}),
  ],
);
