// What other people may see. Every list and page asks these, and nothing else.
import {and, eq, isNull, sql} from 'drizzle-orm';
import {users} from './schema/accounts.js';
import {
  answers,
  consultations,
  isInAdviceList,
} from './schema/consultations.js';
import {designerProfiles} from './schema/designers.js';

export const isActive = and(
  isNull(users.suspendedAt),
  isNull(users.deletionRequestedAt),
);

export const isActiveId = userId =>
  sql`(select ${isActive} from ${users} where ${eq(users.id, userId)})`;

export const isShown = moderationColumn =>
  eq(moderationColumn, 'visible').inlineParams();

// For a query that joins designer_profiles to users.
export const isVisibleDesigner = and(
  eq(designerProfiles.verificationStatus, 'approved'),
  isShown(designerProfiles.moderation),
  isActive,
);

// The same question, for a query that has only the designer's id.
export const isVisibleDesignerId = designerId => sql`exists (
  select from ${designerProfiles} join ${users} on ${eq(users.id, designerProfiles.userId)}
  where ${eq(designerProfiles.userId, designerId)} and ${isVisibleDesigner})`;

export const isVisibleQuestion = and(
  isShown(consultations.moderation),
  isActiveId(consultations.customerId),
);

export const isVisibleAnswer = and(
  isShown(answers.moderation),
  isActiveId(answers.designerId),
);

export const isReadableAdvice = and(
  isInAdviceList,
  isVisibleQuestion,
  sql`exists (select from answers where consultation_id = consultations.id and ${isVisibleAnswer})`,
);
