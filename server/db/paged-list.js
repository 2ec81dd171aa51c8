import {USUAL_PAGE, keyset, keysetValues, toPage} from '../http/paging.js';
import {prepared} from './prepared.js';

// Declares a list that is read a page at a time. `describe(db, shape)` gives
// {query, where, columns, ascending}; `keyOf` reads those columns from a row.
export function pagedList(describe, {keyOf} = {}) {
  const read = prepared((db, {hasCursor, isUsualSize, ...shape}) => {
    const {query, ...order} = describe(db, shape);
    return keyset(query, {...order, hasCursor, isUsualSize});
  });
  return async (db, {page, values, shape, present}) => {
    const rows = await read(
      db,
      {...values, ...keysetValues(page)},
      {
        ...shape,
        hasCursor: Boolean(page.cursor),
        isUsualSize: page.limit === USUAL_PAGE,
      },
    );
    return toPage(rows, page, {keyOf, present});
  };
}
