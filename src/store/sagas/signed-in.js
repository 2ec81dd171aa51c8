import {all, call, put, race, take, takeLatest} from 'redux-saga/effects';
import {accountApi} from '../../queries/account.js';
import {api} from '../../queries/api.js';
import {signedIn, signedOut} from '../session.js';
import {stayLive} from './live.js';
import {syncLookbook} from './lookbook.js';
import {keepOfflineCopies} from './offline.js';

function* whileSignedIn(device) {
  yield put(accountApi.endpoints.account.initiate());
  yield all(
    [stayLive, syncLookbook, keepOfflineCopies].map(saga => call(saga, device)),
  );
}

function* runSession(device) {
  yield race([take(signedOut.match), call(whileSignedIn, device)]);
  yield put(api.util.resetApiState());
}

export function* runSessions(device) {
  yield takeLatest(signedIn.match, runSession, device);
}
