import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {run} from 'graphile-worker';

const RESTART_WAIT = 1000;

const preset = {
  worker: {
    // Unbatched, a job whose result can't be saved is an unhandled rejection,
    // which ends the process. Batched, it ends only the runner.
    completeJobBatchDelay: 0,
    failJobBatchDelay: 0,
    // No localQueue: one that can't hand its jobs back ends the process too.
    pollInterval: 500,
  },
};

// After several failed saves a runner's shutdown may never finish, so its
// beginning is what counts.
const givingUp = runner =>
  Promise.race([runner.promise, once(runner.events, 'pool:gracefulShutdown')]);

// Any new job wakes every runner that listens, to search the whole queue for one
// of its own. The event comes just before the runner's LISTEN.
const undoingListen = log =>
  new EventEmitter().on('pool:listen:success', ({client}) =>
    queueMicrotask(() =>
      client
        .query('unlisten "jobs:insert"')
        .catch(err => log.warn({err}, 'database connection lost')),
    ),
  );

// Keeps a job runner going until stop(), through any outage of the database.
// One that `onlyPolls` finds a new job within the poll interval.
export async function startLane({onlyPolls, ...options}, log) {
  const startRunner = () =>
    run({...options, preset, ...(onlyPolls && {events: undoingListen(log)})});
  const noteFailure = err => log.warn({err}, 'job runner stopped');
  let stop;
  let isStopping = false;
  const stopAsked = new Promise(resolve => (stop = resolve));

  async function supervise(runner) {
    while (!isStopping) {
      await Promise.race([
        runner && givingUp(runner).catch(noteFailure),
        stopAsked,
      ]);
      if (!isStopping) {
        runner?.stop().catch(noteFailure);
        await sleep(RESTART_WAIT);
        runner = await startRunner().catch(noteFailure);
      }
    }
    await runner?.stop().catch(noteFailure);
  }

  const ended = supervise(await startRunner());
  return {
    stop() {
      isStopping = true;
      stop();
      return ended;
    },
  };
}
