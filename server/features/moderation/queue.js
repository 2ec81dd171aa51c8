import {HOUR, after, before} from '@gyeol/domain/korean-time';
import {publicPhotoUrl} from '@gyeol/domain/photos';
import {REVIEW_TIME} from '@gyeol/domain/reports';
import {and, lte, not, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {inTransaction} from '../../db/connect.js';
import {pagedList} from '../../db/paged-list.js';
import {preparedQuery} from '../../db/prepared.js';
import {isOpenReport, reports} from '../../db/schema/moderation.js';
import {found} from '../../http/problems.js';
import {isReportedTo} from '../consultations/photo-rules.js';
import {signedPhotoUrl} from '../media/signed-links.js';
import {isOpenAbout, tellModerators} from './set-visibility.js';
import {readAccountToJudge} from './suspend.js';
import {findTarget} from './targets.js';

const WARNING_TIME = 4 * HOUR;

const fellowReports = sql`reports fellow where (fellow.target_id, fellow.target_type) = (reports.target_id, reports.target_type) and ${isOpenReport}`;

// Each target stands in the queue once, as its oldest open report.
const leadsItsTarget = and(
  isOpenReport,
  sql`not exists (select from ${fellowReports} and (fellow.created_at, fellow.id) < (reports.created_at, reports.id))`,
);

const dueAtOf = ({createdAt}) => after(createdAt, REVIEW_TIME);

const readPage = pagedList(db => ({
  query: db
    .select({
      ...pick(reports, 'id targetType targetId quote createdAt'),
      authorName: sql`(select display_name from users where id = reports.author_id)`,
      reasons: sql`(select json_agg(fellow.reason) from ${fellowReports})`,
    })
    .from(reports),
  where: leadsItsTarget,
  columns: [reports.createdAt, reports.id],
  ascending: true,
}));

export const listQueue = ({db}, page) =>
  readPage(db, {page, present: row => ({...row, dueAt: dueAtOf(row)})});

const presentContent = (
  ctx,
  {
    text,
    context,
    rating,
    moderation,
    designerId,
    photoIds = [],
    signedPhotoIds = [],
  },
) => ({
  text,
  context,
  rating,
  moderation,
  designerId,
  photoUrls: [
    ...photoIds.map(publicPhotoUrl),
    ...signedPhotoIds.map(id => signedPhotoUrl(ctx, id)),
  ],
});

const readOpenReports = preparedQuery((db, targetType, targetId) =>
  db
    .select({
      ...pick(reports, 'id authorId reason note quote createdAt'),
      reporterName: sql`(select display_name from users where id = reports.reporter_id)`,
    })
    .from(reports)
    .where(isOpenAbout({targetType, targetId}))
    .orderBy(reports.createdAt),
);

export async function readCase(ctx, moderator, target) {
  const open = await readOpenReports(
    ctx.db,
    target.targetType,
    target.targetId,
  );
  const first = found(open);
  const content = await findTarget(ctx.db, target);
  if (content && !(await isReportedTo(ctx.db, moderator, target))) {
    content.signedPhotoIds = [];
  }
  return {
    ...target,
    dueAt: dueAtOf(first),
    reports: open,
    content: content ? presentContent(ctx, content) : null,
    author: first.authorId && (await readAccountToJudge(ctx, first.authorId)),
  };
}

export const warnOfDueReports = ({db, clock}) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    const nearlyDue = await tx
      .update(reports)
      .set({isChased: true})
      .where(
        and(
          leadsItsTarget,
          not(reports.isChased),
          lte(reports.createdAt, before(now, REVIEW_TIME - WARNING_TIME)),
        ),
      )
      .returning();
    for (const report of nearlyDue) {
      await tellModerators(tx, now, 'queue_overdue', {
        targetType: report.targetType,
        dueAt: dueAtOf(report),
      });
    }
  });
