import {HAIR_TRAITS} from '@gyeol/domain/hair';
import {sql} from 'drizzle-orm';
import {check, customType, text, timestamp, uuid} from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

// JavaScript keeps milliseconds; with more precision, cursors would skip rows.
// There is no default: every instant comes from the clock that was handed in.
export const instant = () => timestamp({withTimezone: true, precision: 3});

// The row goes when what it belongs to goes.
export const belongsTo = column =>
  uuid().notNull().references(column, {onDelete: 'cascade'});

// The row outlives what it mentions.
export const mentions = column =>
  uuid().references(column, {onDelete: 'set null'});

export const optionalText = () => text().notNull().default('');

export const listOf = column => column.array().notNull().default([]);

// visible, hidden (by reports, pending review), removed (by a moderator) or
// withheld (a work that shows a customer who is leaving).
export const moderation = () => text().notNull().default('visible');

export const hairTraits = () =>
  Object.fromEntries(Object.keys(HAIR_TRAITS).map(trait => [trait, text()]));

export const oneOf = (name, column, values) =>
  check(name, sql`${column} in ${values}`.inlineParams());

export const pointInSpace = customType({
  dataType: () => 'cube',
  toDriver: point => `(${point})`,
});

// The named columns of a table, for a select.
export const pick = (table, names) =>
  Object.fromEntries(names.split(' ').map(name => [name, table[name]]));
