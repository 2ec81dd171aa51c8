import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertRefused} from '../support/client.js';
import {eventually} from '../support/production/deployment.js';
import {worldForFile} from '../support/world-for-file.js';

const {ctx, make} = await worldForFile();
const pool = ctx.db.$client;

const WAITING = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

test('a request waits for her account before it takes the designer, and sees a suspension that came first', async t => {
  const customer = await make.customer();
  const designer = await make.designer();
  const holder = await pool.connect();
  t.after(() => holder.release(true));
  await holder.query('begin');
  await holder.query('update users set suspended_at = $2 where id = $1', [
    customer.id,
    ctx.clock.now(),
  ]);

  const refused = assertRefused(
    make.request(customer, designer),
    403,
    'account_suspended',
  );
  await eventually(
    'the request waits',
    async () => (await pool.query(WAITING)).rowCount > 0,
  );
  await assert.doesNotReject(
    holder.query(
      'select from designer_profiles where user_id = $1 for update nowait',
      [designer.id],
    ),
  );
  await holder.query('commit');
  await refused;
});
