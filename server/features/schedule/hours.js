import {and, eq, gt} from 'drizzle-orm';
import {given, preparedRow} from '../../db/prepared.js';
import {blockedTimes, weeklyHours} from '../../db/schema/schedule.js';
import {found} from '../../http/problems.js';
import {weekOf} from './diary.js';

const read = preparedRow({week: weekOf(given('designerId'))});

export const readWeek = async (db, designerId) =>
  (await read(db, {designerId})).week;

export async function readHours({db, clock}, designer) {
  const week = await readWeek(db, designer.id);
  const daysOff = await db
    .select()
    .from(blockedTimes)
    .where(
      and(
        eq(blockedTimes.designerId, designer.id),
        eq(blockedTimes.kind, 'day_off'),
        gt(blockedTimes.endsAt, clock.now()),
      ),
    )
    .orderBy(blockedTimes.startsAt);
  return {week, daysOff};
}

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
