import {DAY, before} from '@gyeol/domain/korean-time';
import {lt, sql} from 'drizzle-orm';
import {threadMembers} from '../../server/db/schema/consultations.js';
import {notices} from '../../server/db/schema/notices.js';
import {FEATURES} from '../../server/features.js';

// Leaves things as if the server had run all along: its sweeps are done, old
// news is read, and no push or mail about the made-up past is waiting.
export async function catchUp({db, now, at}) {
  for (const sweep of FEATURES.flatMap(({sweeps = []}) => sweeps)) {
    await sweep(at(now));
  }
  const yesterday = before(now, DAY);
  await db
    .update(notices)
    .set({readAt: yesterday})
    .where(lt(notices.createdAt, yesterday));
  await db
    .update(threadMembers)
    .set({isUnread: false})
    .where(lt(threadMembers.activeAt, yesterday));
  await db.execute(
    sql`select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
}
