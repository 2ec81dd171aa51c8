import {
  MOST_SUGGESTIONS,
  SUGGESTION_LIFETIME,
  suggestionStateOf,
} from '@gyeol/domain/consultations';
import {canStartAt, slotAt} from '@gyeol/domain/free-time';
import {after, dayOf} from '@gyeol/domain/korean-time';
import {and, eq, sql} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {
  answers,
  bookingSuggestions,
  consultations,
} from '../../db/schema/consultations.js';
import {isShown} from '../../db/visibility.js';
import {conflict, found, invalid} from '../../http/problems.js';
import {lockDesigner} from '../designers/lock-designer.js';
import {readMenu} from '../designers/menu.js';
import {readDiaries} from '../schedule/diary.js';
import {pickServices} from '../schedule/free-times.js';
import {slotIdsAt} from '../schedule/slots.js';
import {announce, recordActivity} from './activity.js';
import {enterOwnAnswer} from './exchange.js';

// A row of booking_suggestions, with its service and times as they are today.
export const suggestionJson = sql`json_build_object(
  'id', booking_suggestions.id, 'answerId', answer_id, 'serviceId', booking_suggestions.service_id,
  'price', booking_suggestions.price, 'slotIds', slot_ids,
  'expiresAt', expires_at, 'createdAt', booking_suggestions.created_at,
  'bookingId', (select id from bookings where suggestion_id = booking_suggestions.id),
  'times', array(select starts_at from availability_slots where id = any(slot_ids) order by starts_at),
  'service', (
    select json_build_object('name', name, 'price', services.price, 'durationMin', duration_min, 'isOffered', archived_at is null)
    from services where services.id = booking_suggestions.service_id))`;

export function daysSpanning(times) {
  const days = times.map(dayOf).sort();
  return {from: days[0], to: days.at(-1)};
}

// Callers hold the designer's lock.
export async function insertSuggestion(
  tx,
  now,
  {id: answerId, designerId},
  {serviceId, price, times},
) {
  if (
    (await tx.$count(
      bookingSuggestions,
      eq(bookingSuggestions.answerId, answerId),
    )) >= MOST_SUGGESTIONS
  ) {
    throw conflict('list_full', {max: MOST_SUGGESTIONS});
  }
  const [{durationMin}] = pickServices(await readMenu(tx, designerId), [
    serviceId,
  ]);
  const diary = (await readDiaries(tx, [designerId], daysSpanning(times))).get(
    designerId,
  );
  if (!times.every(time => canStartAt(diary, time, durationMin, now))) {
    throw conflict('time_not_offered');
  }
  const slotIds = await slotIdsAt(tx, designerId, times);
  const [{id}] = await tx
    .insert(bookingSuggestions)
    .values({
      answerId,
      serviceId,
      price,
      slotIds,
      expiresAt: after(now, SUGGESTION_LIFETIME),
      createdAt: now,
    })
    .returning();
  return {answerId, suggestionId: id};
}

export async function suggestBooking(ctx, designer, answerId, draft) {
  const now = ctx.clock.now();
  const {exchange, ids} = await inTransaction(ctx.db, async tx => {
    await lockDesigner(tx, designer.id);
    const entered = await enterOwnAnswer(tx, designer, answerId);
    const {consultationId, customerId, answer} = entered;
    await recordActivity(tx, now, {
      consultationId,
      fromId: designer.id,
      toId: customerId,
      kind: 'consultation_suggestion',
    });
    return {
      exchange: entered,
      ids: await insertSuggestion(tx, now, answer, draft),
    };
  });
  await announce(ctx, exchange, {'suggestion:new': ids});
  return {id: ids.suggestionId};
}

// The booking's services with the suggested price, taken from our own row.
export async function applySuggestion(
  tx,
  now,
  {suggestionId, customerId, designerId, startsAt},
  services,
) {
  const {suggestion} = found(
    await tx
      .select({suggestion: suggestionJson})
      .from(bookingSuggestions)
      .innerJoin(answers, eq(answers.id, bookingSuggestions.answerId))
      .innerJoin(consultations, eq(consultations.id, answers.consultationId))
      .where(
        and(
          eq(bookingSuggestions.id, suggestionId),
          eq(consultations.customerId, customerId),
          eq(answers.designerId, designerId),
          isShown(answers.moderation),
        ),
      ),
  );
  const state = suggestionStateOf(suggestion, now);
  if (state !== 'open') {
    throw state === 'used'
      ? conflict('suggestion_used')
      : conflict('suggestion_expired');
  }
  if (!services.some(({id}) => id === suggestion.serviceId)) {
    throw invalid('serviceIds');
  }
  if (!suggestion.times.map(slotAt).includes(slotAt(startsAt))) {
    throw invalid('startsAt');
  }
  return services.map(service =>
    service.id === suggestion.serviceId
      ? {...service, price: suggestion.price}
      : service,
  );
}
