import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {accountChanged, signedIn} from './session.js';

// What the device remembers while nobody is signed in.
export const preferences = createSlice({
  name: 'preferences',
  initialState: {language: null, adTrackingOptOut: false, isWipeOwed: false},
  reducers: {
    languageChosen(state, {payload}) {
      state.language = payload;
    },
    // A sign-in that the keychain would not let go of must not be restored.
    wipeOwed(state, {payload}) {
      state.isWipeOwed = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(signedIn, accountChanged),
      (state, {payload}) => {
        const {language, adTrackingOptOut} = {
          ...state,
          ...(payload.user ?? payload),
        };
        return {...state, language, adTrackingOptOut};
      },
    ),
});

export const {languageChosen, wipeOwed} = preferences.actions;
