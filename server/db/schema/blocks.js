import {index, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {belongsTo, instant} from '../columns.js';
import {users} from './accounts.js';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: belongsTo(() => users.id),
    blockedId: belongsTo(() => users.id),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    index().on(table.blockedId),
  ],
);
