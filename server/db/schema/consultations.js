import {MOST_ANSWERS} from '@gyeol/domain/consultations';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  id,
  instant,
  listOf,
  mentions,
  moderation,
} from '../columns.js';
import {users} from './accounts.js';
import {designerProfiles, services} from './designers.js';
import {media} from './media.js';

export const isInOpenList =
  sql`is_open_to_all and status <> 'closed' and answer_count < ${MOST_ANSWERS}`.inlineParams();
export const isInAdviceList = sql`is_public and answer_count > 0`;

export const consultations = pgTable(
  'consultations',
  {
    id: id(),
    customerId: belongsTo(() => users.id),
    designerId: mentions(() => designerProfiles.userId),
    // Kept apart from designerId, or a target's leaving would open the question to all.
    isOpenToAll: boolean().notNull(),
    isByAdult: boolean().notNull(),
    isPublic: boolean().notNull().default(false),
    regionCode: text().notNull(),
    question: text().notNull(),
    ownPhotoIds: listOf(uuid()),
    referencePhotoId: uuid(),
    status: text().notNull().default('open'),
    answerCount: integer().notNull().default(0),
    moderation: moderation(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.customerId),
    index().on(table.designerId),
    index('consultations_open')
      .on(table.createdAt, table.id)
      .where(isInOpenList),
    index('consultations_open_nearby')
      .on(table.regionCode, table.createdAt, table.id)
      .where(isInOpenList),
    index('consultations_advice')
      .on(table.createdAt, table.id)
      .where(isInAdviceList),
  ],
);

// A reference that is a copy of a work's photo, and must not outlive it.
export const borrowedReferences = pgTable(
  'borrowed_references',
  {
    photoId: belongsTo(() => media.id).primaryKey(),
    sourceId: mentions(() => media.id),
  },
  table => [index().on(table.sourceId)],
);

// The customer and each answering designer, with the thread's place in their inbox.
export const threadMembers = pgTable(
  'thread_members',
  {
    consultationId: belongsTo(() => consultations.id),
    userId: belongsTo(() => users.id),
    isUnread: boolean().notNull(),
    activeAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.consultationId, table.userId]}),
    index('thread_members_inbox').on(
      table.userId,
      table.activeAt,
      table.consultationId,
    ),
  ],
);

export const answers = pgTable(
  'answers',
  {
    id: id(),
    consultationId: belongsTo(() => consultations.id),
    designerId: belongsTo(() => designerProfiles.userId),
    text: text().notNull(),
    previewPhotoId: uuid(),
    previewStatus: text().notNull().default('none'),
    previewTries: integer().notNull().default(0),
    previewStartedAt: instant(),
    moderation: moderation(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('answers_one_a_designer').on(table.consultationId, table.designerId),
    index().on(table.designerId),
    index('answers_generating')
      .on(table.previewStartedAt)
      .where(sql`preview_status = 'generating'`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: id(),
    answerId: belongsTo(() => answers.id),
    senderId: belongsTo(() => users.id),
    text: text().notNull(),
    moderation: moderation(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.answerId, table.createdAt),
    index().on(table.senderId),
  ],
);

export const bookingSuggestions = pgTable(
  'booking_suggestions',
  {
    id: id(),
    answerId: belongsTo(() => answers.id),
    serviceId: belongsTo(() => services.id),
    price: integer().notNull(),
    slotIds: listOf(uuid()),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.answerId), index().on(table.serviceId)],
);
