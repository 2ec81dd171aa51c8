import {buffers, eventChannel} from 'redux-saga';
import {
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {api, refreshEverything} from '../../queries/api.js';
import {connectionChanged, selectIsOffline} from '../connection.js';
import {backoff} from './backoff.js';

export function* waitUntilOffline(isOffline) {
  while ((yield select(selectIsOffline)) !== isOffline) {
    yield take(connectionChanged.match);
  }
}

function* recoverFromOutages() {
  while (true) {
    yield* waitUntilOffline(true);
    for (let tries = 0; yield select(selectIsOffline); tries++) {
      yield race([delay(backoff(tries)), take(connectionChanged.match)]);
      yield yield put(api.endpoints.ping.initiate(undefined, {track: false}));
    }
    yield put(refreshEverything());
  }
}

export function* watchConnection({network}) {
  yield fork(recoverFromOutages);
  yield takeEvery(
    eventChannel(
      emit => network.watch(hasNetwork => emit({hasNetwork})),
      buffers.sliding(1),
    ),
    function* (change) {
      yield put(connectionChanged(change));
    },
  );
}
