import {desc, sql} from 'drizzle-orm';
import {z} from 'zod';
import {given} from '../db/prepared.js';
import {id, instant, numeric} from './inputs.js';

export const USUAL_PAGE = 20;
const LARGEST_PAGE = 50;

export const encodeCursor = key =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    return null;
  }
}

// A cursor is the sort key of the last row seen; `key` lists its parts' schemas.
export const pageFields = (key = [instant, id], size = USUAL_PAGE) => ({
  cursor: z
    .string()
    .max(300)
    .transform(decodeCursor)
    .pipe(z.tuple(key))
    .optional(),
  limit: numeric(z.int().min(1).max(LARGEST_PAGE)).default(size),
});

export const pageQuery = z.object(pageFields());

// Orders a prepared query by `columns` and starts it after the cursor, if any.
// It reads one row more than asked, which tells whether a next page exists.
export function keyset(
  query,
  {where, columns, ascending, hasCursor, isUsualSize},
) {
  const last = columns.map((_, index) => given(`after${index}`));
  const beyond = sql`${columns} ${sql.raw(ascending ? '>' : '<')} ${last}`;
  // Not knowing the limit, PostgreSQL would plan a long list afresh each time.
  const rowLimit = isUsualSize
    ? sql.raw(String(USUAL_PAGE + 1))
    : given('rowLimit');
  return query
    .where(hasCursor ? sql`${where ?? sql`true`} and ${beyond}` : where)
    .orderBy(...(ascending ? columns : columns.map(column => desc(column))))
    .limit(rowLimit);
}

export const keysetValues = ({cursor = [], limit}) => ({
  ...Object.fromEntries(cursor.map((part, index) => [`after${index}`, part])),
  rowLimit: limit + 1,
});

const byCreation = row => [row.createdAt, row.id];

export function toPage(
  rows,
  {limit},
  {keyOf = byCreation, present = row => row} = {},
) {
  const items = rows.slice(0, limit);
  return {
    items: items.map(row => present(row)),
    nextCursor: rows.length > limit ? encodeCursor(keyOf(items.at(-1))) : null,
  };
}
