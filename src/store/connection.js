import {createAction, createSlice} from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: {
    hasNetwork: true,
    isServerReachable: true,
    clockOffset: 0,
    latestNotice: null,
  },
  reducers: {
    connectionChanged: (state, {payload}) => ({...state, ...payload}),
    noticeArrived(state, {payload}) {
      state.latestNotice = payload;
    },
  },
});

export const {connectionChanged, noticeArrived} = connection.actions;

export const requestLost = createAction('connection/requestLost');
export const threadOpened = createAction('connection/threadOpened');

export const selectIsOffline = state =>
  !state.connection.hasNetwork || !state.connection.isServerReachable;
