import assert from 'node:assert/strict';
import {test} from 'node:test';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/server/databases.js';
import {freeDevPorts, runDevCommand, takePort} from '../support/dev-command.js';
import {throwawayDatabaseUrl} from '../support/world.js';

function assertAdvises({code, output}, advice) {
  assert.equal(code, 1);
  assert.match(output, advice);
  assert.equal(output.trim().split('\n').length, 1);
}

test('npm run dev says in one line that a port is taken', async t => {
  const taken = await takePort();
  t.after(taken.release);
  const run = await runDevCommand('main', {
    ...(await freeDevPorts()),
    WEB_PORT: taken.port,
    DATABASE_URL: throwawayDatabaseUrl(),
  });
  assertAdvises(run, /is taken.*set WEB_PORT/);
});

test('npm run dev says in one line that PostgreSQL is out of reach', async () => {
  const closed = await takePort();
  await closed.release();
  const run = await runDevCommand('main', {
    ...(await freeDevPorts()),
    DATABASE_URL: `postgres://postgres@127.0.0.1:${closed.port}/gyeol`,
  });
  assertAdvises(run, /Can’t use PostgreSQL.*set DATABASE_URL/);
});

test('neither command touches a database that holds other data', async t => {
  const DATABASE_URL = throwawayDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  t.after(() => client.end().then(() => dropDatabase(DATABASE_URL)));
  await client.query('create table invoices as select 1 as id');

  for (const name of ['main', 'reset']) {
    assertAdvises(
      await runDevCommand(name, {...(await freeDevPorts()), DATABASE_URL}),
      /didn’t seed \(public\.invoices\)/,
    );
  }
  const {rows} = await client.query(
    "select tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  assert.deepEqual(rows, [{tablename: 'invoices'}]);
});
