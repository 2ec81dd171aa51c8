import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  hairTraits,
  id,
  instant,
  listOf,
  moderation,
  optionalText,
} from '../columns.js';
import {keywordText} from '../keyword-text.js';
import {designerProfiles, services} from './designers.js';

export const portfolioItems = pgTable(
  'portfolio_items',
  {
    id: id(),
    designerId: belongsTo(() => designerProfiles.userId),
    serviceId: belongsTo(() => services.id),
    type: text().notNull(),
    title: text().notNull(),
    caption: optionalText(),
    photoIds: listOf(uuid()),
    beforePhotoId: uuid(),
    styleTags: listOf(text()),
    ...hairTraits(),
    keywords: keywordText().notNull(),
    position: integer().notNull(),
    // Set only by a customer's consent: it is what "Verified visit" means.
    verifiedBookingId: uuid().unique('portfolio_items_one_a_visit'),
    moderation: moderation(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.designerId, table.position, table.id),
    index().on(table.serviceId),
  ],
);
