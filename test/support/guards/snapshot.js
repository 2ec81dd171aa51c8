import {inTransaction} from '../../../server/db/connect.js';

const TABLES = `
  select conrelid::regclass::text as name,
    array_agg(quote_ident(attname)) as columns,
    array_agg(quote_ident(attname)) filter (where attnum = any(conkey)) as key
  from pg_constraint join pg_attribute on attrelid = conrelid
  where contype = 'p' and connamespace = 'public'::regnamespace
    and attnum > 0 and not attisdropped and attgenerated = ''
  group by conrelid`;

const onlyIn = (one, other, name) =>
  `${one}.${name} one where one::text not in (select other::text from ${other}.${name} other)`;

const listRows =
  (one, other) =>
  ({name}) =>
    `select '${one}' as side, '${name}' as "table", to_jsonb(one) as "row" from ${onlyIn(one, other, name)}`;

const dropNewRows = ({name, key}) =>
  `${name} as (delete from public.${name} where (${key}) not in (select ${key} from snapshot.${name}))`;

const putBackOldRows = ({name, columns, key}) => `${name} as (
  insert into public.${name} (${columns}) select ${columns} from ${onlyIn('snapshot', 'public', name)}
  on conflict (${key}) do update set ${columns.map(column => `${column} = excluded.${column}`)})`;

// A copy of a throwaway database's rows, to compare with and to go back to.
export async function takeSnapshot(db) {
  const pool = db.$client;
  const {rows: tables} = await pool.query(TABLES);
  const copies = tables.map(
    ({name}) => `create table snapshot.${name} as table public.${name}`,
  );
  await pool.query(['create schema snapshot', ...copies].join(';'));

  const statements = {
    compare: [
      ...tables.map(listRows('snapshot', 'public')),
      ...tables.map(listRows('public', 'snapshot')),
    ].join(' union all '),
    // Foreign keys are checked at a statement's end, so the tables' order is free.
    dropNew: `with ${tables.map(dropNewRows)} select set_config('synchronous_commit', 'off', true)`,
    putBackOld: `with ${tables.map(putBackOldRows)} select`,
  };
  // Named, so that each is planned once.
  const run = (client, name) => client.query({name, text: statements[name]});

  return {
    // A changed row is in both lists.
    async compare() {
      const {rows} = await run(pool, 'compare');
      const on = side =>
        rows.filter(row => row.side === side && row.table !== 'rate_limits');
      return {lost: on('snapshot'), gained: on('public')};
    },
    restore: () =>
      inTransaction(db, async tx => {
        await run(tx.$client, 'dropNew');
        await run(tx.$client, 'putBackOld');
      }),
  };
}
