import {fileURLToPath} from 'node:url';
import {sql} from 'drizzle-orm';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import {queueOptions} from '../jobs/queue.js';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));
const NO_SUCH_TABLE = '42P01';

// Several machines may be told to migrate at once; the lock makes them take turns.
export async function migrateDatabase({db, log}) {
  const holder = await db.$client.connect();
  try {
    await holder.query("select pg_advisory_lock(hashtext('gyeol migrations'))");
    await migrate(db, {migrationsFolder});
    await runMigrations(queueOptions({db, log}));
  } finally {
    // Ends the connection, and the lock with it.
    holder.release(true);
  }
}

export async function isMigrated(db) {
  const {folderMillis} = readMigrationFiles({migrationsFolder}).at(-1);
  try {
    const {rowCount} = await db.execute(sql`
      select from drizzle.__drizzle_migrations where created_at >= ${folderMillis}`);
    return rowCount > 0;
  } catch (error) {
    if (error.cause?.code === NO_SUCH_TABLE) {
      return false;
    }
    throw error;
  }
}
