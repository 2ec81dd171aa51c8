// Everything of a customer's that a designer can read comes through this file.
import {recentChemicalWork, sharingRefusalOf} from '@gyeol/domain/hair-profile';
import {instantAt} from '@gyeol/domain/korean-time';
import {END_OF_DAY} from '@gyeol/domain/schedule';
import {and, eq, gte, lt, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {preparedQuery} from '../../db/prepared.js';
import {bookings} from '../../db/schema/bookings.js';
import {hairRecords} from '../../db/schema/hair-records.js';
import {forbidden, found} from '../../http/problems.js';
import {readBookingRow} from '../bookings/take-step.js';
import {readAllergies} from '../hair-profiles/allergies.js';
import {readHairProfile} from '../hair-profiles/profile.js';
import {readPastVisits} from '../hair-records/read-records.js';
import {logViews} from './views.js';

export async function readBrief(ctx, designer, bookingId) {
  const {db, clock} = ctx;
  const now = clock.now();
  const booking = await readBookingRow(db, bookingId);
  const refusal =
    booking.designerId === designer.id
      ? sharingRefusalOf(booking, now)
      : 'profile_not_shared';
  if (refusal) {
    throw forbidden(refusal);
  }
  const {customerId, recordsShared} = booking;
  await logViews(db, now, [bookingId]);
  const [{treatments, ...profile}, allergies, records] = await Promise.all([
    readHairProfile(db, customerId),
    readAllergies(ctx, customerId),
    readPastVisits(
      db,
      recordsShared ? {customerId} : {customerId, designerId: designer.id},
    ),
  ]);
  return {
    ...profile,
    allergies: allergies.text,
    treatments: treatments.map(({type, date, place, note}) => ({
      type,
      date,
      place,
      note,
    })),
    recentChemicalWork: recentChemicalWork(treatments, now),
    recordsShared,
    records,
  };
}

const readVisitsBetween = preparedQuery((db, designerId, from, to) =>
  db
    .select({
      ...pick(bookings, 'id status profileShared endsAt'),
      hasAllergyNote: sql`exists (select from allergy_notes where user_id = bookings.customer_id)`,
      bleaches: sql`(
        select coalesce(json_agg(json_build_object('type', type, 'date', date)), '[]')
        from treatments where user_id = bookings.customer_id and type = 'bleach')`,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.designerId, designerId),
        gte(bookings.startsAt, from),
        lt(bookings.startsAt, to),
      ),
    ),
);

// The flags on a designer's day. They come from the profile, so each counts as a look.
export async function listCautions({db, clock}, designer, date) {
  const now = clock.now();
  const visits = await readVisitsBetween(
    db,
    designer.id,
    instantAt(date),
    instantAt(date, END_OF_DAY),
  );
  const items = visits
    .filter(visit => !sharingRefusalOf(visit, now))
    .map(({id, hasAllergyNote, bleaches}) => ({
      bookingId: id,
      hasAllergyNote,
      bleachedOn: recentChemicalWork(bleaches, now)[0]?.date ?? null,
    }))
    .filter(({hasAllergyNote, bleachedOn}) => hasAllergyNote || bleachedOn);
  if (items.length > 0) {
    await logViews(
      db,
      now,
      items.map(({bookingId}) => bookingId),
    );
  }
  return {items, nextCursor: null};
}

export async function maySeeRecordPhoto({db, clock}, user, {subjectId}) {
  const record = found(
    await db.select().from(hairRecords).where(eq(hairRecords.id, subjectId)),
  );
  if (record.designerId === user.id) {
    return true;
  }
  const sharing = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.customerId, record.customerId),
        eq(bookings.designerId, user.id),
        bookings.recordsShared,
      ),
    );
  return sharing.some(booking => !sharingRefusalOf(booking, clock.now()));
}
