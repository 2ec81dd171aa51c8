import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import createSagaMiddleware from 'redux-saga';
import {api} from '../queries/api.js';
import {connection} from './connection.js';
import {lookbookQueue} from './lookbook-queue.js';
import {offlineCopies} from './offline-copies.js';
import {preferences} from './preferences.js';
import {recentSearches} from './recent-searches.js';
import {watchConnection} from './sagas/connection.js';
import {keepPictures} from './sagas/pictures.js';
import {keepSession} from './sagas/sessions.js';
import {runSessions} from './sagas/signed-in.js';
import {session, signedIn, signedOut} from './session.js';

const slices = combineSlices(
  api,
  session,
  connection,
  preferences,
  recentSearches,
  offlineCopies,
  lookbookQueue,
);

const isChangeOfPerson = (state, action) =>
  signedOut.match(action) ||
  (signedIn.match(action) &&
    action.payload.user.id !== state.offlineCopies.ownerId);

// Whoever comes next starts with only what belongs to the device. After a lost
// sign-in, unsent changes wait to see whether that is the same person.
const leftOver = (state, {keepsUnsent} = {}) => ({
  preferences: state.preferences,
  connection: {...state.connection, latestNotice: null},
  api: api.reducer(state.api, api.util.resetApiState()),
  ...(keepsUnsent && {
    offlineCopies: {ownerId: state.offlineCopies.ownerId},
    lookbookQueue: state.lookbookQueue,
  }),
});

const reducer = (state, action) =>
  slices(
    isChangeOfPerson(state, action) ? leftOver(state, action.payload) : state,
    action,
  );

// The last one restores the sign-in, which the others are by then waiting for.
const SAGAS = [watchConnection, keepPictures, runSessions, keepSession];

export function createStore(device) {
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'gyeol',
        version: 1,
        storage: device.storage,
        // A time-out would start empty, and then overwrite the unsent queue.
        timeout: 0,
        whitelist: [
          preferences,
          recentSearches,
          offlineCopies,
          lookbookQueue,
        ].map(({name}) => name),
      },
      reducer,
    ),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: device},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware, sagas),
  });
  persistStore(store, null, () =>
    SAGAS.forEach(saga => sagas.run(saga, device)),
  );
  return store;
}
