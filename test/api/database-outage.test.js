import assert from 'node:assert/strict';
import {test} from 'node:test';
import pg from 'pg';
import {isDatabaseUnreachable} from '../../server/db/connect.js';
import {assertRefused} from '../support/client.js';
import {eventually} from '../support/production/deployment.js';
import {worldForFile} from '../support/world-for-file.js';

const {ctx, make, databaseUrl} = await worldForFile();
const pool = ctx.db.$client;

test('a booking whose connection is cut is a 503, and works when sent again', async t => {
  t.mock.method(console, 'error', () => {});
  const customer = await make.customer();
  const designer = await make.designer();
  const holder = await pool.connect();
  await holder.query('begin; lock table bookings in share mode');
  await Promise.all([
    assertRefused(
      make.request(customer, designer),
      503,
      'database_unreachable',
    ),
    eventually('the waiting request is cut', async () => {
      const {rowCount} = await pool.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
      return rowCount;
    }),
  ]).finally(() => holder.release(true));
  assert.equal((await make.request(customer, designer)).status, 'pending');
});

test('waiting too long for a connection counts as an outage, and a wrong query does not', async t => {
  const full = new pg.Pool({connectionString: databaseUrl, max: 1});
  const only = await full.connect();
  t.after(() => {
    only.release();
    return full.end();
  });
  full.options.connectionTimeoutMillis = 1;
  await assert.rejects(full.connect(), isDatabaseUnreachable);
  await assert.rejects(
    ctx.db.execute('select nothing'),
    error => !isDatabaseUnreachable(error),
  );
});
