import {photoIdOf, sizedPhotoUrl} from '@gyeol/domain/photos';
import {call, delay, put, select, takeLatest} from 'redux-saga/effects';
import {bookingsApi} from '../../queries/bookings.js';
import {hairProfileApi} from '../../queries/hair-profile.js';
import {recordsApi} from '../../queries/records.js';
import {savedApi} from '../../queries/saved.js';
import {isKeptAnswer} from '../offline-copies.js';
import {selectToken, selectUser} from '../session.js';
import {waitForGoodStanding} from './good-standing.js';

const SETTLING_TIME = 300;

function selectPictureUrls({offlineCopies}) {
  const {
    lookbook = [],
    hairRecords = [],
    upcomingAppointments = [],
    pastAppointments = [],
  } = offlineCopies;
  const urls = [
    ...lookbook.map(item => item.imageUrl),
    ...[...upcomingAppointments, ...pastAppointments].flatMap(
      ({designer, look}) => [designer?.photoUrl, look?.imageUrl],
    ),
    ...hairRecords.flatMap(record => [
      ...record.photoUrls,
      ...record.ownPhotoUrls,
      record.beforePhotoUrl,
      record.look?.imageUrl,
    ]),
  ];
  return [...new Set(urls.filter(Boolean))];
}

function* keepPictures({apiUrl, files}) {
  yield delay(SETTLING_TIME);
  const urls = yield select(selectPictureUrls);
  const headers = {Authorization: `Bearer ${yield select(selectToken)}`};
  yield call(files.keepOnly, urls.map(photoIdOf));
  for (const url of urls) {
    // One that fails now is fetched again when its list next syncs.
    yield files
      .keep(photoIdOf(url), apiUrl + sizedPhotoUrl(url, 'full'), headers)
      .catch(() => {});
  }
}

// Subscribed for the whole sign-in, so that the copies are there even if she
// has not opened their screens.
export function* keepOfflineCopies(device) {
  yield* waitForGoodStanding();
  if ((yield select(selectUser)).role !== 'customer') {
    return;
  }
  yield takeLatest(isKeptAnswer, keepPictures, device);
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
