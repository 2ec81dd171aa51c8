import {eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {hairRecords} from '../../db/schema/hair-records.js';
import {forgetTreatmentsOf} from '../hair-profiles/treatments.js';
import {discardPhotosOf, setPhotos} from '../media/attach-photos.js';
import {takeDownWorkOf} from './publish.js';
import {lockRecord, readRecord} from './read-records.js';

export async function annotateRecord(ctx, customer, id, changes) {
  await inTransaction(ctx.db, async tx => {
    await lockRecord(tx, customer, id);
    if (changes.ownPhotoIds) {
      await setPhotos(tx, {
        uploaderId: customer.id,
        purpose: 'recordNote',
        subjectId: id,
        ids: changes.ownPhotoIds,
      });
    }
    await tx
      .update(hairRecords)
      .set({...changes, id})
      .where(eq(hairRecords.id, id));
  });
  return readRecord(ctx, customer, id);
}

export const deleteRecord = ({db}, customer, id, {keepTreatment}) =>
  inTransaction(db, async tx => {
    await takeDownWorkOf(tx, await lockRecord(tx, customer, id));
    await discardPhotosOf(tx, [id]);
    if (!keepTreatment) {
      await forgetTreatmentsOf(tx, id);
    }
    await tx.delete(hairRecords).where(eq(hairRecords.id, id));
  });
