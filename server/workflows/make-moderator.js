import {EMAIL} from '@gyeol/domain/fields';
import {eq} from 'drizzle-orm';
import {inTransaction} from '../db/connect.js';
import {users} from '../db/schema/accounts.js';
import {bookings} from '../db/schema/bookings.js';
import {consultations} from '../db/schema/consultations.js';
import {endAllSessions} from '../features/accounts/sessions.js';
import {SetupError} from '../settings.js';

// An account has one role, so a customer's or designer's things would be stranded.
const isUnusedCustomer = async (tx, user) =>
  user.role === 'customer' &&
  !user.suspendedAt &&
  !user.deletionRequestedAt &&
  (await tx.$count(bookings, eq(bookings.customerId, user.id))) === 0 &&
  (await tx.$count(consultations, eq(consultations.customerId, user.id))) === 0;

// A moderator signs up like anyone else, so her identity is verified too.
export const makeModerator = ({db}, typed) =>
  inTransaction(db, async tx => {
    const {value: email = ''} = EMAIL.read(typed);
    const [user] = await tx
      .select()
      .from(users)
      .where(eq(users.email, email))
      .for('update');
    if (!user) {
      throw new SetupError(
        `No account has the address ${typed}. Sign up in the app first, as a customer.`,
      );
    }
    if (user.role === 'admin') {
      return email;
    }
    if (!(await isUnusedCustomer(tx, user))) {
      throw new SetupError(
        `${email} is in use. Only a customer in good standing, with no bookings or consultations, can become a moderator.`,
      );
    }
    await tx.update(users).set({role: 'admin'}).where(eq(users.id, user.id));
    await endAllSessions(tx, user.id);
    return email;
  });
