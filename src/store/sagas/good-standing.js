import {select, take} from 'redux-saga/effects';
import {accountChanged, isOnHold, selectUser} from '../session.js';

export function* waitForGoodStanding() {
  while (isOnHold(yield select(selectUser))) {
    yield take(accountChanged.match);
  }
}
