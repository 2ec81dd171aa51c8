import {createSlice} from '@reduxjs/toolkit';

// A change is {type: 'save' | 'delete', item}. They reach the server in order.
// Only the first can be on its way, so only those behind it may be dropped.
export const lookbookQueue = createSlice({
  name: 'lookbookQueue',
  initialState: {changes: [], refused: []},
  reducers: {
    lookSaved(state, {payload: item}) {
      state.changes.push({type: 'save', item});
    },
    lookDeleted(state, {payload: id}) {
      state.changes = state.changes.filter(
        ({item}, index) => index === 0 || item.id !== id,
      );
      state.changes.push({type: 'delete', item: {id}});
    },
    firstChangeSettled(state, {payload: {problem, savedId}}) {
      const {item} = state.changes.shift();
      if (problem) {
        state.refused.push({item, problem});
      }
      // The same look was already saved from another device, under another id.
      for (const later of state.changes.filter(
        change => savedId && change.item.id === item.id,
      )) {
        later.item.id = savedId;
      }
    },
    refusalsDismissed(state) {
      state.refused = [];
    },
  },
});

export const {lookSaved, lookDeleted, firstChangeSettled, refusalsDismissed} =
  lookbookQueue.actions;

function applyChange(items, {type, item}) {
  if (type === 'delete') {
    return items.filter(({id}) => id !== item.id);
  }
  const pending = {...item, isPending: true};
  return items.some(({id}) => id === item.id)
    ? items.map(saved =>
        saved.id === item.id ? {...saved, ...pending} : saved,
      )
    : [pending, ...items];
}

export const withChanges = (items, changes) =>
  changes.reduce(applyChange, items);
