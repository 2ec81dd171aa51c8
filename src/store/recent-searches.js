import {createSlice} from '@reduxjs/toolkit';

const MOST_KEPT = 8;

export const recentSearches = createSlice({
  name: 'recentSearches',
  initialState: [],
  reducers: {
    searched: (state, {payload}) =>
      [...new Set([payload, ...state])].slice(0, MOST_KEPT),
    searchesCleared: () => [],
  },
});

export const {searched, searchesCleared} = recentSearches.actions;
