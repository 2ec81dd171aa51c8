import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import {queueOptions} from '../jobs/queue.js';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

export async function migrateDatabase({db, log}) {
  await migrate(db, {migrationsFolder});
  await runMigrations(queueOptions({db, log}));
}
