// One row marks a database as ours to seed and to wipe. It also keeps the clock.
import pg from 'pg';
import {Advice} from '../advice.js';
import {databaseNameOf} from '../settings.js';

const BOOKKEEPING = [
  'pg_catalog',
  'information_schema',
  'drizzle',
  'graphile_worker',
  'gyeol_dev',
];

export function openDevState(url) {
  async function ask(...query) {
    const client = new pg.Client(url);
    await client.connect();
    return (await client.query(...query).finally(() => client.end())).rows;
  }

  async function listTables() {
    const rows = await ask(
      "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname <> all($1)",
      [BOOKKEEPING],
    );
    return rows.map(({name}) => name);
  }

  async function read() {
    const [{isMarked}] = await ask(
      `select to_regclass('gyeol_dev.state') is not null as "isMarked"`,
    );
    return isMarked
      ? (await ask('select state from gyeol_dev.state'))[0].state
      : null;
  }

  return {
    listTables,

    // Gives the state, or null for a database that is still unused.
    async checkIsOurs() {
      const state = await read();
      for (const table of await listTables()) {
        if (
          !state?.tables.includes(table) &&
          (await ask(`select from ${table} limit 1`)).length > 0
        ) {
          throw new Advice(
            `The database ${databaseNameOf(url)} holds data that npm run dev didn’t seed (${table}), so it was left alone. Set DATABASE_URL to another one.`,
          );
        }
      }
      return state;
    },

    async save(changes) {
      await ask(`
        create schema if not exists gyeol_dev;
        create table if not exists gyeol_dev.state as select '{"tables": []}'::jsonb as state`);
      await ask('update gyeol_dev.state set state = state || $1', [changes]);
    },
  };
}
