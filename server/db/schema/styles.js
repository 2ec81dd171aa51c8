import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {belongsTo, id, instant, listOf} from '../columns.js';
import {users} from './accounts.js';

export const styles = pgTable(
  'styles',
  {
    id: id(),
    // Set for the starter catalogue, so that loading it twice adds nothing.
    starterName: text().unique('styles_starter_name_unique'),
    title: text().notNull(),
    titleKo: text().notNull(),
    description: text().notNull(),
    descriptionKo: text().notNull(),
    category: text().notNull(),
    genderFit: text().notNull(),
    tags: listOf(text()),
    styleTags: listOf(text()),
    photoIds: listOf(uuid()),
    videoId: uuid().unique('styles_video_id_unique'),
    trendScore: doublePrecision().notNull().default(0),
    retiredAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.createdAt, table.id)],
);

// One row. Each process keeps the styles in memory until this version moves.
export const catalogueState = pgTable('catalogue_state', {
  id: integer().primaryKey().default(1),
  version: integer().notNull().default(1),
  popularTerms: jsonb().notNull().default([]),
});

export const styleInterest = pgTable(
  'style_interest',
  {
    userId: belongsTo(() => users.id),
    styleId: belongsTo(() => styles.id),
    viewedAt: instant(),
    savedAt: instant(),
  },
  table => [primaryKey({columns: [table.userId, table.styleId]})],
);

export const searchedTerms = pgTable(
  'searched_terms',
  {
    userId: belongsTo(() => users.id),
    meaning: text().notNull(),
    typed: text().notNull(),
    searchedAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.meaning]})],
);
