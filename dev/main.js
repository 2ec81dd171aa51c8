import closeWithGrace from 'close-with-grace';
import {createServer} from 'vite';
import {createLog} from '../server/log.js';
import {runCommand} from './advice.js';
import {viteConfig} from './browser/vite-config.js';
import {seedSampleData} from './sample/seed.js';
import {sampleVersion} from './sample/version.js';
import {checkPortIsFree} from './server/check-port.js';
import {createDatabaseIfMissing, dropDatabase} from './server/databases.js';
import {openDevState} from './server/dev-state.js';
import {createMovableClock} from './server/movable-clock.js';
import {startApi} from './server/start-api.js';
import {API_PORT, DATABASE_URL, WEB_PORT} from './settings.js';

const devState = openDevState(DATABASE_URL);

// Gives the state of a seeded database, or null for one that is ready to seed.
async function prepareDatabase() {
  await createDatabaseIfMissing(DATABASE_URL);
  const state = await devState.checkIsOurs();
  const wasSeedingCutShort = state && !state.sampleVersion;
  if (wasSeedingCutShort) {
    await dropDatabase(DATABASE_URL);
    return prepareDatabase();
  }
  return state;
}

function printCode({to, subject}) {
  const [code] = /\b\d{6}\b/.exec(subject) ?? [];
  if (code) {
    console.log(`Sign-in code for ${to}: ${code}`);
  }
}

runCommand(async () => {
  await checkPortIsFree(API_PORT, 'PORT');
  await checkPortIsFree(WEB_PORT, 'WEB_PORT');
  const state = await prepareDatabase();

  const api = await startApi({
    databaseUrl: DATABASE_URL,
    port: API_PORT,
    log: createLog('warn'),
    clock: createMovableClock(state?.clockOffset, clockOffset =>
      devState.save({clockOffset}),
    ),
    onMail: printCode,
  });
  await devState.save({tables: await devState.listTables()});
  if (!state) {
    console.log('Seeding the sample data…');
    await seedSampleData(api.ctx);
    await devState.save({sampleVersion: sampleVersion()});
  } else if (state.sampleVersion !== sampleVersion()) {
    console.log(
      'The sample data has changed. To get it, run npm run dev:reset.',
    );
  }
  await api.jobs.sweep();
  await api.jobs.start();
  api.open();

  const web = await createServer(viteConfig({apiUrl: api.url, port: WEB_PORT}));
  await web.listen();
  closeWithGrace({delay: 4000}, ({err}) => {
    if (err) {
      console.error(err);
    }
    return Promise.all([web.close(), api.close()]);
  });

  console.log(`
Gyeol is running. Ctrl-C stops it.

  App        http://localhost:${WEB_PORT}
  Dev panel  http://localhost:${WEB_PORT}/dev
  API        ${api.url}
`);
});
