import {hash} from 'node:crypto';
import {REPORTS_TO_HIDE} from '@gyeol/domain/reports';
import {and, eq} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {inTransaction} from '../../db/connect.js';
import {reports} from '../../db/schema/moderation.js';
import {conflict, notFound} from '../../http/problems.js';
import {
  isAbout,
  isOpenAbout,
  lockTarget,
  setVisibility,
  tellAuthor,
  tellModerators,
} from './set-visibility.js';
import {isSeenBy} from './targets.js';

const fingerprintOf = ({text, rating, photoIds, signedPhotoIds}) =>
  hash(
    'sha256',
    JSON.stringify([text, rating, photoIds, signedPhotoIds]),
    'base64url',
  );

async function checkIsNew(tx, reporter, target, fingerprint) {
  const earlier = await tx
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, reporter.id), isAbout(target)));
  if (earlier.some(({status}) => status === 'open')) {
    throw conflict('already_reported');
  }
  if (
    earlier.some(
      report =>
        report.status === 'dismissed' && report.fingerprint === fingerprint,
    )
  ) {
    throw conflict('report_was_dismissed');
  }
}

export const fileReport = ({db, clock}, reporter, {reason, note, ...target}) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    const content = await lockTarget(tx, target);
    if (!(await isSeenBy(tx, reporter, target, content))) {
      throw notFound();
    }
    if (content.authorId === reporter.id) {
      throw conflict('own_content');
    }
    const fingerprint = fingerprintOf(content);
    await checkIsNew(tx, reporter, target, fingerprint);

    const [report] = await tx
      .insert(reports)
      .values({
        ...target,
        reason,
        note,
        fingerprint,
        quote: content.text,
        authorId: content.authorId,
        reporterId: reporter.id,
        createdAt: now,
      })
      .returning(
        pick(
          reports,
          'id reporterId targetType targetId reason note status createdAt resolvedAt',
        ),
      );
    if ((await tx.$count(reports, isOpenAbout(target))) >= REPORTS_TO_HIDE) {
      await setVisibility(tx, target, content, 'hidden');
      await tellAuthor(tx, now, {
        authorId: content.authorId,
        moderation: 'hidden',
        targetType: target.targetType,
      });
      await tellModerators(tx, now, 'queue_hidden', {
        targetType: target.targetType,
      });
    }
    return report;
  });
