import {
  all,
  call,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {accountApi} from '../../queries/account.js';
import {api} from '../../queries/api.js';
import {ALLERGIES_ENTRY} from '../../queries/hair-profile.js';
import {
  accountChanged,
  selectToken,
  selectUser,
  signedIn,
  signedOut,
} from '../session.js';
import {stayLive} from './live.js';
import {syncLookbook} from './lookbook.js';
import {keepOfflineCopies} from './offline.js';

export const SESSION_ENTRY = 'session';

function* saveSession({keychain}) {
  const saved = {
    token: yield select(selectToken),
    user: yield select(selectUser),
  };
  yield call(keychain.set, SESSION_ENTRY, JSON.stringify(saved));
}

function* whileSignedIn(device) {
  yield takeEvery(accountChanged.match, saveSession, device);
  yield put(accountApi.endpoints.account.initiate());
  yield all(
    [saveSession, stayLive, syncLookbook, keepOfflineCopies].map(saga =>
      call(saga, device),
    ),
  );
}

function* wipeDevice({keychain, files}) {
  yield put(api.util.resetApiState());
  yield all([
    call(keychain.remove, SESSION_ENTRY),
    call(keychain.remove, ALLERGIES_ENTRY),
    call(files.keepOnly, []),
  ]);
}

export function* runSessions(device) {
  const saved = yield call(device.keychain.get, SESSION_ENTRY);
  yield put(saved ? signedIn(JSON.parse(saved)) : signedOut());
  while (true) {
    if (!(yield select(selectToken))) {
      yield take(signedIn.match);
    }
    yield race([call(whileSignedIn, device), take(signedOut.match)]);
    yield call(wipeDevice, device);
  }
}
