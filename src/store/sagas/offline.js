import {put, select} from 'redux-saga/effects';
import {bookingsApi} from '../../queries/bookings.js';
import {hairProfileApi} from '../../queries/hair-profile.js';
import {recordsApi} from '../../queries/records.js';
import {savedApi} from '../../queries/saved.js';
import {selectIsInGoodStanding, selectUser} from '../session.js';
import {waitFor} from './wait-for.js';

// Subscribed for the whole sign-in, so that the copies are there even if she
// has not opened their screens.
export function* keepOfflineCopies() {
  yield* waitFor(selectIsInGoodStanding);
  if ((yield select(selectUser)).role !== 'customer') {
    return;
  }
  for (const endpoint of [
    savedApi.endpoints.lookbook,
    savedApi.endpoints.scraps,
    recordsApi.endpoints.hairRecords,
    hairProfileApi.endpoints.hairProfile,
    hairProfileApi.endpoints.allergies,
    bookingsApi.endpoints.upcomingAppointments,
    bookingsApi.endpoints.pastAppointments,
  ]) {
    yield put(endpoint.initiate());
  }
}
