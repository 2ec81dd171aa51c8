import {index, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {belongsTo, id, instant} from '../columns.js';
import {users} from './accounts.js';

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: id(),
    userId: belongsTo(() => users.id),
    subject: text().notNull(),
    message: text().notNull(),
    reply: text(),
    status: text().notNull().default('open'),
    createdAt: instant().notNull(),
    repliedAt: instant(),
  },
  table => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
  ],
);

// No account and no time is kept, so a row cannot be matched to a person.
export const adAttributions = pgTable(
  'ad_attributions',
  {campaign: text().notNull(), deviceHash: text().notNull()},
  table => [primaryKey({columns: [table.campaign, table.deviceHash]})],
);
