import {delay, put} from 'redux-saga/effects';
import {isAccountHold, isPassing} from '../../queries/problems.js';
import {savedApi} from '../../queries/saved.js';
import {selectIsOffline} from '../connection.js';
import {firstChangeSent, firstChangeSettled} from '../lookbook-queue.js';
import {selectIsInGoodStanding} from '../session.js';
import {backoff} from './backoff.js';
import {waitFor} from './wait-for.js';

const {saveLook, deleteLook} = savedApi.endpoints;

const selectChangeToSend = state =>
  !selectIsOffline(state) &&
  selectIsInGoodStanding(state) &&
  state.lookbookQueue.changes[0];

const requestFor = ({
  type,
  item: {id, styleId, portfolioItemId, photoId, note},
}) =>
  type === 'save'
    ? saveLook.initiate(
        {id, styleId, portfolioItemId, photoId, note},
        {track: false},
      )
    : deleteLook.initiate({id}, {track: false});

export function* syncLookbook() {
  let failures = 0;
  while (true) {
    const change = yield* waitFor(selectChangeToSend);
    yield put(firstChangeSent());
    const {data: saved, error: problem} = yield yield put(requestFor(change));
    if (problem && (isPassing(problem) || isAccountHold(problem))) {
      yield delay(backoff(failures++));
    } else {
      failures = 0;
      // A list that was asked for before this change would overwrite it.
      yield yield put(savedApi.util.getRunningQueryThunk('lookbook'));
      yield put(firstChangeSettled({id: change.item.id, saved, problem}));
    }
  }
}
