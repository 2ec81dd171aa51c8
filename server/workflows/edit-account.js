import {inTransaction} from '../db/connect.js';
import {readAccount, updateAccount} from '../features/accounts/account.js';
import {refreshListingOf} from '../features/designers/listing.js';

export async function editAccount({db}, user, changes) {
  await inTransaction(db, async tx => {
    await updateAccount(tx, user.id, changes);
    await refreshListingOf(tx, user);
  });
  return readAccount(db, user.id);
}
