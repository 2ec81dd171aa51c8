import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {startLane} from '../../server/jobs/lane.js';
import {queueJob, queueOptions} from '../../server/jobs/queue.js';
import {createJobs} from '../../server/jobs/runner.js';
import {worldForFile} from '../support/world-for-file.js';

const {ctx} = await worldForFile();

test(
  'a job whose result can’t be saved ends neither the process nor its lane',
  {timeout: 60_000},
  async t => {
    const events = new EventEmitter();
    const renameQueue = (from, to) =>
      ctx.db.$client.query(`alter schema ${from} rename to ${to}`);
    const taskList = {
      loseQueue: () => renameQueue('graphile_worker', 'away').then(() => {}),
      echo: async payload => events.emit('echo', payload),
    };
    const lane = await startLane(
      {...queueOptions(ctx), crontab: '# none', events, taskList},
      ctx.log,
    );
    t.after(() => lane.stop());

    const stopped = once(events, 'stop');
    await queueJob(ctx.db, 'loseQueue', {});
    await stopped;
    await renameQueue('away', 'graphile_worker');

    const echoed = once(events, 'echo');
    await queueJob(ctx.db, 'echo', {word: 'back'});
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
