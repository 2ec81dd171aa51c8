import dotenv from 'dotenv';
import {connectDatabase} from './db/connect.js';
import {createLog} from './log.js';
import {createDiskFiles} from './providers/disk-files.js';
import {createS3Files} from './providers/s3-files.js';
import {SetupError, readSettings} from './settings.js';

async function openResources() {
  // npm runs this in server/, so that is where .env is read.
  dotenv.config({quiet: true});
  const settings = readSettings(process.env);
  const log = createLog(settings.logLevel);
  const db = connectDatabase(settings.database.url, log, settings.database);
  await db.$client.query('select').catch(error => {
    throw new SetupError(
      `DATABASE_URL can’t be used: ${error.message || error.code}`,
    );
  });
  const files = settings.s3
    ? createS3Files(settings.s3)
    : createDiskFiles(settings.mediaFolder);
  return {settings, log, db, files, clock: {now: () => new Date()}};
}

// Gives an entry point its settings, log, database, files and clock.
export async function runEntry(work) {
  try {
    await work(await openResources());
  } catch (err) {
    if (err instanceof SetupError) {
      console.error(err.message);
    } else {
      createLog('fatal').fatal({err}, 'failed');
    }
    process.exit(1);
  }
}
