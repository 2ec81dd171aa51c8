// A server of its own on a throwaway database, with real SMTP and sockets.
import {randomBytes} from 'node:crypto';
import {cp} from 'node:fs/promises';
import {addDays, dayOf} from '@gyeol/domain/korean-time';
import {
  createDatabaseIfMissing,
  dropDatabase,
  withName,
} from '../../dev/server/databases.js';
import {createMovableClock} from '../../dev/server/movable-clock.js';
import {settleJobs} from '../../dev/server/settle-jobs.js';
import {startApi} from '../../dev/server/start-api.js';
import {DATABASE_URL, mediaFolderOf} from '../../dev/settings.js';
import {createLog} from '../../server/log.js';
import {createClient} from './client.js';
import {createFactories} from './factories.js';

// A Thursday, 11:10 in Korea. Every world starts here, whatever today's date is.
export const WORLD_START = new Date('2027-01-14T11:10:00+09:00');

export const throwawayDatabaseUrl = () =>
  withName(DATABASE_URL, `gyeol_test_${randomBytes(6).toString('hex')}`);

// `handed` replaces any part that the server is given, such as its clock or push.
// Jobs run only when settle() or advance() is called, or after jobs.start().
export async function startWorld({
  databaseUrl = throwawayDatabaseUrl(),
  copyOf,
  ...handed
} = {}) {
  await createDatabaseIfMissing(databaseUrl, {copyOf});
  if (copyOf) {
    await cp(mediaFolderOf(copyOf), mediaFolderOf(databaseUrl), {
      recursive: true,
    });
  }
  const logLines = [];
  function write(line) {
    logLines.push(line);
    if (line.startsWith('{"level":50')) {
      console.error(line);
    }
  }
  const api = await startApi({
    databaseUrl,
    log: createLog('info', {write}),
    clock: createMovableClock(WORLD_START - Date.now()),
    ...handed,
  });
  api.open();
  const {clock} = api.ctx;
  const day = (daysAhead = 0) => addDays(dayOf(clock.now()), daysAhead);

  return {
    ...api,
    databaseUrl,
    logLines,
    stranger: createClient(api.url),
    make: createFactories({...api, advance: clock.advance}),
    day,
    at: (daysAhead, time) =>
      new Date(`${day(daysAhead)}T${time}:00+09:00`).toISOString(),
    settle: () => settleJobs(api),
    async advance(minutes) {
      await clock.advance(minutes);
      await api.jobs.sweep();
      await settleJobs(api);
    },
    async destroy() {
      await api.close();
      await dropDatabase(databaseUrl);
    },
  };
}
