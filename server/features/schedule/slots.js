// Callers hold the designer's lock.
import {SLOT_MINUTES, endOfVisit} from '@gyeol/domain/free-time';
import {and, eq, gte, inArray, lt, not, sql} from 'drizzle-orm';
import {ONE_ROW, given, prepared} from '../../db/prepared.js';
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

// A WITH clause that claims the free slots of {designerId, startsAt, endsAt}.
export const claimingRun = tx =>
  tx.$with('claimed').as(
    insertRun(tx, true)
      .onConflictDoUpdate({
        target: [slots.designerId, slots.startsAt],
        set: {isBooked: true},
        setWhere: not(slots.isBooked),
      })
      .returning({id: slots.id, startsAt: slots.startsAt}),
  );

// The id of the run's first slot, or null unless claimingRun got every one.
export const firstSlotOfRun = sql`(
  select id from claimed where starts_at = ${given('startsAt')}
    and starts_at + (select count(*) from claimed) * ${slotLength} = ${given('endsAt')})`;

export function checkWholeRun({slotId}) {
  if (!slotId) {
    throw conflict('slot_taken');
  }
}

const claim = prepared(tx =>
  tx.with(claimingRun(tx)).select({slotId: firstSlotOfRun}).from(ONE_ROW),
);

const release = prepared(tx =>
  tx.update(slots).set({isBooked: false}).where(isInRun),
);

// Claims the whole run or throws, and gives its first slot's id.
export async function claimRun(tx, run) {
  const [claimed] = await claim(tx, run);
  checkWholeRun(claimed);
  return claimed.slotId;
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
