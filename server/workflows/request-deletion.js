import {and, eq, isNotNull} from 'drizzle-orm';
import {inTransaction} from '../db/connect.js';
import {bookings} from '../db/schema/bookings.js';
import {readAccount, updateAccount} from '../features/accounts/account.js';
import {endAllSessions} from '../features/accounts/sessions.js';
import {annulBookings} from '../features/bookings/annul-bookings.js';
import {
  refreshListing,
  refreshListingOf,
} from '../features/designers/listing.js';
import {lockDesigner} from '../features/designers/lock-designer.js';
import {withholdWorksShowing} from '../features/portfolio/edit-works.js';
import {refreshSummariesFor} from '../features/reviews/moderate-reviews.js';

// Her reviews, works and bookings each touch some of these designers. Taking
// them all first, in one order, keeps two people's leaving from deadlocking.
export async function lockDesignersOf(tx, customerId) {
  const booked = await tx
    .selectDistinct({designerId: bookings.designerId})
    .from(bookings)
    .where(
      and(eq(bookings.customerId, customerId), isNotNull(bookings.designerId)),
    )
    .orderBy(bookings.designerId);
  for (const {designerId} of booked) {
    await lockDesigner(tx, designerId);
  }
}

async function setLeaving(tx, user, deletionRequestedAt) {
  await updateAccount(tx, user.id, {deletionRequestedAt});
  await lockDesignersOf(tx, user.id);
  await refreshListingOf(tx, user);
  await refreshSummariesFor(tx, user.id);
  for (const designerId of await withholdWorksShowing(
    tx,
    user.id,
    deletionRequestedAt !== null,
  )) {
    await refreshListing(tx, designerId);
  }
}

export const requestDeletion = ({db, clock}, user) =>
  inTransaction(db, async tx => {
    const now = clock.now();
    await setLeaving(tx, user, user.deletionRequestedAt ?? now);
    await annulBookings(tx, now, user.id, {startingAfter: now});
    await endAllSessions(tx, user.id);
  });

export async function undoDeletion({db}, user) {
  await inTransaction(db, tx => setLeaving(tx, user, null));
  return readAccount(db, user.id);
}
