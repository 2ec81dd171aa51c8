import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalid, assertRefused} from '../support/client.js';
import {answer, ask, firstAnswerOf, threadOf} from '../support/consulting.js';
import {CUT, PERM} from '../support/factories.js';
import {hideByReports, targetOf} from '../support/moderating.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, at} = world;

const PRICE = 24_000;

async function suggest(
  times = [at(5, '11:00'), at(5, '15:00'), at(5, '19:00')],
) {
  const customer = await make.customer();
  const designer = await make.designer({menu: [CUT, PERM]});
  const question = await ask(customer, {isPublic: true});
  const draft = {serviceId: designer.services[0].id, price: PRICE, times};
  const reply = await answer(designer, question, {suggestion: draft});
  const read = async () =>
    (await firstAnswerOf(customer, question)).suggestions[0];
  const {id} = await read();
  return {
    id,
    customer,
    designer,
    reply,
    draft,
    times,
    read,
    freeness: async () => (await read()).times.map(({isFree}) => isFree),
    book: (changes, person = customer) =>
      make.request(person, designer, {
        suggestionId: id,
        startsAt: times[0],
        ...changes,
      }),
  };
}

test('booking from a suggestion gives a pending booking, linked and at its price', async () => {
  const {id, customer, book, read} = await suggest();
  await assertRefused(book({expectedTotal: 1000}), 409, 'price_changed');
  const booking = await book({price: 1000, total: 1000});
  assert.deepEqual(
    [booking.status, booking.suggestionId, booking.total],
    ['pending', id, PRICE],
  );
  assert.equal((await read()).bookingId, booking.id);

  const moved = await customer.post(`/bookings/${booking.id}/reschedule`, {
    startsAt: at(6, '12:00'),
  });
  assert.equal(moved.total, PRICE);
});

test('a service that she adds costs its menu price', async () => {
  const {designer, book} = await suggest();
  const {total} = await book({serviceIds: designer.services.map(({id}) => id)});
  assert.equal(total, PRICE + PERM.price);
});

test('it serves her once, even when she taps two of its times together', async () => {
  const {times, book} = await suggest();
  const outcomes = await Promise.allSettled(
    times.slice(0, 2).map(startsAt => book({startsAt})),
  );
  assert.deepEqual(
    outcomes.flatMap(({reason}) => reason?.problem.code ?? []),
    ['suggestion_used'],
  );
});

test('it serves no other customer, designer, service or time', async () => {
  const {id, customer, designer, book} = await suggest();
  await assertRefused(book({}, await make.customer()), 404, 'not_found');
  await assertRefused(
    make.request(customer, await make.designer(), {suggestionId: id}),
    404,
    'not_found',
  );
  await assertInvalid(
    book({serviceIds: [designer.services[1].id]}),
    'serviceIds',
  );
  await assertInvalid(book({startsAt: at(5, '13:00')}), 'startsAt');
});

test('it offers one to three of her free times, and a refusal sends no answer', async () => {
  const [customer, designer] = [await make.customer(), await make.designer()];
  const question = await ask(customer);
  await make.request(await make.customer(), designer, {
    startsAt: at(2, '14:00'),
  });
  const offer = times =>
    answer(designer, question, {
      suggestion: {
        serviceId: designer.services[0].id,
        price: '24,000원',
        times,
      },
    });

  for (const hours of [[], [10, 10], [10, 11, 12, 16]]) {
    await assertInvalid(
      offer(hours.map(hour => at(2, `${hour}:00`))),
      'suggestion.times',
    );
  }
  for (const time of [
    at(2, '14:30'),
    at(2, '19:30'),
    at(2, '10:10'),
    at(-1, '12:00'),
  ]) {
    await assertRefused(offer([at(2, '11:00'), time]), 409, 'time_not_offered');
  }
  assert.deepEqual((await threadOf(customer, question)).answers, []);
  await offer([at(2, '11:00')]);
  assert.equal(
    (await firstAnswerOf(customer, question)).suggestions[0].price,
    PRICE,
  );
});

test('it holds no time: those taken, past or no longer fitting are greyed out', async () => {
  const {designer, times, freeness, book} = await suggest([
    at(1, '10:00'),
    at(2, '12:00'),
    at(2, '19:00'),
  ]);
  assert.deepEqual(await freeness(), [true, true, true]);

  await make.request(await make.customer(), designer, {startsAt: times[1]});
  assert.deepEqual(await freeness(), [true, false, true]);
  await assertRefused(book({startsAt: times[1]}), 409, 'slot_taken');

  await designer.put(`/services/${designer.services[0].id}`, {
    ...CUT,
    durationMin: 90,
  });
  assert.deepEqual(await freeness(), [true, false, false]);

  // The first time passes, and the other customer's request lapses.
  await world.advance(25 * 60);
  assert.deepEqual(await freeness(), [false, true, false]);
});

test('all times are greyed out once the service or the designer is gone', async () => {
  for (const withdraw of [
    designer => designer.delete(`/services/${designer.services[0].id}`),
    designer => hideByReports(world, targetOf('designer', designer)),
    designer => designer.post('/me/deletion'),
  ]) {
    const {designer, freeness} = await suggest();
    await withdraw(designer);
    assert.deepEqual(await freeness(), [false, false, false]);
  }
});

test('a hidden answer neither shows, honours nor takes a suggestion', async () => {
  const {designer, reply, draft, read, book} = await suggest();
  await hideByReports(world, targetOf('answer', reply));
  assert.equal(await read(), undefined);
  await assertRefused(book(), 404, 'not_found');
  await assertRefused(
    designer.post(`/answers/${reply.id}/suggestions`, draft),
    409,
    'under_moderation',
  );
});

test('it expires after 72 hours', async () => {
  const [early, late] = [await suggest(), await suggest()];
  await world.advance(72 * 60 - 2);
  assert.equal((await early.book()).total, PRICE);
  await world.advance(2);
  await assertRefused(late.book(), 409, 'suggestion_expired');
});
