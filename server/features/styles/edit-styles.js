import {MOST_VIDEO_BYTES} from '@gyeol/domain/styles';
import {eq} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {inTransaction} from '../../db/connect.js';
import {pagedList} from '../../db/paged-list.js';
import {preparedQuery} from '../../db/prepared.js';
import {styles} from '../../db/schema/styles.js';
import {Problem, found} from '../../http/problems.js';
import {queueJob} from '../../jobs/queue.js';
import {logAction} from '../audit/log.js';
import {setPhotos} from '../media/attach-photos.js';
import {receiveFile} from '../media/receive-file.js';
import {markCatalogueChanged, presentStyle} from './catalogue.js';
import {storeVideo} from './videos.js';

const readPage = pagedList(db => ({
  query: db
    .select(
      pick(
        styles,
        'id title titleKo category photoIds videoId retiredAt createdAt',
      ),
    )
    .from(styles),
  columns: [styles.createdAt, styles.id],
}));

export const listAllStyles = ({db}, page) =>
  readPage(db, {page, present: presentStyle});

const selectStyle = (db, id) =>
  db.select().from(styles).where(eq(styles.id, id));

const readRow = preparedQuery(selectStyle);

export const readAnyStyle = async ({db}, id) =>
  presentStyle(found(await readRow(db, id)));

// `write(tx)` gives the style's row as it now stands.
const changeCatalogue = ({db, clock}, moderator, action, write) =>
  inTransaction(db, async tx => {
    const style = found(await write(tx));
    // The pictures are the catalogue's, and outlive the moderator's account.
    await setPhotos(tx, {
      uploaderId: moderator.id,
      ownerId: null,
      purpose: 'style',
      subjectId: style.id,
      ids: style.photoIds,
    });
    await markCatalogueChanged(tx);
    await logAction(tx, clock.now(), moderator, {
      action,
      targetType: 'style',
      targetId: style.id,
      reason: style.title,
    });
    return presentStyle(style);
  });

const update = (tx, id, changes) =>
  tx.update(styles).set(changes).where(eq(styles.id, id)).returning();

export const addStyle = (ctx, moderator, draft) =>
  changeCatalogue(ctx, moderator, 'style_added', tx =>
    tx
      .insert(styles)
      .values({...draft, createdAt: ctx.clock.now()})
      .returning(),
  );

export const editStyle = (ctx, moderator, id, draft) =>
  changeCatalogue(ctx, moderator, 'style_edited', tx => update(tx, id, draft));

export const retireStyle = (ctx, moderator, id, isRetired) =>
  changeCatalogue(
    ctx,
    moderator,
    isRetired ? 'style_retired' : 'style_restored',
    tx => update(tx, id, {retiredAt: isRetired ? ctx.clock.now() : null}),
  );

export async function setStyleVideo(ctx, request) {
  const {user, params} = request;
  await readAnyStyle(ctx, params.id);
  const {bytes, mime} = await receiveFile(request, MOST_VIDEO_BYTES);
  if (mime !== 'video/mp4') {
    throw new Problem(415, 'video_type');
  }
  const videoId = await storeVideo(ctx, bytes);
  return changeCatalogue(ctx, user, 'style_edited', async tx => {
    const replaced = found(
      await selectStyle(tx, params.id).for('no key update'),
    );
    if (replaced.videoId) {
      await queueJob(tx, 'removeVideo', {videoId: replaced.videoId});
    }
    return update(tx, params.id, {videoId});
  });
}
