import {and, eq, gt} from 'drizzle-orm';
import {given, preparedQuery, preparedRow} from '../../db/prepared.js';
import {blockedTimes, weeklyHours} from '../../db/schema/schedule.js';
import {found} from '../../http/problems.js';
import {weekOf} from './diary.js';

const read = preparedRow({week: weekOf(given('designerId'))});

export const readWeek = async (db, designerId) =>
  (await read(db, {designerId})).week;

const readDaysOff = preparedQuery((db, designerId, now) =>
  db
    .select()
    .from(blockedTimes)
    .where(
      and(
        eq(blockedTimes.designerId, designerId),
        eq(blockedTimes.kind, 'day_off'),
        gt(blockedTimes.endsAt, now),
      ),
    )
    .orderBy(blockedTimes.startsAt),
);

export const readHours = async ({db, clock}, designer) => ({
  week: await readWeek(db, designer.id),
  daysOff: await readDaysOff(db, designer.id, clock.now()),
});

export async function saveWeek(tx, designerId, week) {
  await tx
    .insert(weeklyHours)
    .values({designerId, week})
    .onConflictDoUpdate({target: weeklyHours.designerId, set: {week}});
  return {week};
}

export const addBlock = async (tx, designerId, block) =>
  found(
    await tx
      .insert(blockedTimes)
      .values({...block, designerId})
      .returning(),
  );

export const removeBlock = async ({db}, designer, blockId) =>
  found(
    await db
      .delete(blockedTimes)
      .where(
        and(
          eq(blockedTimes.id, blockId),
          eq(blockedTimes.designerId, designer.id),
        ),
      )
      .returning(),
  );
