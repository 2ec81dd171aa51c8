// The fixture is a dump of a database that release 1.0.0 made. It never changes:
// a later schema is a new migration, and this test opens the dump under it.
import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/server/databases.js';
import {createMovableClock} from '../../dev/server/movable-clock.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {assertRefused, createClient, fixturePath} from '../support/client.js';
import {worldForFile} from '../support/world-for-file.js';
import {startWorld, throwawayDatabaseUrl} from '../support/world.js';

const AFTER_THE_DUMP = new Date('2027-01-14T20:00:00+09:00');

async function ask(connectionString, query) {
  const client = new pg.Client({connectionString});
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

async function readTables(url) {
  const tables = await ask(
    url,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const columns = tables.map(
    ({tablename}) =>
      `(select coalesce(jsonb_agg(whole), '[]') from "${tablename}" whole) as "${tablename}"`,
  );
  return (await ask(url, `select ${columns}`))[0];
}

const readSchema = async url =>
  (
    await ask(
      url,
      `select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as part
      from information_schema.columns where table_schema = 'public'
      union select indexdef from pg_indexes where schemaname = 'public'
      union select conname || ' ' || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
      order by part`,
    )
  ).map(({part}) => part);

const databaseUrl = throwawayDatabaseUrl();

async function openDump() {
  await createDatabaseIfMissing(databaseUrl);
  await ask(
    databaseUrl,
    await readFile(fixturePath('first-release.sql'), 'utf8'),
  );
  return {
    released: await readTables(databaseUrl),
    world: await worldForFile({
      databaseUrl,
      clock: createMovableClock(AFTER_THE_DUMP - Date.now()),
    }),
  };
}

const {released, world} = await openDump().catch(async error => {
  await dropDatabase(databaseUrl);
  throw error;
});

test('every table of the first release has rows, and migrating keeps every value', async () => {
  const migrated = await readTables(databaseUrl);
  for (const [table, rows] of Object.entries(released)) {
    assert.ok(rows.length > 0, `${table} is empty in the dump`);
    const valuesOf = list =>
      list
        .map(row =>
          JSON.stringify(Object.keys(rows[0]).map(column => row[column])),
        )
        .sort();
    assert.deepEqual(valuesOf(migrated[table]), valuesOf(rows), table);
  }
});

test('a migrated database has the same schema as a new one', async t => {
  const fresh = await startWorld();
  t.after(() => fresh.destroy());
  assert.deepEqual(
    await readSchema(databaseUrl),
    await readSchema(fresh.databaseUrl),
  );
});

test('a customer of the first release finds her things, and books again', async () => {
  const [{user_id: id}] = released.allergy_notes;
  const customer = createClient(world.url, await startSession(world.ctx, id));
  assert.equal((await customer.get('/me/allergies')).text, 'Hushhush');
  for (const list of ['/bookings', '/hair-records', '/consultations']) {
    const {items} = await customer.get(list);
    assert.ok(items.length > 1, list);
    for (const item of items) {
      assert.equal((await customer.get(`${list}/${item.id}`)).id, item.id);
    }
  }
  for (const list of [
    '/lookbook',
    '/scraps',
    '/notices',
    '/tickets',
    '/styles',
    '/designers?q=perm',
  ]) {
    assert.ok((await customer.get(list)).items.length > 0, list);
  }

  const held = released.bookings.find(({status}) => status === 'pending');
  const designer = {id: held.designer_id, services: held.services};
  await assertRefused(
    world.make.request(customer, designer, {startsAt: held.starts_at}),
    409,
    'slot_taken',
  );
  assert.equal(
    (await world.make.request(customer, designer)).status,
    'pending',
  );
});
