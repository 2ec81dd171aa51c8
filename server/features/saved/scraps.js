import {withoutNamesOf} from '@gyeol/domain/names';
import {withPhotoUrl} from '@gyeol/domain/photos';
import {MOST_SAVED, SCRAP_TYPES} from '@gyeol/domain/saved';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {pagedList} from '../../db/paged-list.js';
import {given} from '../../db/prepared.js';
import {scrapItems as scraps} from '../../db/schema/saved.js';
import {conflict, notFound} from '../../http/problems.js';
import {SUBJECTS} from './subjects.js';

const targetByType = SCRAP_TYPES.map(
  type => sql`when ${type} then ${SUBJECTS[type](sql`scrap_items.target_id`)}`,
);

const selectScraps = db =>
  db
    .select({
      ...getTableColumns(scraps),
      target: sql`case target_type ${sql.join(targetByType, sql` `)} end`,
    })
    .from(scraps);

// A scrapped question reads as it does in Advice.
const presentTarget = ({asker, ...target}) =>
  withPhotoUrl(
    asker
      ? {...target, question: withoutNamesOf(asker, target.question)}
      : target,
  );

const presentScrap = ({target, ...scrap}) =>
  Object.assign(scrap, {target: target && presentTarget(target)});

const readPage = pagedList(db => ({
  query: selectScraps(db),
  where: eq(scraps.userId, given('userId')),
  columns: [scraps.createdAt, scraps.id],
}));

export const listScraps = ({db}, user, page) =>
  readPage(db, {page, values: {userId: user.id}, present: presentScrap});

const isScrap = (user, {targetType, targetId}) =>
  and(
    eq(scraps.userId, user.id),
    eq(scraps.targetType, targetType),
    eq(scraps.targetId, targetId),
  );

export const addScrap = ({db, clock}, user, target) =>
  inTransaction(db, async tx => {
    await tx
      .insert(scraps)
      .values({...target, userId: user.id, createdAt: clock.now()})
      .onConflictDoNothing();
    const [scrap] = await selectScraps(tx).where(isScrap(user, target));
    if (!scrap?.target) {
      throw notFound();
    }
    if ((await tx.$count(scraps, eq(scraps.userId, user.id))) > MOST_SAVED) {
      throw conflict('list_full', {max: MOST_SAVED});
    }
    return presentScrap(scrap);
  });

export const removeScrap = ({db}, user, target) =>
  db.delete(scraps).where(isScrap(user, target));

export const forgetScrapsOf = (tx, targetId) =>
  tx.delete(scraps).where(eq(scraps.targetId, targetId));
