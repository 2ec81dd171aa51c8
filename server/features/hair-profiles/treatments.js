import {MOST_OWN_TREATMENTS} from '@gyeol/domain/hair-profile';
import {dayOf} from '@gyeol/domain/korean-time';
import {and, eq, isNull} from 'drizzle-orm';
import {treatments} from '../../db/schema/hair-profiles.js';
import {conflict, found, invalid} from '../../http/problems.js';

const isOwnEntryOf = user =>
  and(eq(treatments.userId, user.id), isNull(treatments.recordId));

export async function addTreatment({db, clock}, user, entry) {
  if (entry.date > dayOf(clock.now())) {
    throw invalid('date', 'in_the_future');
  }
  if (
    (await db.$count(treatments, isOwnEntryOf(user))) >= MOST_OWN_TREATMENTS
  ) {
    throw conflict('list_full', {max: MOST_OWN_TREATMENTS});
  }
  return found(
    await db
      .insert(treatments)
      .values({...entry, userId: user.id})
      .returning(),
  );
}

export const deleteTreatment = async ({db}, user, id) =>
  found(
    await db
      .delete(treatments)
      .where(and(eq(treatments.id, id), isOwnEntryOf(user)))
      .returning(),
  );

export const forgetTreatmentsOf = (tx, recordId) =>
  tx.delete(treatments).where(eq(treatments.recordId, recordId));

// A record gives the profile its types and its date, and nothing more.
export async function noteTreatmentsOf(
  tx,
  {id: recordId, customerId, visitedAt, serviceTypes, formulas},
) {
  const types =
    formulas.colour?.bleachRounds > 0
      ? [...serviceTypes, 'bleach']
      : serviceTypes;
  await forgetTreatmentsOf(tx, recordId);
  await tx.insert(treatments).values(
    types.map(type => ({
      type,
      recordId,
      userId: customerId,
      date: dayOf(visitedAt),
      place: 'gyeol',
    })),
  );
}
