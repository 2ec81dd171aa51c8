import {inTransaction} from '../db/connect.js';
import {readAccount, updateAccount} from '../features/accounts/account.js';
import {endAllSessions} from '../features/accounts/sessions.js';
import {annulBookings} from '../features/bookings/annul-bookings.js';
import {
  refreshListing,
  refreshListingOf,
} from '../features/designers/listing.js';
import {withholdWorksShowing} from '../features/portfolio/edit-works.js';
import {refreshSummariesFor} from '../features/reviews/moderate-reviews.js';

async function setLeaving(tx, user, deletionRequestedAt) {
  await updateAccount(tx, user.id, {deletionRequestedAt});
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
