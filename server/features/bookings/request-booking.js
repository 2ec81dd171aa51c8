import {hash, randomUUID} from 'node:crypto';
import {minutesOf, totalOf} from '@gyeol/domain/booking';
import {eq} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {bookings} from '../../db/schema/bookings.js';
import {explainViolations} from '../../db/violations.js';
import {Problem, conflict} from '../../http/problems.js';
import {noticeValues, storeNotice} from '../notices/notify.js';
import {pickServices} from '../schedule/free-times.js';
import {checkWholeRun, claimingRun, firstSlotOfRun} from '../schedule/slots.js';
import {noticeOf} from './booking-notices.js';
import {lockBothSides} from './lock-both-sides.js';
import {
  OVERLAP_REFUSALS,
  checkMayRequest,
  planVisit,
  readFacts,
} from './plan-visit.js';
import {BOOKING_FIELDS, findBooking, presentBooking} from './read-bookings.js';

// Gives back only the fields that the caller does not have.
const insertWithSlotsAndNotice = prepared((tx, names) =>
  tx
    .with(claimingRun(tx), tx.$with('notice').as(storeNotice(tx)))
    .insert(bookings)
    .values({
      ...Object.fromEntries(names.map(name => [name, given(name)])),
      slotId: firstSlotOfRun,
      idempotencyKey: given('idempotencyKey'),
      requestHash: given('requestHash'),
    })
    .returning(
      Object.fromEntries(
        Object.entries(BOOKING_FIELDS).filter(
          ([name]) => !names.includes(name),
        ),
      ),
    ),
);

// Gives the booking. `settleTerms(services)` lets the caller add a look or
// an agreed price; it is not asked again when the request is a retry.
export async function requestBooking(tx, now, request, settleTerms) {
  const {serviceIds, expectedTotal, idempotencyKey, ...asked} = request;
  const {customerId, designerId, startsAt} = request;
  // PostgreSQL runs them in this order, so the facts are read under the locks.
  const [{salonName}, facts] = await Promise.all([
    lockBothSides(tx, customerId, designerId),
    readFacts(tx, request),
  ]);

  const requestHash = hash(
    'sha256',
    JSON.stringify([designerId, serviceIds, startsAt]),
    'base64url',
  );
  if (facts.firstTry) {
    if (facts.firstTry.requestHash !== requestHash) {
      throw new Problem(422, 'idempotency_key_reused');
    }
    // She may have rewritten her note since the first answer was lost.
    await tx
      .update(bookings)
      .set({note: asked.note})
      .where(eq(bookings.id, facts.firstTry.id));
    return findBooking(tx, facts.firstTry.id);
  }

  checkMayRequest(facts);
  const {services, lookTitle} = await settleTerms(
    pickServices(facts.menu, serviceIds),
  );
  const total = totalOf(services);
  if (expectedTotal !== undefined && expectedTotal !== total) {
    throw conflict('price_changed', {total, services});
  }

  const times = planVisit(now, facts, {startsAt, minutes: minutesOf(services)});
  const booking = Object.assign(asked, times, {
    id: randomUUID(),
    recordsShared: asked.profileShared && asked.recordsShared,
    serviceId: serviceIds[0],
    services,
    total,
    salonName,
    lookTitle,
    status: 'pending',
    steps: [{action: 'request', by: 'customer', at: now, startsAt}],
    createdAt: now,
  });
  const notice = noticeOf({
    side: 'designer',
    kind: 'booking_requested',
    booking,
  });
  const [saved] = await explainViolations(
    insertWithSlotsAndNotice(
      tx,
      Object.assign(noticeValues(now, notice), booking, {
        idempotencyKey,
        requestHash,
      }),
      Object.keys(booking),
    ),
    OVERLAP_REFUSALS,
  );
  checkWholeRun(saved);
  return presentBooking(Object.assign(booking, saved));
}
