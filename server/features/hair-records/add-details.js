import {isDeepStrictEqual} from 'node:util';
import {dueDayOf, mayAddDetails} from '@gyeol/domain/hair-records';
import {eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {hairRecords} from '../../db/schema/hair-records.js';
import {conflict, invalid} from '../../http/problems.js';
import {noteTreatmentsOf} from '../hair-profiles/treatments.js';
import {photosOf, setPhotos} from '../media/attach-photos.js';
import {tellCustomer} from './create-record.js';
import {dropOutdatedPublication} from './publish.js';
import {lockRecord, readRecord} from './read-records.js';

const isFilled = ([, value]) => value !== null && value !== '';

function filledFormulas(formulas, serviceTypes) {
  const filled = {};
  for (const [type, formula] of Object.entries(formulas)) {
    const entries = Object.entries(formula).filter(isFilled);
    if (entries.length > 0) {
      if (!serviceTypes.includes(type)) {
        throw invalid(`formulas.${type}`);
      }
      filled[type] = Object.fromEntries(entries);
    }
  }
  return filled;
}

export async function addDetails(ctx, designer, recordId, typed) {
  const now = ctx.clock.now();
  await inTransaction(ctx.db, async tx => {
    const record = await lockRecord(tx, designer, recordId);
    if (!mayAddDetails(record, now)) {
      throw conflict('record_is_final');
    }
    const details = {
      ...typed,
      formulas: filledFormulas(typed.formulas, record.serviceTypes),
    };
    if (isDeepStrictEqual({...record, ...details}, record)) {
      return;
    }

    // The photos become hers, so they stay when the designer leaves.
    await setPhotos(tx, {
      uploaderId: designer.id,
      ownerId: record.customerId,
      purpose: 'record',
      subjectId: recordId,
      ids: photosOf(details),
    });
    await dropOutdatedPublication(tx, record, photosOf(details));
    const dueOn = dueDayOf(record.visitedAt, details.nextVisitWeeks);
    const [saved] = await tx
      .update(hairRecords)
      .set({
        ...details,
        dueOn,
        isDueHandled: record.isDueHandled && dueOn === record.dueOn,
        [record.detailedAt ? 'editedAt' : 'detailedAt']: now,
      })
      .where(eq(hairRecords.id, recordId))
      .returning();
    await noteTreatmentsOf(tx, saved);
    await tellCustomer(tx, now, 'record_detailed', saved);
  });
  return readRecord(ctx, designer, recordId);
}
