import {createSelector} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {v4 as uuid} from 'uuid';
import {lookDeleted, lookSaved, withChanges} from '../store/lookbook-queue.js';
import {useSavedLookbook} from './useKept.js';

const selectLookbook = createSelector(
  [state => state.offlineCopies.lookbook, state => state.lookbookQueue.changes],
  (saved, changes) =>
    changes.length > 0 ? withChanges(saved ?? [], changes) : saved,
);

// The saved list, with the changes that are still waiting laid over it.
export function useLookbook() {
  const data = useSelector(selectLookbook);
  return {...useSavedLookbook(), data, currentData: data};
}

// `look` is {styleId or portfolioItemId, title, titleKo, imageUrl}.
export function useSavedLook(look) {
  const dispatch = useDispatch();
  const sourceOf = item => item.styleId ?? item.portfolioItemId;
  const item = useSelector(state =>
    selectLookbook(state)?.find(saved => sourceOf(saved) === sourceOf(look)),
  );
  return {
    item,
    save: () => dispatch(lookSaved({...look, id: uuid()})),
    remove: () => dispatch(lookDeleted(item.id)),
  };
}
