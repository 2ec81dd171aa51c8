import {buffers, eventChannel} from 'redux-saga';
import {
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {api, refreshEverything} from '../../queries/api.js';
import {OFFLINE} from '../../queries/problems.js';
import {
  connectionChanged,
  requestLost,
  selectIsOffline,
} from '../connection.js';
import {backoff} from './backoff.js';
import {waitFor} from './wait-for.js';

// One lost request may be one section's trouble. Only a lost ping is an outage.
function* checkServer() {
  const {error} = yield yield put(
    api.endpoints.ping.initiate(undefined, {track: false}),
  );
  if (error?.code === OFFLINE.code) {
    yield put(connectionChanged({isServerReachable: false}));
  }
}

function* recoverFromOutages() {
  while (true) {
    yield* waitFor(selectIsOffline);
    for (let tries = 0; yield select(selectIsOffline); tries++) {
      yield race([delay(backoff(tries)), take(connectionChanged.match)]);
      yield* checkServer();
    }
    yield put(refreshEverything());
  }
}

export function* watchConnection({network}) {
  yield fork(recoverFromOutages);
  yield takeLeading(requestLost.match, checkServer);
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
