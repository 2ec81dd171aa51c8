import assert from 'node:assert/strict';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {instantAt} from '@gyeol/domain/korean-time';
import {createClient} from '../support/client.js';
import {assertSlotsMatchBookings} from '../support/diary-agreement.js';
import {COLOUR, CUT, PERM} from '../support/factories.js';
import {startWorld} from '../support/world.js';

const world = await startWorld();
const {make, ctx} = world;

const processes = [0, 1].map(() =>
  fork(new URL('../support/api-process.js', import.meta.url), [
    world.databaseUrl,
  ]),
);
const exits = processes.map(child => once(child, 'exit'));
after(async () => {
  processes.forEach(child => child.kill());
  await Promise.all(exits);
  await world.destroy();
});
const urls = await Promise.all(
  processes.map(async child => (await once(child, 'message'))[0]),
);

const viaEither = ({token}, index) => createClient(urls[index % 2], token);
const customers = (
  await Promise.all(Array.from({length: 200}, () => make.customer()))
).map(viaEither);
const halfHour = (daysAhead, index) =>
  instantAt(world.day(daysAhead), 600 + 30 * index);

async function race(attempts, allowedRefusals) {
  const outcomes = await Promise.allSettled(attempts);
  assert.deepEqual(
    outcomes.filter(
      ({reason}) => reason && !allowedRefusals.includes(reason.problem?.code),
    ),
    [],
  );
  await assertSlotsMatchBookings(ctx.db);
  return outcomes.flatMap(({value}) => value ?? []);
}

test('of 200 clients who want one time, one gets it', async () => {
  const designer = await make.designer();
  const won = await race(
    customers.map(customer =>
      make.request(customer, designer, {startsAt: halfHour(2, 8)}),
    ),
    ['slot_taken'],
  );
  assert.equal(won.length, 1);
});

test('200 clients racing over overlapping times through two processes leave no overlap', async () => {
  const designer = await make.designer({menu: [CUT, COLOUR, PERM]});
  const won = await race(
    customers.map((customer, index) =>
      make.request(customer, designer, {
        serviceIds: [designer.services[index % 3].id],
        startsAt: halfHour(3, (index * 7) % 17),
      }),
    ),
    ['slot_taken'],
  );
  const {bookings} = await designer.get(`/schedule/days/${world.day(3)}`);
  assert.ok(bookings.length >= 3);
  assert.deepEqual(
    bookings.map(({id}) => id).sort(),
    won.map(({id}) => id).sort(),
  );
  assert.ok(
    bookings
      .slice(1)
      .every(({startsAt}, index) => startsAt >= bookings[index].endsAt),
  );
});

test('moves, confirmations, new requests and a sick day can all race', async () => {
  const designer = await make.designer();
  const booked = await Promise.all(
    customers
      .slice(0, 7)
      .map((customer, index) =>
        make.request(customer, designer, {startsAt: halfHour(4, index * 3)}),
      ),
  );
  const won = await race(
    [
      ...booked.flatMap(({id}, index) => [
        customers[index].post(`/bookings/${id}/reschedule`, {
          startsAt: halfHour(5, index),
        }),
        viaEither(designer, index + 1).post(`/bookings/${id}/confirm`),
        make.request(customers[index + 7], designer, {
          startsAt: halfHour(5, 7 - index),
        }),
      ]),
      designer.post('/schedule/blocks', {
        kind: 'day_off',
        startsAt: world.at(4, '00:00'),
        endsAt: world.at(5, '00:00'),
        collisions: {bookingIds: booked.map(({id}) => id), cancelReason: 'Flu'},
      }),
    ],
    ['slot_taken', 'wrong_status'],
  );
  assert.equal(won.at(-1).kind, 'day_off');
  assert.deepEqual(
    (await designer.get(`/schedule/days/${world.day(4)}`)).bookings,
    [],
  );
});
