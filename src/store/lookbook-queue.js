import {createSlice} from '@reduxjs/toolkit';

// A save without a picture only changes the note of an item that is there.
const addsItem = ({item}) => Boolean(item.imageUrl);

// A change is {type: 'save' | 'delete', item}. They reach the server in order.
// One that `wasSent` may have arrived, so it can no longer be taken back.
export const lookbookQueue = createSlice({
  name: 'lookbookQueue',
  initialState: {changes: [], refused: []},
  reducers: {
    lookSaved(state, {payload: item}) {
      state.changes.push({type: 'save', item});
    },
    lookDeleted(state, {payload: id}) {
      const isMoot = ({item, wasSent}) => item.id === id && !wasSent;
      const neverLeft = state.changes.filter(isMoot).some(addsItem);
      state.changes = state.changes.filter(change => !isMoot(change));
      if (!neverLeft) {
        state.changes.push({type: 'delete', item: {id}});
      }
    },
    firstChangeSent(state) {
      state.changes[0].wasSent = true;
    },
    firstChangeSettled(state, {payload: {id, saved, problem}}) {
      const {item} = state.changes.shift();
      const later = state.changes.filter(change => change.item.id === id);
      if (problem && !later.some(({type}) => type === 'delete')) {
        state.refused.push({item, problem});
      }
      if (problem && addsItem({item})) {
        state.changes = state.changes.filter(change => change.item.id !== id);
      }
      // The same look may have been saved on another device, under another id.
      for (const change of later) {
        change.item.id = saved?.id ?? id;
      }
    },
    refusalsDismissed(state) {
      state.refused = [];
    },
  },
});

export const {
  lookSaved,
  lookDeleted,
  firstChangeSent,
  firstChangeSettled,
  refusalsDismissed,
} = lookbookQueue.actions;

export const withoutItem = (items, id) => items.filter(item => item.id !== id);

export const withItem = (items, item) =>
  items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? {...other, ...item} : other))
    : [item, ...items];

export const withChanges = (saved, changes) =>
  changes.reduce(
    (items, {type, item}) =>
      type === 'delete'
        ? withoutItem(items, item.id)
        : withItem(items, {...item, isPending: true}),
    saved,
  );
