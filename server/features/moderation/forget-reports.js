import {withoutNamesOf} from '@gyeol/domain/names';
import {and, eq, ne, or, sql} from 'drizzle-orm';
import {reports} from '../../db/schema/moderation.js';

// Her own reports, and those on anything that was written to or about her.
const mayName = userId =>
  or(
    eq(reports.reporterId, userId),
    sql`target_id in (
      with exchanges as (
        select answers.id from answers join consultations on consultations.id = consultation_id
        where customer_id = ${userId} or answers.designer_id = ${userId})
      select id from exchanges
      union all select id from messages where answer_id in (select id from exchanges)
      union all select consultation_id from thread_members where user_id = ${userId}
      union all select id from reviews where customer_id = ${userId} or designer_id = ${userId})`,
  );

// Call it while her posts still exist. A review outlives its author, so reports
// on it still need their decision, as do the reports that she made.
export async function forgetReportsOn(tx, user) {
  await tx
    .delete(reports)
    .where(
      and(eq(reports.authorId, user.id), ne(reports.targetType, 'review')),
    );

  for (const report of await tx
    .select()
    .from(reports)
    .where(mayName(user.id))) {
    await tx
      .update(reports)
      .set({
        quote: withoutNamesOf(user, report.quote),
        note: withoutNamesOf(user, report.note),
      })
      .where(eq(reports.id, report.id));
  }
}
