import {createSlice, isFulfilled} from '@reduxjs/toolkit';
import {firstChangeSettled, withItem, withoutItem} from './lookbook-queue.js';
import {signedIn} from './session.js';

// The only server answers that are written to the device's storage.
const KEPT_QUERIES = [
  'lookbook',
  'hairRecords',
  'hairProfile',
  'upcomingAppointments',
  'pastAppointments',
];

export const isKeptAnswer = action =>
  isFulfilled(action) && KEPT_QUERIES.includes(action.meta.arg.endpointName);

export const offlineCopies = createSlice({
  name: 'offlineCopies',
  initialState: {ownerId: null},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload}) => {
        state.ownerId = payload.user.id;
      })
      .addCase(firstChangeSettled, (state, {payload: {id, saved, problem}}) => {
        if (!problem) {
          const {lookbook = []} = state;
          state.lookbook = saved
            ? withItem(lookbook, saved)
            : withoutItem(lookbook, id);
        }
      })
      .addMatcher(isKeptAnswer, (state, {meta, payload}) => {
        state[meta.arg.endpointName] = payload;
      }),
});
