// From record to portfolio. This is the only way to the Verified visit mark.
import {isAdult} from '@gyeol/domain/age';
import {and, eq, ne, sql} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {hairRecords, publications} from '../../db/schema/hair-records.js';
import {portfolioItems} from '../../db/schema/portfolio.js';
import {explainViolations} from '../../db/violations.js';
import {conflict, forbidden, found, invalid} from '../../http/problems.js';
import {areBlocked} from '../accounts/blocks.js';
import {refreshListing} from '../designers/listing.js';
import {lockDesigner} from '../designers/lock-designer.js';
import {copyPhoto, photosOf} from '../media/attach-photos.js';
import {notify} from '../notices/notify.js';
import {deleteWorks, insertWork} from '../portfolio/edit-works.js';
import {tellCustomer} from './create-record.js';
import {lockRecord, readCustomerOf, readRecord} from './read-records.js';

function checkShowsThisVisit(work, record) {
  if (!work.photoIds.every(id => record.photoIds.includes(id))) {
    throw invalid('photoIds');
  }
  if (work.beforePhotoId && work.beforePhotoId !== record.beforePhotoId) {
    throw invalid('beforePhotoId');
  }
  if (!record.services.some(({id}) => id === work.serviceId)) {
    throw invalid('serviceId', 'choose_one');
  }
}

export async function askToPublish(ctx, designer, recordId, work) {
  const now = ctx.clock.now();
  await inTransaction(ctx.db, async tx => {
    const record = await lockRecord(tx, designer, recordId);
    const {birthDate} = await readCustomerOf(tx, record);
    // Her age in the photos is what counts.
    if (!isAdult(birthDate, record.visitedAt)) {
      throw forbidden('adults_only');
    }
    if (await areBlocked(tx, record.customerId, designer.id)) {
      throw forbidden('blocked');
    }
    checkShowsThisVisit(work, record);
    await explainViolations(
      tx
        .insert(publications)
        .values({recordId, work, status: 'asked', createdAt: now}),
      {
        publications_one_a_record: () => conflict('already_asked'),
      },
    );
    await tellCustomer(tx, now, 'publication_asked', record);
  });
  return readRecord(ctx, designer, recordId);
}

async function publish(tx, now, {designerId, bookingId, services}, work) {
  const copy = photoId => photoId && copyPhoto(tx, now, photoId, designerId);
  await lockDesigner(tx, designerId);
  const photoIds = [];
  for (const photoId of work.photoIds) {
    photoIds.push(await copy(photoId));
  }
  const beforePhotoId = await copy(work.beforePhotoId);
  await insertWork(tx, now, designerId, {
    ...work,
    photoIds,
    beforePhotoId,
    // What was done that day, whatever the menu says now.
    type: services.find(({id}) => id === work.serviceId).type,
    verifiedBookingId: bookingId,
  });
  await refreshListing(tx, designerId);
}

export async function takeDownWorkOf(tx, {designerId, bookingId}) {
  if (designerId) {
    await lockDesigner(tx, designerId);
    await deleteWorks(tx, eq(portfolioItems.verifiedBookingId, bookingId));
    await refreshListing(tx, designerId);
  }
}

// Nothing stays asked for, or on show, that she can no longer see in her record.
export async function dropOutdatedPublication(tx, record, keptPhotoIds) {
  const isStanding = and(
    eq(publications.recordId, record.id),
    ne(publications.status, 'refused'),
  );
  const [standing] = await tx.select().from(publications).where(isStanding);
  if (
    standing &&
    photosOf(standing.work).some(id => !keptPhotoIds.includes(id))
  ) {
    await takeDownWorkOf(tx, record);
    await tx.delete(publications).where(isStanding);
  }
}

export async function takeDownWorksShowing(tx, customerId) {
  const agreed = await tx
    .update(publications)
    .set({status: 'refused'})
    .from(hairRecords)
    .where(
      and(
        eq(hairRecords.id, publications.recordId),
        eq(hairRecords.customerId, customerId),
        eq(publications.status, 'agreed'),
      ),
    )
    .returning({
      designerId: hairRecords.designerId,
      bookingId: hairRecords.bookingId,
    });
  for (const record of agreed) {
    await takeDownWorkOf(tx, record);
  }
}

export const forgetPublicationsBy = (tx, designerId) =>
  tx
    .delete(publications)
    .where(
      sql`record_id in (select id from hair_records where designer_id = ${designerId})`,
    );

// Refusing after she agreed is withdrawing. Either way she is not asked again.
export async function answerPublication(ctx, customer, publicationId, status) {
  const now = ctx.clock.now();
  const isThisOne = eq(publications.id, publicationId);
  const read = async db =>
    found(await db.select().from(publications).where(isThisOne));
  const {recordId} = await read(ctx.db);
  await inTransaction(ctx.db, async tx => {
    const record = await lockRecord(tx, customer, recordId);
    const publication = await read(tx);
    if (publication.status === status) {
      return;
    }
    if (publication.status === 'refused') {
      throw conflict('wrong_status');
    }
    await (status === 'agreed'
      ? publish(tx, now, record, publication.work)
      : takeDownWorkOf(tx, record));
    await tx.update(publications).set({status}).where(isThisOne);
    if (record.designerId) {
      await notify(tx, now, {
        kind: `publication_${status}`,
        userId: record.designerId,
        actorId: customer.id,
        subjectId: recordId,
      });
    }
  });
  return readRecord(ctx, customer, recordId);
}
