import {publicPhotoUrl} from '@gyeol/domain/photos';
import {eq, getTableColumns} from 'drizzle-orm';
import {given, prepared, preparedQuery} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {checkAccess} from '../../http/access.js';
import {found} from '../../http/problems.js';

const readRow = preparedQuery((db, userId) =>
  db
    .select({
      ...getTableColumns(users),
      verificationStatus: designerProfiles.verificationStatus,
      photoId: designerProfiles.photoId,
    })
    .from(users)
    .leftJoin(designerProfiles, eq(designerProfiles.userId, users.id))
    .where(eq(users.id, userId)),
);

export async function readAccount(db, userId) {
  const {photoId, ...account} = found(await readRow(db, userId));
  return {
    ...account,
    verificationId: undefined,
    photoUrl: publicPhotoUrl(photoId),
  };
}

// Setting the id keeps an empty list of changes valid.
export const updateAccount = (tx, userId, changes) =>
  tx
    .update(users)
    .set({...changes, id: userId})
    .where(eq(users.id, userId));

export const selectLockedAccount = tx =>
  tx
    .select({
      id: users.id,
      suspendedAt: users.suspendedAt,
      deletionRequestedAt: users.deletionRequestedAt,
    })
    .from(users)
    .where(eq(users.id, given('userId')))
    .for('no key update');

const lockRow = prepared(selectLockedAccount);

// Puts one person's writes in a line, and stops any that a suspension or
// deletion overtook. Take it before a designer's lock, never after.
export async function lockActiveAccount(tx, userId) {
  const [account] = await lockRow(tx, {userId});
  checkAccess('member', account);
}

export const deleteAccount = (tx, userId) =>
  tx.delete(users).where(eq(users.id, userId));
