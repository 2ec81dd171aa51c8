import {index, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {belongsTo, id, instant, optionalText} from '../columns.js';
import {users} from './accounts.js';

// Neither table has a foreign key to what was saved: an item whose subject has
// gone stays, and shows as unavailable.
export const lookbookItems = pgTable(
  'lookbook_items',
  {
    id: id(),
    userId: belongsTo(() => users.id),
    styleId: uuid(),
    portfolioItemId: uuid(),
    photoId: uuid(),
    note: optionalText(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.userId, table.createdAt, table.id),
    unique('lookbook_items_one_a_style').on(table.userId, table.styleId),
    unique('lookbook_items_one_a_work').on(table.userId, table.portfolioItemId),
  ],
);

// A favourite is a scrap whose target is a designer.
export const scrapItems = pgTable(
  'scrap_items',
  {
    id: id(),
    userId: belongsTo(() => users.id),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.userId, table.createdAt, table.id),
    unique('scrap_items_once').on(table.targetId, table.userId),
  ],
);
