import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  id,
  instant,
  listOf,
  mentions,
  optionalText,
} from '../columns.js';
import {users} from './accounts.js';
import {bookings} from './bookings.js';
import {designerProfiles} from './designers.js';

export const hairRecords = pgTable(
  'hair_records',
  {
    id: id(),
    bookingId: belongsTo(() => bookings.id).unique(
      'hair_records_one_a_booking',
    ),
    customerId: belongsTo(() => users.id),
    designerId: mentions(() => designerProfiles.userId),
    salonName: text().notNull(),
    visitedAt: instant().notNull(),
    services: jsonb().notNull(),
    serviceTypes: listOf(text()),
    price: integer().notNull(),
    portfolioItemId: uuid(),
    lookTitle: text(),

    // The designer's part.
    formulas: jsonb().notNull().default({}),
    productsUsed: optionalText(),
    notes: optionalText(),
    beforePhotoId: uuid(),
    photoIds: listOf(uuid()),
    nextVisitWeeks: integer(),
    dueOn: date(),
    isDueHandled: boolean().notNull().default(false),
    detailedAt: instant(),
    editedAt: instant(),

    // The customer's part, which no designer reads.
    ownNote: optionalText(),
    ownPhotoIds: listOf(uuid()),
    outcome: text(),

    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.customerId, table.visitedAt, table.id),
    index().on(table.designerId),
    index('hair_records_due')
      .on(table.dueOn)
      .where(sql`due_on is not null and not is_due_handled`),
  ],
);

// A designer's request to show a record's photos, with the work exactly as she sees it.
export const publications = pgTable('publications', {
  id: id(),
  recordId: belongsTo(() => hairRecords.id).unique('publications_one_a_record'),
  work: jsonb().notNull(),
  // asked, agreed or refused.
  status: text().notNull(),
  createdAt: instant().notNull(),
});
