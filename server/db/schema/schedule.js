import {boolean, index, json, pgTable, text, unique} from 'drizzle-orm/pg-core';
import {belongsTo, id, instant, optionalText} from '../columns.js';
import {designerProfiles} from './designers.js';

// domain/schedule.js describes a week.
export const weeklyHours = pgTable('weekly_hours', {
  designerId: belongsTo(() => designerProfiles.userId).primaryKey(),
  week: json().notNull(),
});

const stretchOfDiary = () => ({
  id: id(),
  designerId: belongsTo(() => designerProfiles.userId),
  startsAt: instant().notNull(),
  endsAt: instant().notNull(),
});

export const blockedTimes = pgTable(
  'blocked_times',
  {...stretchOfDiary(), kind: text().notNull(), note: optionalText()},
  table => [
    index('blocked_times_diary').on(
      table.designerId,
      table.endsAt,
      table.startsAt,
    ),
  ],
);

// Made when first needed: ready-made rows for every designer take gigabytes.
export const availabilitySlots = pgTable(
  'availability_slots',
  {...stretchOfDiary(), isBooked: boolean().notNull().default(false)},
  table => [
    unique('availability_slots_start').on(table.designerId, table.startsAt),
  ],
);
