import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {accountChanged, signedIn} from './session.js';

// What the device remembers while nobody is signed in.
export const preferences = createSlice({
  name: 'preferences',
  initialState: {language: null, adTrackingOptOut: false},
  reducers: {
    languageChosen(state, {payload}) {
      state.language = payload;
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
        return {language, adTrackingOptOut};
      },
    ),
});

export const {languageChosen} = preferences.actions;
