import {isNull} from 'drizzle-orm';
import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {id, instant, mentions} from '../columns.js';
import {users} from './accounts.js';

// One row is one use of a picture. Copies share their files through fileKey.
export const media = pgTable(
  'media',
  {
    id: id(),
    ownerId: mentions(() => users.id),
    fileKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    purpose: text(),
    subjectId: uuid(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.ownerId),
    index().on(table.subjectId),
    index().on(table.fileKey),
    index('media_unattached').on(table.createdAt).where(isNull(table.purpose)),
  ],
);
