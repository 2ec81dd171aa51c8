import {namesOf, typesOf} from '@gyeol/domain/booking';
import {hairRecords} from '../../db/schema/hair-records.js';
import {noteTreatmentsOf} from '../hair-profiles/treatments.js';
import {notify} from '../notices/notify.js';

export const bareRecordOf = (booking, now) => ({
  bookingId: booking.id,
  customerId: booking.customerId,
  designerId: booking.designerId,
  salonName: booking.salonName,
  visitedAt: booking.startsAt,
  services: booking.services,
  serviceTypes: typesOf(booking.services),
  price: booking.total,
  portfolioItemId: booking.portfolioItemId,
  lookTitle: booking.lookTitle,
  createdAt: now,
});

export const tellCustomer = (tx, now, kind, record) =>
  notify(tx, now, {
    kind,
    userId: record.customerId,
    actorId: record.designerId,
    subjectId: record.id,
    details: {services: namesOf(record.services), weeks: record.nextVisitWeeks},
  });

export async function createRecord(tx, now, booking) {
  const [record] = await tx
    .insert(hairRecords)
    .values(bareRecordOf(booking, now))
    .returning();
  await noteTreatmentsOf(tx, record);
  await tellCustomer(tx, now, 'record_saved', record);
}
