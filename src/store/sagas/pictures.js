import {photoIdOf, sizedPhotoUrl} from '@gyeol/domain/photos';
import {buffers} from 'redux-saga';
import {actionChannel, select, take, takeEvery} from 'redux-saga/effects';
import {firstChangeSettled} from '../lookbook-queue.js';
import {isKeptAnswer} from '../offline-copies.js';
import {selectToken, signedIn, signedOut} from '../session.js';
import {attempt} from './attempt.js';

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

// One that fails now is fetched again when its list next syncs.
function* syncPictures({apiUrl, files}) {
  const urls = yield select(selectPictureUrls);
  const token = yield select(selectToken);
  yield* attempt(files.keepOnly, urls.map(photoIdOf));
  for (const url of urls) {
    if (token !== (yield select(selectToken))) {
      return;
    }
    yield* attempt(
      files.keep,
      photoIdOf(url),
      apiUrl + sizedPhotoUrl(url, 'full'),
      {Authorization: `Bearer ${token}`},
    );
  }
}

// Makes the device's pictures follow the offline copies. It outlives a sign-in,
// so that a download which lands after the sign-out's wipe is removed too.
export function* keepPictures(device) {
  yield takeEvery(signedOut.match, () => attempt(device.files.keepOnly, []));
  yield takeEvery(signedOut.match, () => attempt(device.forgetOldUploads));
  const changes = yield actionChannel(
    [isKeptAnswer, firstChangeSettled.match, signedIn.match, signedOut.match],
    buffers.sliding(1),
  );
  while (true) {
    yield take(changes);
    yield* syncPictures(device);
  }
}
