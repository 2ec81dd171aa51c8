import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {sql} from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  id,
  instant,
  moderation,
  oneOf,
  optionalText,
} from '../columns.js';
import {users} from './accounts.js';

export const designerProfiles = pgTable(
  'designer_profiles',
  {
    userId: belongsTo(() => users.id).primaryKey(),
    photoId: uuid(),
    bio: optionalText(),
    salonName: optionalText(),
    address: optionalText(),
    phone: optionalText(),
    regionCode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    verificationStatus: text().notNull().default('pending'),
    licencePhotoId: uuid(),
    submittedAt: instant(),
    rejectionReason: text(),
    moderation: moderation(),
    ratingAvg: doublePrecision().notNull().default(0),
    reviewCount: integer().notNull().default(0),
    priceFrom: integer(),
  },
  table => [
    index('designer_profiles_waiting')
      .on(table.submittedAt, table.userId)
      .where(sql`verification_status = 'pending'`),
    oneOf('designer_profiles_status', table.verificationStatus, [
      'pending',
      'approved',
      'rejected',
    ]),
  ],
);

export const services = pgTable(
  'services',
  {
    id: id(),
    designerId: belongsTo(() => designerProfiles.userId),
    type: text().notNull(),
    name: text().notNull(),
    price: integer().notNull(),
    durationMin: integer().notNull(),
    archivedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.designerId),
    oneOf('services_type', table.type, SERVICE_TYPES),
  ],
);
