import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build} from 'vite';
import {viteConfig} from '../../../dev/browser/vite-config.js';
import {seedSampleData} from '../../../dev/sample/seed.js';
import {dropDatabase} from '../../../dev/server/databases.js';
import {startWorld} from '../world.js';

async function seedTemplate() {
  const world = await startWorld();
  await seedSampleData(world.ctx);
  await world.close();
  return world.databaseUrl;
}

// Builds the app and seeds the sample data once. Each test gets its own copy.
// SAMPLE_DATABASE_URL names a seeded database to copy instead, and to keep.
export default async function setUp() {
  const {env} = process;
  // React's development build reports faults that its production build hides.
  env.NODE_ENV = 'development';
  env.APP_BUILD = await mkdtemp(path.join(tmpdir(), 'gyeol-app-'));
  const [seededUrl] = await Promise.all([
    env.SAMPLE_DATABASE_URL ? null : seedTemplate(),
    build(viteConfig({outDir: env.APP_BUILD})),
  ]);
  env.SAMPLE_DATABASE_URL ??= seededUrl;

  return async () => {
    await rm(env.APP_BUILD, {recursive: true});
    if (seededUrl) {
      await dropDatabase(seededUrl);
    }
  };
}
