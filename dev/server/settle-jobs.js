import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'drizzle-orm';

const LONGEST_WAIT = 20_000;

// Runs what is queued, and waits for what a background runner has already taken.
export async function settleJobs({ctx, jobs}) {
  const deadline = Date.now() + LONGEST_WAIT;
  const isBusy = async () => {
    const {rowCount} = await ctx.db.execute(sql`
      select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts = 0) limit 1`);
    return rowCount > 0;
  };
  await jobs.drain();
  while (Date.now() < deadline && (await isBusy())) {
    await sleep(20);
    await jobs.drain();
  }
}
