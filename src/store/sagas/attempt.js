import {call} from 'redux-saga/effects';

// A locked keychain or a full disk must not end the saga that met it.
// Gives whether the call worked.
export function* attempt(action, ...values) {
  try {
    yield call(action, ...values);
    return true;
  } catch {
    return false;
  }
}
