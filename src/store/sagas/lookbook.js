import {delay, put, select, take} from 'redux-saga/effects';
import {isPassing} from '../../queries/problems.js';
import {savedApi} from '../../queries/saved.js';
import {firstChangeSettled, lookDeleted, lookSaved} from '../lookbook-queue.js';
import {backoff} from './backoff.js';
import {waitUntilOffline} from './connection.js';

const {lookbook, saveLook, deleteLook} = savedApi.endpoints;

const selectFirstChange = state => state.lookbookQueue.changes[0];

function* send({type, item: {id, styleId, portfolioItemId, photoId, note}}) {
  const request =
    type === 'save'
      ? saveLook.initiate(
          {id, styleId, portfolioItemId, photoId, note},
          {track: false},
        )
      : deleteLook.initiate({id}, {track: false});
  for (let failures = 0; ; failures++) {
    yield* waitUntilOffline(false);
    const {data, error} = yield yield put(request);
    if (!error || !isPassing(error)) {
      return {savedId: data?.id, problem: error};
    }
    yield delay(backoff(failures));
  }
}

export function* syncLookbook() {
  while (true) {
    while (!(yield select(selectFirstChange))) {
      yield take([lookSaved.match, lookDeleted.match]);
    }
    const outcome = yield* send(yield select(selectFirstChange));
    // The change stays laid over the list until the list has it, so nothing blinks.
    yield yield put(savedApi.util.getRunningQueryThunk('lookbook'));
    yield yield put(
      lookbook.initiate(undefined, {subscribe: false, forceRefetch: true}),
    );
    yield put(firstChangeSettled(outcome));
  }
}
