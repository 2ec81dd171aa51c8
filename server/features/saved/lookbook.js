import {privatePhotoUrl, publicPhotoUrl} from '@gyeol/domain/photos';
import {MOST_SAVED} from '@gyeol/domain/saved';
import {and, eq, getTableColumns, or, sql} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {pagedList} from '../../db/paged-list.js';
import {given} from '../../db/prepared.js';
import {lookbookItems as items} from '../../db/schema/saved.js';
import {explainViolations} from '../../db/violations.js';
import {conflict, notFound} from '../../http/problems.js';
import {lockActiveAccount} from '../accounts/account.js';
import {setPhotos} from '../media/attach-photos.js';
import {noteInterest} from '../styles/trends.js';
import {SUBJECTS} from './subjects.js';

const selectItems = db =>
  db
    .select({
      ...getTableColumns(items),
      subject: sql`coalesce(${SUBJECTS.style(sql`lookbook_items.style_id`)}, ${SUBJECTS.work(sql`lookbook_items.portfolio_item_id`)})`,
    })
    .from(items);

const presentItem = ({subject, photoId, ...item}) =>
  Object.assign(item, {
    title: subject?.title,
    titleKo: subject?.titleKo,
    imageUrl: privatePhotoUrl(photoId) ?? publicPhotoUrl(subject?.photoId),
  });

const readPage = pagedList(db => ({
  query: selectItems(db),
  where: eq(items.userId, given('userId')),
  columns: [items.createdAt, items.id],
}));

export const listLookbook = ({db}, user, page) =>
  readPage(db, {page, values: {userId: user.id}, present: presentItem});

// The same style or work saved on another device is the same item.
export async function findLookbookItem(
  db,
  user,
  id,
  {styleId, portfolioItemId} = {},
) {
  const isSame = or(
    eq(items.id, id),
    styleId && eq(items.styleId, styleId),
    portfolioItemId && eq(items.portfolioItemId, portfolioItemId),
  );
  const [row] = await selectItems(db).where(
    and(eq(items.userId, user.id), isSame),
  );
  return row && presentItem(row);
}

async function addItem(tx, now, user, id, draft) {
  if ((await tx.$count(items, eq(items.userId, user.id))) >= MOST_SAVED) {
    throw conflict('list_full', {max: MOST_SAVED});
  }
  await explainViolations(
    tx.insert(items).values({...draft, id, userId: user.id, createdAt: now}),
    {lookbook_items_pkey: notFound},
  );
  await setPhotos(tx, {
    uploaderId: user.id,
    purpose: 'lookbook',
    subjectId: id,
    ids: [draft.photoId],
  });
  const item = await findLookbookItem(tx, user, id);
  if (!item.imageUrl) {
    throw notFound();
  }
  if (item.styleId) {
    await noteInterest(tx, user.id, item.styleId, {savedAt: now});
  }
  return item;
}

// The app chooses the id, so a save that is sent twice lands once.
export const saveToLookbook = ({db, clock}, user, id, draft) =>
  inTransaction(db, async tx => {
    await lockActiveAccount(tx, user.id);
    const saved = await findLookbookItem(tx, user, id, draft);
    if (!saved) {
      return addItem(tx, clock.now(), user, id, draft);
    }
    const note = draft.note ?? saved.note;
    await tx.update(items).set({note}).where(eq(items.id, saved.id));
    return {...saved, note};
  });

export const deleteFromLookbook = ({db}, user, id) =>
  inTransaction(db, async tx => {
    const gone = await tx
      .delete(items)
      .where(and(eq(items.id, id), eq(items.userId, user.id)))
      .returning();
    if (gone.length > 0) {
      // By purpose, not by subject alone: this id was the caller's choice.
      await setPhotos(tx, {
        uploaderId: user.id,
        purpose: 'lookbook',
        subjectId: id,
        ids: [],
      });
    }
  });
