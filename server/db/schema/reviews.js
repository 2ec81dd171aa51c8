import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  hairTraits,
  id,
  instant,
  listOf,
  mentions,
  moderation,
  optionalText,
} from '../columns.js';
import {users} from './accounts.js';
import {bookings} from './bookings.js';
import {designerProfiles} from './designers.js';

export const reviews = pgTable(
  'reviews',
  {
    id: id(),
    bookingId: mentions(() => bookings.id).unique('reviews_one_a_booking'),
    designerId: belongsTo(() => designerProfiles.userId),
    customerId: mentions(() => users.id),
    rating: integer().notNull(),
    text: optionalText(),
    photoIds: listOf(uuid()),
    keywords: listOf(text()),
    serviceNames: text().notNull(),
    serviceTypes: listOf(text()),
    visitNumber: integer().notNull(),
    ...hairTraits(),
    moderation: moderation(),
    reply: optionalText(),
    replyModeration: moderation(),
    repliedAt: instant(),
    editedAt: instant(),
    // A deleted review keeps its emptied row, which uses up the booking's one review.
    deletedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.designerId, table.createdAt, table.id),
    index('reviews_highest').on(
      table.designerId,
      table.rating,
      table.createdAt,
      table.id,
    ),
    index('reviews_lowest').on(
      table.designerId,
      sql`(-rating)`,
      table.createdAt,
      table.id,
    ),
    index().on(table.customerId),
    check('reviews_rating', sql`${table.rating} between 1 and 5`),
  ],
);

// Rewritten from the rows above in every transaction that changes them.
export const reviewSummaries = pgTable('review_summaries', {
  designerId: belongsTo(() => designerProfiles.userId).primaryKey(),
  summary: json().notNull(),
});
