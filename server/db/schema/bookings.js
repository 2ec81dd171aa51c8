import {BOOKING_STATUSES, LIVE_STATUSES} from '@gyeol/domain/booking';
import {isNotNull, sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  id,
  instant,
  mentions,
  oneOf,
  optionalText,
} from '../columns.js';
import {users} from './accounts.js';
import {designerProfiles} from './designers.js';

// Spelt out in each query, so that PostgreSQL can use the partial indexes.
export const isLiveBooking = sql`status in ${LIVE_STATUSES}`.inlineParams();
export const isPendingBooking = sql`status = 'pending'`;

// A migration adds what Drizzle cannot declare: no two live bookings of one
// designer, or of one customer, may overlap.
export const bookings = pgTable(
  'bookings',
  {
    id: id(),
    customerId: belongsTo(() => users.id),
    designerId: mentions(() => designerProfiles.userId),
    serviceId: uuid().notNull(),
    slotId: uuid(),
    // As agreed: [{id, type, name, price, durationMin}].
    services: jsonb().notNull(),
    total: integer().notNull(),
    salonName: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    status: text().notNull(),
    // Who did what, and when: [{action, by, at, reason, startsAt}].
    steps: jsonb().notNull(),
    respondBy: instant().notNull(),
    remindAt: instant(),
    chaseAt: instant(),
    note: optionalText(),
    profileShared: boolean().notNull().default(false),
    recordsShared: boolean().notNull().default(false),
    portfolioItemId: uuid(),
    lookTitle: text(),
    suggestionId: uuid(),
    idempotencyKey: text(),
    requestHash: text(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.customerId, table.startsAt, table.id),
    index().on(table.designerId, table.startsAt, table.id),
    index('bookings_diary')
      .on(table.designerId, table.endsAt, table.startsAt)
      .where(isLiveBooking),
    index('bookings_to_answer')
      .on(table.designerId, table.respondBy, table.id)
      .where(isPendingBooking),
    index('bookings_awaited').on(table.customerId).where(isPendingBooking),
    index('bookings_to_lapse').on(table.respondBy).where(isPendingBooking),
    index('bookings_to_remind')
      .on(table.remindAt)
      .where(isNotNull(table.remindAt)),
    index('bookings_to_chase')
      .on(table.chaseAt)
      .where(isNotNull(table.chaseAt)),
    index('bookings_visits')
      .on(table.customerId, table.designerId, table.startsAt)
      .where(sql`status = 'completed'`),
    uniqueIndex('bookings_one_a_suggestion')
      .on(table.suggestionId)
      .where(isNotNull(table.suggestionId)),
    uniqueIndex('bookings_one_a_key')
      .on(table.customerId, table.idempotencyKey)
      .where(isNotNull(table.idempotencyKey)),
    oneOf('bookings_status', table.status, BOOKING_STATUSES),
  ],
);
