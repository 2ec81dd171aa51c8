import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {startLane} from '../../server/jobs/lane.js';
import {queueJob, queueOptions} from '../../server/jobs/queue.js';
import {createJobs} from '../../server/jobs/runner.js';
import {eventually} from '../support/production/deployment.js';
import {worldForFile} from '../support/world-for-file.js';

const {ctx, logLines} = await worldForFile();

const WAITING = `pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock' and query like '%delete%'`;

test(
  'jobs whose results can’t be saved end neither the process nor their lane',
  {timeout: 30_000},
  async t => {
    const pool = ctx.db.$client;
    const events = new EventEmitter();
    const finishers = [];
    const taskList = {
      wait: () => new Promise(finish => finishers.push(finish)),
      echo: async payload => events.emit('echo', payload),
    };
    const lane = await startLane(
      {...queueOptions(ctx), crontab: '# none', concurrency: 2, taskList},
      ctx.log,
    );
    t.after(() => lane.stop());
    await queueJob(ctx.db, 'wait', {});
    await queueJob(ctx.db, 'wait', {});
    await eventually('both jobs run', () => finishers.length === 2);

    // Both saves wait for this lock, and lose their connections there.
    const holder = await pool.connect();
    await holder.query('begin; lock table graphile_worker.jobs');
    for (const [index, finish] of finishers.entries()) {
      finish();
      await eventually(
        'its save waits',
        async () =>
          (await pool.query(`select from ${WAITING}`)).rowCount > index,
      );
    }
    await pool.query(`select pg_terminate_backend(pid) from ${WAITING}`);
    await eventually('the runner gives up', () =>
      logLines.some(line => line.includes('Failed to complete')),
    );
    holder.release(true);

    const echoed = once(events, 'echo');
    await eventually('a job is queued', () =>
      queueJob(ctx.db, 'echo', {word: 'back'}).catch(() => false),
    );
    assert.deepEqual(await echoed, [{word: 'back'}]);
  },
);

test(
  'long tasks that fill their lane hold up no slow one',
  {timeout: 60_000},
  async t => {
    const events = new EventEmitter();
    const mailed = once(events, 'mail');
    const jobs = createJobs(ctx, {
      sweeps: [],
      slowTasks: {mail: async (_, payload) => events.emit('mail', payload)},
      longTasks: {draw: () => mailed.then(() => {})},
    });
    for (const task of [...Array(8).fill('draw'), 'mail']) {
      await queueJob(ctx.db, task, {task});
    }
    await jobs.start();
    t.after(() => jobs.stop());
    assert.deepEqual(await mailed, [{task: 'mail'}]);
  },
);

test('a busy lane takes no job that an outage would stop it handing back', async t => {
  const events = new EventEmitter();
  const [started, ended] = [once(events, 'start'), once(events, 'end')];
  async function hold() {
    events.emit('start');
    await ended;
  }
  await Promise.all([1, 2, 3].map(() => queueJob(ctx.db, 'hold', {})));
  const lane = await startLane(
    {...queueOptions(ctx), crontab: '# none', concurrency: 1, taskList: {hold}},
    ctx.log,
  );
  t.after(() => events.emit('end') && lane.stop());
  await started;
  const {rowCount} = await ctx.db.execute(
    "select from graphile_worker.jobs where task_identifier = 'hold' and locked_at is not null",
  );
  assert.equal(rowCount, 1);
});

test('a lane that only polls is not told of new jobs, and still runs its own', async t => {
  const events = new EventEmitter();
  const echo = async payload => events.emit('echo', payload);
  const lane = await startLane(
    {
      ...queueOptions(ctx),
      crontab: '# none',
      taskList: {echo},
      onlyPolls: true,
    },
    ctx.log,
  );
  t.after(() => lane.stop());
  await eventually('the lane has stopped listening', async () => {
    const {rowCount} = await ctx.db.execute(
      `select from pg_stat_activity where datname = current_database() and query = 'unlisten "jobs:insert"'`,
    );
    return rowCount === 1;
  });
  const echoed = once(events, 'echo');
  await queueJob(ctx.db, 'echo', {word: 'polled'});
  assert.deepEqual(await echoed, [{word: 'polled'}]);
});
