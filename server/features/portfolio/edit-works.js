import {randomUUID} from 'node:crypto';
import {keywordsOf, phrasesOfWork} from '@gyeol/domain/keywords';
import {MOST_WORKS} from '@gyeol/domain/portfolio';
import {and, eq, ne, sql} from 'drizzle-orm';
import {services} from '../../db/schema/designers.js';
import {portfolioItems as works} from '../../db/schema/portfolio.js';
import {conflict, found, invalid, notFound} from '../../http/problems.js';
import {changeDesigner} from '../designers/change-designer.js';
import {discardPhotosOf, photosOf, setPhotos} from '../media/attach-photos.js';

const isKeptBy = designerId =>
  and(eq(works.designerId, designerId), ne(works.moderation, 'removed'));

// Attaches the draft's photos, and adds what is derived from it.
async function toRow(tx, designerId, id, draft) {
  const [service] = await tx
    .select({type: services.type})
    .from(services)
    .where(
      and(
        eq(services.id, draft.serviceId),
        eq(services.designerId, designerId),
      ),
    );
  if (!service) {
    throw invalid('serviceId', 'choose_one');
  }
  await setPhotos(tx, {
    uploaderId: designerId,
    purpose: 'work',
    subjectId: id,
    ids: photosOf(draft),
  });
  const row = {...service, ...draft, id, designerId};
  return {...row, keywords: keywordsOf(phrasesOfWork(row))};
}

// A new work goes first. Callers run this inside changeDesigner.
export async function insertWork(tx, now, designerId, draft) {
  if ((await tx.$count(works, isKeptBy(designerId))) >= MOST_WORKS) {
    throw conflict('list_full', {max: MOST_WORKS});
  }
  const row = await toRow(tx, designerId, randomUUID(), draft);
  const position = sql`(select coalesce(min(position), 0) - 1 from portfolio_items where designer_id = ${designerId})`;
  await tx.insert(works).values({...row, position, createdAt: now});
  return {id: row.id};
}

export async function deleteWorks(tx, condition) {
  const gone = await tx
    .delete(works)
    .where(condition)
    .returning({id: works.id});
  await discardPhotosOf(
    tx,
    gone.map(({id}) => id),
  );
  return gone;
}

export const addWork = ({db, clock}, designer, draft) =>
  changeDesigner(db, designer.id, tx =>
    insertWork(tx, clock.now(), designer.id, draft),
  );

export const editWork = ({db}, designer, id, draft) =>
  changeDesigner(db, designer.id, async tx => {
    const isThisWork = and(eq(works.id, id), isKeptBy(designer.id));
    const {verifiedBookingId} = found(
      await tx.select().from(works).where(isThisWork),
    );
    // The customer agreed to exactly what it shows.
    if (verifiedBookingId) {
      throw conflict('verified_work_is_fixed');
    }
    await tx
      .update(works)
      .set(await toRow(tx, designer.id, id, draft))
      .where(isThisWork);
    return {id};
  });

export const deleteWork = ({db}, designer, id) =>
  changeDesigner(db, designer.id, async tx =>
    found(await deleteWorks(tx, and(eq(works.id, id), isKeptBy(designer.id)))),
  );

export const MOVES = {
  first: () => 0,
  earlier: index => Math.max(0, index - 1),
  later: index => index + 1,
  last: () => MOST_WORKS,
};

export const moveWork = ({db}, designer, workId, to) =>
  changeDesigner(db, designer.id, async tx => {
    const rows = await tx
      .select({id: works.id})
      .from(works)
      .where(isKeptBy(designer.id))
      .orderBy(works.position, works.id);
    const ids = rows.map(({id}) => id);
    const index = ids.indexOf(workId);
    if (index < 0) {
      throw notFound();
    }
    const order = sql`${sql.param(ids.toSpliced(index, 1).toSpliced(MOVES[to](index), 0, workId))}::uuid[]`;
    const position = sql`array_position(${order}, id)`;
    await tx
      .update(works)
      .set({position})
      .where(and(isKeptBy(designer.id), ne(works.position, position)));
  });

// Gives the ids of the designers whose works changed.
export async function withholdWorksShowing(tx, customerId, isWithheld) {
  const [from, to] = isWithheld
    ? ['visible', 'withheld']
    : ['withheld', 'visible'];
  const changed = await tx
    .update(works)
    .set({moderation: to})
    .where(
      and(
        eq(works.moderation, from),
        sql`${works.verifiedBookingId} in (select id from bookings where customer_id = ${customerId})`,
      ),
    )
    .returning({designerId: works.designerId});
  return changed.map(({designerId}) => designerId);
}

export async function moderateWork(tx, id, moderation) {
  await tx.update(works).set({moderation}).where(eq(works.id, id));
  if (moderation === 'removed') {
    await discardPhotosOf(tx, [id]);
  }
}
