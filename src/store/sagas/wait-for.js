import {select, take} from 'redux-saga/effects';

// Gives what `selector` finds, as soon as it finds anything.
export function* waitFor(selector) {
  while (!(yield select(selector))) {
    yield take();
  }
  return yield select(selector);
}
