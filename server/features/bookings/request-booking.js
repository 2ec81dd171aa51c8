import {hash, randomUUID} from 'node:crypto';
import {minutesOf, totalOf} from '@gyeol/domain/booking';
import {eq} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {bookings} from '../../db/schema/bookings.js';
import {explainViolations} from '../../db/violations.js';
import {Problem, conflict} from '../../http/problems.js';
import {noticeValues, storeNotice} from '../notices/notify.js';
import {pickServices} from '../schedule/free-times.js';
import {noticeOf} from './booking-notices.js';
import {
  OVERLAP_REFUSALS,
  checkMayRequest,
  holdTime,
  readFacts,
} from './hold-time.js';
import {lockBothSides} from './lock-both-sides.js';
import {BOOKING_FIELDS, findBooking, presentBooking} from './read-bookings.js';

const insertWithNotice = prepared((tx, names) =>
  tx
    .with(tx.$with('notice').as(storeNotice(tx)))
    .insert(bookings)
    .values(Object.fromEntries(names.map(name => [name, given(name)])))
    .returning(BOOKING_FIELDS),
);

// Gives the booking. `settleTerms(services)` lets the caller add a look or
// an agreed price; it is not asked again when the request is a retry.
export async function requestBooking(tx, now, request, settleTerms) {
  const {serviceIds, expectedTotal, ...asked} = request;
  const {customerId, designerId, startsAt} = request;
  const {salonName} = await lockBothSides(tx, customerId, designerId);
  const facts = await readFacts(tx, request);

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

  const booking = {
    ...asked,
    ...(await holdTime(tx, now, facts, {
      designerId,
      startsAt,
      minutes: minutesOf(services),
    })),
    id: randomUUID(),
    recordsShared: asked.profileShared && asked.recordsShared,
    serviceId: serviceIds[0],
    services,
    total,
    salonName,
    lookTitle,
    requestHash,
    status: 'pending',
    steps: [{action: 'request', by: 'customer', at: now, startsAt}],
    createdAt: now,
  };
  const notice = noticeOf({
    side: 'designer',
    kind: 'booking_requested',
    booking,
  });
  const [saved] = await explainViolations(
    insertWithNotice(
      tx,
      Object.assign(noticeValues(now, notice), booking),
      Object.keys(booking),
    ),
    OVERLAP_REFUSALS,
  );
  return presentBooking(saved);
}
