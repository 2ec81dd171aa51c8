import {useState} from 'react';

// A query for a form, which must not start from a cached answer that is out of
// date, nor vanish with what was typed when a later refetch fails.
export function useFresh(query) {
  const [openedAt] = useState(Date.now);
  const [latest, setLatest] = useState();
  if (
    query.fulfilledTimeStamp >= openedAt &&
    query.currentData &&
    query.currentData !== latest
  ) {
    setLatest(query.currentData);
  }
  return latest ? {currentData: latest} : {...query, currentData: undefined};
}
