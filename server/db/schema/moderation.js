import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {id, instant, mentions, optionalText} from '../columns.js';
import {users} from './accounts.js';

export const isOpenReport = sql`status = 'open'`;

export const reports = pgTable(
  'reports',
  {
    id: id(),
    reporterId: mentions(() => users.id),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    authorId: mentions(() => users.id),
    // The words as they were when reported, and a hash of all that was shown.
    quote: text().notNull(),
    fingerprint: text().notNull(),
    reason: text().notNull(),
    note: optionalText(),
    status: text().notNull().default('open'),
    isChased: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
  },
  table => [
    uniqueIndex('reports_one_a_person')
      .on(table.targetId, table.targetType, table.reporterId)
      .where(isOpenReport),
    index('reports_queue').on(table.createdAt, table.id).where(isOpenReport),
    index().on(table.reporterId),
    index().on(table.authorId),
  ],
);

export const moderationLog = pgTable(
  'moderation_log',
  {
    id: id(),
    moderatorId: mentions(() => users.id),
    action: text().notNull(),
    // Whom it concerned. The entry goes when that account is deleted.
    userId: uuid().references(() => users.id, {onDelete: 'cascade'}),
    targetType: text(),
    targetId: uuid(),
    reason: optionalText(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.createdAt, table.id), index().on(table.userId)],
);
