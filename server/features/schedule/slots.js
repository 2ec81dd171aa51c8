// Callers hold the designer's lock.
import {SLOT_MINUTES, endOfVisit, slotAt} from '@gyeol/domain/free-time';
import {and, eq, gte, inArray, lt, not, sql} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {availabilitySlots as slots} from '../../db/schema/schedule.js';
import {conflict} from '../../http/problems.js';

const slotLength = sql.raw(`interval '${SLOT_MINUTES} minutes'`);

const isInRun = and(
  eq(slots.designerId, given('designerId')),
  gte(slots.startsAt, given('startsAt')),
  lt(slots.startsAt, given('endsAt')),
);

const insertRun = (tx, isBooked) =>
  tx.insert(slots).select(sql`
    select gen_random_uuid(), ${given('designerId')}::uuid, start, start + ${slotLength}, ${isBooked}::boolean
    from generate_series(
      ${given('startsAt')}::timestamptz, ${given('endsAt')}::timestamptz - ${slotLength}, ${slotLength}
    ) as start`);

const makeMissing = prepared(tx => insertRun(tx, false).onConflictDoNothing());

const claimFree = prepared(tx =>
  insertRun(tx, true)
    .onConflictDoUpdate({
      target: [slots.designerId, slots.startsAt],
      set: {isBooked: true},
      setWhere: not(slots.isBooked),
    })
    .returning({id: slots.id, startsAt: slots.startsAt}),
);

const release = prepared(tx =>
  tx.update(slots).set({isBooked: false}).where(isInRun),
);

// Claims the whole run or throws, and gives its first slot's id.
export async function claimRun(tx, run) {
  const claimed = await claimFree(tx, run);
  if (claimed.length !== slotAt(run.endsAt) - slotAt(run.startsAt)) {
    throw conflict('slot_taken');
  }
  return claimed.find(({startsAt}) => slotAt(startsAt) === slotAt(run.startsAt))
    .id;
}

// Makes the slots that begin at these times exist, without claiming them.
export async function slotIdsAt(tx, designerId, times) {
  for (const startsAt of times) {
    await makeMissing(tx, {
      designerId,
      startsAt,
      endsAt: endOfVisit(startsAt, SLOT_MINUTES),
    });
  }
  const rows = await tx
    .select({id: slots.id})
    .from(slots)
    .where(
      and(eq(slots.designerId, designerId), inArray(slots.startsAt, times)),
    )
    .orderBy(slots.startsAt);
  return rows.map(({id}) => id);
}

export const freeRun = (tx, {designerId, startsAt, endsAt}) =>
  release(tx, {designerId, startsAt, endsAt});
