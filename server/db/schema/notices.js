import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {belongsTo, id, instant} from '../columns.js';
import {sessions, users} from './accounts.js';

// A notice names people only through actorId, so it leaves when they do.
export const notices = pgTable(
  'notices',
  {
    id: id(),
    userId: belongsTo(() => users.id),
    actorId: uuid().references(() => users.id, {onDelete: 'cascade'}),
    kind: text().notNull(),
    subjectId: uuid(),
    details: jsonb().notNull().default({}),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.actorId),
  ],
);

export const pushTargets = pgTable('push_targets', {
  token: belongsTo(() => sessions.id).primaryKey(),
});
