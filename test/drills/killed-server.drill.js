import assert from 'node:assert/strict';
import {test} from 'node:test';
import {BOUNDED, startSalonDay} from './salon-day.js';

test('servers that are killed mid-booking lose nothing', BOUNDED, async t => {
  const day = await startSalonDay(t);
  for (const index of [0, 1, 0, 1]) {
    await day.afterMoreBookings(30);
    await day.servers[index].stop('SIGKILL');
    await day.afterMoreBookings(10);
    day.servers[index] = await day.startServer();
  }
  await day.afterMoreBookings(30);
  await day.stopLoad();
  assert.ok(day.ledger.unanswered > 0);
  await day.checkNothingIsLost();
});
