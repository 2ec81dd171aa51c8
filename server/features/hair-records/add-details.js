import {isDeepStrictEqual} from 'node:util';
import {dueDayOf, mayAddDetails} from '@gyeol/domain/hair-records';
import {and, eq} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {hairRecords, publications} from '../../db/schema/hair-records.js';
import {conflict, invalid} from '../../http/problems.js';
import {noteTreatmentsOf} from '../hair-profiles/treatments.js';
import {setPhotos} from '../media/attach-photos.js';
import {tellCustomer} from './create-record.js';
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

const photosOf = ({photoIds, beforePhotoId}) => [...photoIds, beforePhotoId];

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
    if (!isDeepStrictEqual(photosOf(details), photosOf(record))) {
      await tx
        .delete(publications)
        .where(
          and(
            eq(publications.recordId, recordId),
            eq(publications.status, 'asked'),
          ),
        );
    }
    const [saved] = await tx
      .update(hairRecords)
      .set({
        ...details,
        dueOn: dueDayOf(record.visitedAt, details.nextVisitWeeks),
        [record.detailedAt ? 'editedAt' : 'detailedAt']: now,
      })
      .where(eq(hairRecords.id, recordId))
      .returning();
    await noteTreatmentsOf(tx, saved);
    await tellCustomer(tx, now, 'record_detailed', saved);
  });
  return readRecord(ctx, designer, recordId);
}
