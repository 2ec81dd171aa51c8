import {sql} from 'drizzle-orm';
import {runOnce} from 'graphile-worker';
import {describeError} from '../log.js';
import {startLane} from './lane.js';
import {queueOptions} from './queue.js';

// A killed process leaves its jobs locked, by default for four hours. Locks
// carry the database's time, and no task of ours runs for five minutes.
const releaseAbandonedJobs = ({db}) =>
  db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '5 minutes'`);

export function createJobs(ctx, {tasks, slowTasks, longTasks, sweeps}) {
  // The queue stores and logs what a task throws, so query values are left out.
  const bind = list =>
    Object.fromEntries(
      Object.entries(list).map(([name, task]) => [
        name,
        payload =>
          task(ctx, payload).catch(error => {
            throw Object.assign(new Error(), describeError(error));
          }),
      ]),
    );

  async function sweep() {
    for (const step of [...sweeps, releaseAbandonedJobs]) {
      try {
        await step(ctx);
      } catch (err) {
        ctx.log.error({err, sweep: step.name}, 'sweep failed');
      }
    }
  }

  const options = {...queueOptions(ctx), concurrency: 4, crontab: '# none'};
  let lanes = [];

  return {
    sweep,

    // Slow tasks wait on another server for seconds, and long ones for minutes.
    // Each kind has its own lane, and holds up no other.
    async start() {
      lanes = await Promise.all(
        [
          {
            taskList: bind({...tasks, sweep}),
            crontab: '* * * * * sweep',
          },
          {taskList: bind(slowTasks), onlyPolls: true},
          {taskList: bind(longTasks), onlyPolls: true},
        ].map(lane => startLane({...options, ...lane}, ctx.log)),
      );
    },

    drain: () =>
      runOnce({
        ...options,
        concurrency: 1,
        taskList: bind({...tasks, ...slowTasks, ...longTasks}),
      }),

    stop: () => Promise.all(lanes.splice(0).map(lane => lane.stop())),
  };
}
