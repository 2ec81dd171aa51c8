import {after} from 'node:test';
import {startWorld} from './world.js';

// One world for a test file: `const world = await worldForFile()`.
export async function worldForFile(options) {
  const world = await startWorld(options);
  after(() => world.destroy());
  return world;
}
