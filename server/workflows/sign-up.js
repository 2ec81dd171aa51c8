import {inTransaction} from '../db/connect.js';
import {createAccount} from '../features/accounts/create-account.js';
import {signInAs} from '../features/accounts/sign-in.js';
import {openProfile} from '../features/designers/own-profile.js';
import {forbidden} from '../http/problems.js';

export async function signUp(ctx, form) {
  const account = await inTransaction(ctx.db, async tx => {
    const user = await createAccount(tx, ctx.clock.now(), form);
    if (user?.role === 'designer') {
      await openProfile(tx, user);
    }
    return user;
  });
  if (!account) {
    throw forbidden('already_registered');
  }
  return signInAs(ctx, account.id);
}
