import {createSlice} from '@reduxjs/toolkit';

// Kept in the keychain, never in AsyncStorage.
export const session = createSlice({
  name: 'session',
  initialState: {isRestored: false, token: null, user: null, ticket: null},
  reducers: {
    signedIn: (state, {payload: {token, user}}) => ({
      isRestored: true,
      token,
      user,
      ticket: null,
    }),
    signedOut: () => ({
      isRestored: true,
      token: null,
      user: null,
      ticket: null,
    }),
    ticketReceived(state, {payload}) {
      state.ticket = payload;
    },
    accountChanged(state, {payload}) {
      if (state.user?.id === payload.id) {
        Object.assign(state.user, payload);
      }
    },
  },
});

export const {signedIn, signedOut, ticketReceived, accountChanged} =
  session.actions;

// A sign-out that she did not ask for, and so was not warned about.
export const sessionLost = () => signedOut({keepsUnsent: true});

export const selectUser = state => state.session.user;
export const selectToken = state => state.session.token;

export const isOnHold = user =>
  Boolean(user.suspendedAt || user.deletionRequestedAt);

export const selectIsInGoodStanding = ({session: {user}}) =>
  user !== null && !isOnHold(user);
