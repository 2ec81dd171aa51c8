import {inTransaction} from '../db/connect.js';
import {requestBooking} from '../features/bookings/request-booking.js';
import {applySuggestion} from '../features/consultations/suggestions.js';
import {findVisibleWork} from '../features/portfolio/read-works.js';
import {conflict} from '../http/problems.js';

async function titleOfLook(tx, {portfolioItemId, designerId}) {
  const work = await findVisibleWork(tx, portfolioItemId);
  if (work?.designerId !== designerId) {
    throw conflict('look_unavailable');
  }
  return work.title;
}

// A booking, with the look that she picked or the price that she was offered.
export function bookVisit({db, clock}, request) {
  const now = clock.now();
  return inTransaction(db, tx =>
    requestBooking(tx, now, request, async services => ({
      services: request.suggestionId
        ? await applySuggestion(tx, now, request, services)
        : services,
      lookTitle: request.portfolioItemId && (await titleOfLook(tx, request)),
    })),
  );
}
