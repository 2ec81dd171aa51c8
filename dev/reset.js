import {runCommand} from './advice.js';
import {createDatabaseIfMissing, dropDatabase} from './server/databases.js';
import {openDevState} from './server/dev-state.js';
import {DATABASE_URL} from './settings.js';

runCommand(async () => {
  await createDatabaseIfMissing(DATABASE_URL);
  await openDevState(DATABASE_URL).checkIsOurs();
  await dropDatabase(DATABASE_URL);
  console.log('The dev data is gone. npm run dev will seed it afresh.');
});
