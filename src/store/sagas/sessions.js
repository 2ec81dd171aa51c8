import {buffers} from 'redux-saga';
import {actionChannel, call, put, select, take} from 'redux-saga/effects';
import {ALLERGIES_ENTRY} from '../../queries/hair-profile.js';
import {wipeOwed} from '../preferences.js';
import {
  accountChanged,
  selectToken,
  sessionLost,
  signedIn,
  signedOut,
} from '../session.js';
import {attempt} from './attempt.js';

export const SESSION_ENTRY = 'session';

function* restoreSession(keychain) {
  const saved = JSON.parse(yield call(keychain.get, SESSION_ENTRY));
  if (saved) {
    yield put(signedIn(saved));
  }
}

function* writeSession(keychain) {
  const {token, user} = yield select(state => state.session);
  if (!token) {
    yield put(wipeOwed(!(yield* attempt(keychain.remove, SESSION_ENTRY))));
    yield* attempt(keychain.remove, ALLERGIES_ENTRY);
  } else if (
    yield* attempt(keychain.set, SESSION_ENTRY, JSON.stringify({token, user}))
  ) {
    yield put(wipeOwed(false));
  }
}

// One write at a time, so that a slow save cannot land after a sign-out's wipe.
export function* keepSession({keychain}) {
  const isWipeOwed = yield select(state => state.preferences.isWipeOwed);
  yield* attempt(isWipeOwed ? writeSession : restoreSession, keychain);
  if (!(yield select(selectToken))) {
    yield put(sessionLost());
  }
  const changes = yield actionChannel(
    [signedIn.match, accountChanged.match, signedOut.match],
    buffers.sliding(1),
  );
  while (true) {
    yield take(changes);
    yield* writeSession(keychain);
  }
}
