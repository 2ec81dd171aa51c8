import {setTimeout as sleep} from 'node:timers/promises';
import {run} from 'graphile-worker';

const RESTART_WAIT = 1000;

// Unbatched, a job whose result can't be saved is an unhandled rejection, which
// ends the process. Batched, it ends only the runner.
const preset = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};

// Keeps a job runner going until stop(), through any outage of the database.
export async function startLane(options, log) {
  const startRunner = () => run({...options, preset});
  const noteFailure = err => log.warn({err}, 'job runner stopped');
  let stop;
  let isStopping = false;
  const stopAsked = new Promise(resolve => (stop = resolve));

  async function supervise(runner) {
    while (!isStopping) {
      await Promise.race([runner?.promise.catch(noteFailure), stopAsked]);
      if (!isStopping) {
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
