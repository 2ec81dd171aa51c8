import {isNotNull, sql} from 'drizzle-orm';
import {prepared} from '../../db/prepared.js';
import {checkAccess} from '../../http/access.js';
import {found} from '../../http/problems.js';
import {selectLockedAccount} from '../accounts/account.js';
import {selectLockedDesigner} from '../designers/lock-designer.js';

// The designer's half refers to the locked account, so it cannot run first.
const lockRows = prepared(tx => {
  const account = selectLockedAccount(tx).as('account');
  const designer = selectLockedDesigner(tx, isNotNull(account.id));
  return tx
    .select()
    .from(account)
    .leftJoinLateral(designer.as('designer'), sql`true`);
});

// lockActiveAccount, then lockDesigner, in one trip to the database.
export async function lockBothSides(tx, customerId, designerId) {
  const [locked] = await lockRows(tx, {userId: customerId, designerId});
  checkAccess('member', locked?.account);
  return found([locked.designer]);
}
