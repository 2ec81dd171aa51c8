// What a new request and a move have in common. Callers hold the customer's
// lock and the designer's, so the facts read here stay true until they commit.
import {MOST_PENDING_REQUESTS, deadlineFor} from '@gyeol/domain/booking';
import {canStartAt, endOfVisit, slotAt} from '@gyeol/domain/free-time';
import {dayOf} from '@gyeol/domain/korean-time';
import {overlap} from '@gyeol/domain/schedule';
import {sql} from 'drizzle-orm';
import {given, preparedRow} from '../../db/prepared.js';
import {isLiveBooking, isPendingBooking} from '../../db/schema/bookings.js';
import {conflict, forbidden, notFound} from '../../http/problems.js';
import {isBlockedBetween} from '../accounts/blocks.js';
import {diaryValues} from '../schedule/diary.js';
import {OFFER_QUESTIONS} from '../schedule/free-times.js';

export const OVERLAP_REFUSALS = {
  bookings_designer_overlap: () => conflict('slot_taken'),
  bookings_customer_overlap: () => conflict('visits_overlap'),
};

const read = preparedRow({
  ...OFFER_QUESTIONS,
  isBlocked: isBlockedBetween(given('customerId'), given('designerId')),
  pendingCount: sql`(
    select count(*)::int from bookings where customer_id = ${given('customerId')} and ${isPendingBooking})`,
  otherVisits: sql`(
    select coalesce(json_agg(json_build_object('startsAt', starts_at, 'endsAt', ends_at)), '[]') from bookings
    where customer_id = ${given('customerId')} and ${isLiveBooking} and id is distinct from ${given('movingId')}
      and starts_at >= ${given('diaryFrom')} and starts_at < ${given('diaryTo')})`,
  firstTry: sql`(
    select json_build_object('id', id, 'requestHash', request_hash) from bookings
    where customer_id = ${given('customerId')} and idempotency_key = ${given('idempotencyKey')})`,
});

export function readFacts(
  tx,
  {customerId, designerId, startsAt, idempotencyKey = null, movingId = null},
) {
  const day = dayOf(startsAt);
  return read(tx, {
    customerId,
    designerId,
    idempotencyKey,
    movingId,
    ...diaryValues({from: day, to: day}),
  });
}

export function checkMayRequest({isVisible, isBlocked, pendingCount}) {
  if (!isVisible) {
    throw notFound('designer_unavailable');
  }
  if (isBlocked) {
    throw forbidden('blocked');
  }
  if (pendingCount >= MOST_PENDING_REQUESTS) {
    throw conflict('too_many_pending', {max: MOST_PENDING_REQUESTS});
  }
}

// A block may cover exactly the same slots, so only one such range is dropped.
export function diaryWithout({week, busy}, {startsAt, endsAt}) {
  const own = busy.findIndex(
    ([first, end]) => first === slotAt(startsAt) && end === slotAt(endsAt),
  );
  return {week, busy: busy.filter((_, index) => index !== own)};
}

// Gives the booking's times, if both sides are free. The caller claims the slots.
export function planVisit(now, {diary, otherVisits}, {startsAt, minutes}) {
  if (!canStartAt({...diary, busy: []}, startsAt, minutes, now)) {
    throw conflict('time_not_offered', {
      errors: [{field: 'startsAt', code: 'invalid'}],
    });
  }
  if (!canStartAt(diary, startsAt, minutes, now)) {
    throw conflict('slot_taken');
  }
  const endsAt = endOfVisit(startsAt, minutes);
  // Left to the constraint, this could deadlock with the other visit's confirmation.
  if (otherVisits.some(visit => overlap(visit, {startsAt, endsAt}))) {
    throw conflict('visits_overlap');
  }
  return {startsAt, endsAt, respondBy: deadlineFor(startsAt, now)};
}
