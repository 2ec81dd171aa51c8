import {inTransaction} from '../../../server/db/connect.js';

// A copy of a throwaway database's rows, to compare with and to go back to.
export async function takeSnapshot(db) {
  const pool = db.$client;
  const {rows: tables} = await pool.query(`
    select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    group by table_name`);
  const forEach = (statement, separator) =>
    tables.map(statement).join(separator);
  await pool.query(
    `create schema snapshot; ${forEach(({name}) => `create table snapshot.${name} as table public.${name}`, ';')}`,
  );

  const onlyIn = (one, other) =>
    forEach(
      ({name}) => `
        select '${one}' as side, '${name}' as "table", to_jsonb(one) as "row" from ${one}.${name} one
        where one::text not in (select other::text from ${other}.${name} other)`,
      ' union all ',
    );
  // Named, so that each is planned once.
  const statements = {
    compare: `${onlyIn('snapshot', 'public')} union all ${onlyIn('public', 'snapshot')}`,
    // Foreign keys are checked at a statement's end, so the order is free.
    empty: `with ${forEach(({name}) => `${name} as (delete from public.${name})`)} select set_config('synchronous_commit', 'off', true)`,
    refill: `with ${forEach(({name, columns}) => `${name} as (insert into public.${name} (${columns}) select ${columns} from snapshot.${name})`)} select`,
  };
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
        await run(tx.$client, 'empty');
        await run(tx.$client, 'refill');
      }),
  };
}
