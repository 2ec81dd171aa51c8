import {and, eq, sql} from 'drizzle-orm';
import {preparedQuery} from '../../db/prepared.js';
import {answers} from '../../db/schema/consultations.js';
import {isOpenReport, reports} from '../../db/schema/moderation.js';
import {findStanding, seesOwnPhotos, seesReference} from './standing.js';

// A moderator's own report opens no private photo to her.
const readOthersReports = preparedQuery((db, userId, targetType, targetId) =>
  db
    .select({id: reports.id})
    .from(reports)
    .where(
      and(
        eq(reports.targetType, targetType),
        eq(reports.targetId, targetId),
        isOpenReport,
        sql`${reports.reporterId} is distinct from ${userId}`,
      ),
    ),
);

export const isReportedTo = async (db, user, {targetType, targetId}) =>
  user.role === 'admin' &&
  (await readOthersReports(db, user.id, targetType, targetId)).length > 0;

// Besides the customer, who owns all three kinds.
export const photoRules = {
  consultation: async ({db}, user, {subjectId}) =>
    seesOwnPhotos(await findStanding(db, user, subjectId)) ||
    isReportedTo(db, user, {targetType: 'consultation', targetId: subjectId}),

  reference: async ({db}, user, {subjectId}) =>
    seesReference(await findStanding(db, user, subjectId)),

  async preview({db}, user, {subjectId}) {
    const [own] = await db
      .select()
      .from(answers)
      .where(and(eq(answers.id, subjectId), eq(answers.designerId, user.id)));
    return own
      ? seesReference(await findStanding(db, user, own.consultationId))
      : isReportedTo(db, user, {targetType: 'answer', targetId: subjectId});
  },
};
