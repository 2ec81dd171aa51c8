import {sql} from 'drizzle-orm';

export const given = sql.placeholder;

// A list of ids as rows. The subquery hides the list's length, or PostgreSQL
// would plan the query afresh for each short one.
export const eachId = ids => sql`unnest((select ${ids}::uuid[]))`;

// What a select that needs no table is from.
export const ONE_ROW = sql`(select) as one_row`;

let statementCount = 0;

// Builds a query once for each shape (the filters and order that it uses).
// `replan` leaves it unnamed, so PostgreSQL plans for each call's own values.
export function prepared(build, {replan = false} = {}) {
  const byHandle = new WeakMap();
  return (db, values, shape) => {
    if (!byHandle.has(db)) {
      byHandle.set(db, new Map());
    }
    const byShape = byHandle.get(db);
    const key = JSON.stringify(shape);
    if (!byShape.has(key)) {
      const name = replan ? '' : `gyeol_${++statementCount}`;
      byShape.set(key, build(db, shape).prepare(name));
    }
    return byShape.get(key).execute(values);
  };
}

// For a query of one shape, written as a function of the database and its values.
// It is built once, with a placeholder for each value.
export function preparedQuery(build) {
  const placeholders = Array.from({length: build.length - 1}, (_, index) =>
    given(String(index)),
  );
  const run = prepared(db => build(db, ...placeholders));
  return (db, ...values) => run(db, values);
}

// Asks several questions, each a subquery, in one trip to the database.
export function preparedRow(questions) {
  const read = prepared(db => db.select(questions).from(ONE_ROW));
  return async (db, values) => (await read(db, values))[0];
}
