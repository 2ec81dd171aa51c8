import {date, index, integer, pgTable, text, unique} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  hairTraits,
  id,
  instant,
  mentions,
  optionalText,
} from '../columns.js';
import {users} from './accounts.js';
import {bookings} from './bookings.js';
import {hairRecords} from './hair-records.js';

export const hairProfiles = pgTable('hair_profiles', {
  userId: belongsTo(() => users.id).primaryKey(),
  ...hairTraits(),
  scalp: text(),
  updatedAt: instant().notNull(),
});

export const treatments = pgTable(
  'treatments',
  {
    id: id(),
    userId: belongsTo(() => users.id),
    type: text().notNull(),
    date: date().notNull(),
    place: text().notNull(),
    note: optionalText(),
    recordId: mentions(() => hairRecords.id),
  },
  table => [index().on(table.userId, table.date), index().on(table.recordId)],
);

export const allergyNotes = pgTable('allergy_notes', {
  userId: belongsTo(() => users.id).primaryKey(),
  keyId: text().notNull(),
  // Encrypted: see features/hair-profiles/allergy-cipher.js.
  text: text().notNull(),
  consentedAt: instant().notNull(),
  updatedAt: instant().notNull(),
});

export const profileViews = pgTable(
  'profile_views',
  {
    id: id(),
    bookingId: belongsTo(() => bookings.id),
    // Two requests that race work out the same number, so only one is kept.
    number: integer().notNull(),
    viewedAt: instant().notNull(),
  },
  table => [unique('profile_views_once').on(table.bookingId, table.number)],
);
