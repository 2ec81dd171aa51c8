import {eq, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {inTransaction} from '../../db/connect.js';
import {given, prepared} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {hairProfiles} from '../../db/schema/hair-profiles.js';
import {found} from '../../http/problems.js';
import {updateAccount} from '../accounts/account.js';

const read = prepared(db =>
  db
    .select({
      userId: users.id,
      gender: users.gender,
      ...pick(hairProfiles, 'length thickness volume curl scalp updatedAt'),
      treatments: sql`(
        select coalesce(json_agg(json_build_object('id', id, 'type', type, 'date', date, 'place', place,
          'note', note, 'hasRecord', record_id is not null) order by date desc, id), '[]')
        from treatments where user_id = ${users.id})`,
    })
    .from(users)
    .leftJoin(hairProfiles, eq(hairProfiles.userId, users.id))
    .where(eq(users.id, given('userId'))),
);

export const readHairProfile = async (db, userId) =>
  found(await read(db, {userId}));

export async function saveHairProfile(
  {db, clock},
  {id: userId},
  {gender, ...traits},
) {
  const row = {...traits, userId, updatedAt: clock.now()};
  await inTransaction(db, async tx => {
    await updateAccount(tx, userId, {gender});
    await tx
      .insert(hairProfiles)
      .values(row)
      .onConflictDoUpdate({target: hairProfiles.userId, set: row});
  });
  return readHairProfile(db, userId);
}
