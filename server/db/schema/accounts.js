import {GENDERS, ROLES} from '@gyeol/domain/accounts';
import {isNotNull, sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  varchar,
} from 'drizzle-orm/pg-core';
import {belongsTo, id, instant, listOf, oneOf} from '../columns.js';

export const users = pgTable(
  'users',
  {
    id: id(),
    email: text().notNull().unique(),
    role: text().notNull(),
    displayName: text().notNull(),
    legalName: text().notNull(),
    birthDate: date().notNull(),
    verificationId: text().notNull().unique('users_verification_id_unique'),
    verifiedAt: instant().notNull(),
    gender: text().notNull().default('unspecified'),
    regionCode: text().notNull(),
    language: text().notNull(),
    mutedTopics: listOf(text()),
    wantsEmail: boolean().notNull().default(true),
    adTrackingOptOut: boolean().notNull().default(false),
    termsAcceptedAt: instant().notNull(),
    suspendedAt: instant(),
    suspensionReason: text(),
    deletionRequestedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index('users_leaving')
      .on(table.deletionRequestedAt)
      .where(isNotNull(table.deletionRequestedAt)),
    index('users_suspended')
      .on(table.suspendedAt, table.id)
      .where(isNotNull(table.suspendedAt)),
    index('users_moderators')
      .on(table.id)
      .where(sql`role = 'admin'`),
    oneOf('users_role', table.role, ROLES),
    oneOf('users_gender', table.gender, GENDERS),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: belongsTo(() => users.id),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId), index().on(table.expiresAt)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  sentAt: instant().notNull(),
});

export const signUpTickets = pgTable('sign_up_tickets', {
  ticketHash: text().primaryKey(),
  email: text().notNull().unique(),
  identityChecks: jsonb(),
  identity: jsonb(),
  expiresAt: instant().notNull(),
});

export const signUpDenials = pgTable('sign_up_denials', {
  id: id(),
  reason: text().notNull(),
  createdAt: instant().notNull(),
});

// The shape that rate-limiter-flexible reads and writes.
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
