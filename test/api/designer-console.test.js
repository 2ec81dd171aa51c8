import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalid, assertRefused} from '../support/client.js';
import {CUT, PERM, everyDay} from '../support/factories.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, at, day, stranger} = world;

const freeTimes = async ({id, services}, from, to = from) =>
  (
    await stranger.get(
      `/designers/${id}/free-times?serviceIds=${services[0].id}&from=${from}&to=${to}`,
    )
  ).days.flatMap(({times}) => times);
const cardOf = async ({id}) =>
  (await stranger.get(`/search/compare?ids=${id}`)).items[0];
const dayOff = (designer, collisions) =>
  designer.post('/schedule/blocks', {
    kind: 'day_off',
    startsAt: at(2, '00:00'),
    endsAt: at(3, '00:00'),
    collisions,
  });
const collisionsOf = async edit =>
  (await assertRefused(edit, 409, 'schedule_collision')).bookings.map(
    ({id}) => id,
  );
const bookAt = async (designer, startsAt) =>
  (await make.booking(await make.customer(), designer, {startsAt})).id;

test('hours may have a break and close at 24:00, and no visit runs over either', async () => {
  const designer = await make.designer({
    week: everyDay([1200, 1290], [1350, 1440]),
  });
  assert.deepEqual(
    await freeTimes(designer, day(2)),
    ['20:00', '20:30', '22:30', '23:00'].map(time => at(2, time)),
  );
});

test('times run from 60 minutes to 12 weeks ahead, and both ends can be booked', async () => {
  const designer = await make.designer();
  const times = await freeTimes(designer, day(-2), day(90));
  assert.deepEqual([times[0], times.at(-1)], [at(0, '12:30'), at(84, '11:00')]);
  assert.ok(await bookAt(designer, times[0]));
  assert.ok(await bookAt(designer, times.at(-1)));
  assert.deepEqual(await freeTimes(designer, '1960-01-01', '1960-01-07'), []);
  await assertInvalid(freeTimes(designer, day(2), day(1)), 'to');
  await assertInvalid(freeTimes(designer, 'today', day(1)), 'from');
});

test('impossible hours and blocks are named, and change nothing', async () => {
  const designer = await make.designer();
  const saved = await designer.get('/schedule/hours');
  await assertInvalid(
    designer.put('/schedule/hours', {week: saved.week.with(1, [[720, 600]])}),
    'week.1',
  );
  await assertInvalid(
    designer.put('/schedule/hours', {week: saved.week.slice(1)}),
    'week',
  );
  for (const [field, value] of [
    ['startsAt', at(2, '10:10')],
    ['startsAt', 'noon'],
    ['endsAt', at(2, '10:00')],
    ['endsAt', at(200, '10:00')],
  ]) {
    await assertInvalid(
      designer.post('/schedule/blocks', {
        kind: 'day_off',
        startsAt: at(2, '10:00'),
        endsAt: at(2, '12:00'),
        [field]: value,
      }),
      field,
    );
  }
  assert.deepEqual(await designer.get('/schedule/hours'), saved);
});

test('a day off closes the day until she, and nobody else, opens it again', async () => {
  const designer = await make.designer();
  const block = await dayOff(designer);
  assert.deepEqual((await designer.get('/schedule/hours')).daysOff, [block]);
  await assertRefused(
    (await make.designer()).delete(`/schedule/blocks/${block.id}`),
    404,
    'not_found',
  );
  assert.deepEqual(await freeTimes(designer, day(2)), []);
  await designer.delete(`/schedule/blocks/${block.id}`);
  assert.equal((await freeTimes(designer, day(2))).length, 19);
});

test('shorter hours list the bookings that they collide with, and drop none', async () => {
  const designer = await make.designer();
  await bookAt(designer, at(2, '16:00'));
  const late = await bookAt(designer, at(3, '16:30'));
  const week = everyDay([600, 1020]);
  const bookingIds = await collisionsOf(
    designer.put('/schedule/hours', {week}),
  );
  assert.deepEqual(bookingIds, [late]);
  assert.notDeepEqual((await designer.get('/schedule/hours')).week, week);
  await designer.put('/schedule/hours', {week, collisions: {bookingIds}});
  assert.equal((await designer.get(`/bookings/${late}`)).status, 'confirmed');
});

test('a sick day cancels with one reason, but no booking that she has not seen', async () => {
  const designer = await make.designer();
  const seen = await bookAt(designer, at(2, '10:00'));
  const unseen = await bookAt(designer, at(2, '15:00'));
  await bookAt(designer, at(3, '10:00'));
  const bookingIds = await collisionsOf(
    dayOff(designer, {bookingIds: [seen], cancelReason: 'Flu'}),
  );
  assert.deepEqual((await designer.get('/bookings?view=past')).items, []);
  await dayOff(designer, {bookingIds, cancelReason: 'Flu'});
  const {items} = await designer.get('/bookings?view=past');
  assert.deepEqual(
    items.map(({id, status, steps}) => [id, status, steps.at(-1).reason]),
    [unseen, seen].map(id => [id, 'cancelled', 'Flu']),
  );
});

test('her day runs from midnight to midnight in Korea, with its blocks and requests', async () => {
  const designer = await make.designer({week: everyDay([0, 1440])});
  const ids = [];
  for (const time of [
    at(1, '23:00'),
    at(2, '00:00'),
    at(2, '23:00'),
    at(3, '00:00'),
  ]) {
    ids.push(await bookAt(designer, time));
  }
  await make.request(await make.customer(), designer);
  await designer.post('/schedule/blocks', {
    kind: 'walk_in',
    note: 'Mr Park',
    startsAt: at(2, '12:00'),
    endsAt: at(2, '13:00'),
  });
  const {bookings, blocks, requests} = await designer.get(
    `/schedule/days/${day(2)}`,
  );
  assert.deepEqual(
    bookings.map(({id}) => id),
    ids.slice(1, 3),
  );
  assert.deepEqual(
    blocks.map(({note}) => note),
    ['Mr Park'],
  );
  assert.equal(requests.count, 1);
});

test('a price is the same however it is typed', async () => {
  const designer = await make.designer({
    menu: ['35,000', '₩35000', '35,000원', 35_000].map(price => ({
      ...CUT,
      price,
    })),
  });
  assert.deepEqual(
    designer.services.map(({price}) => price),
    Array(4).fill(35_000),
  );
  await assertInvalid(
    designer.post('/services', {...CUT, price: '35.000'}),
    'price',
  );
});

test('search follows her menu, which only she can edit', async () => {
  const designer = await make.designer({menu: [CUT, PERM]});
  const [cut, perm] = designer.services.map(({id}) => `/services/${id}`);
  await assertRefused((await make.designer()).put(cut, PERM), 404, 'not_found');
  await assertRefused((await make.customer()).delete(cut), 403, 'wrong_role');
  await designer.delete(cut);
  assert.equal((await cardOf(designer)).priceFrom, PERM.price);
  await designer.delete(perm);
  assert.equal(await cardOf(designer), undefined);
});

test('an edited profile shows at once, and she cannot edit her own rating', async () => {
  const designer = await make.designer();
  const edit = {
    bio: 'Bobs only.',
    salonName: 'Salon Dal',
    regionCode: '26350',
    address: '1 Haeundae-ro',
  };
  await designer.put('/me/designer', {
    ...edit,
    phone: '+82 51-700-0101',
    photoId: null,
    ratingAvg: 5,
  });
  await designer.patch('/me', {displayName: 'Dal'});
  const profile = await stranger.get(`/designers/${designer.id}`);
  assert.deepEqual(profile, {
    ...profile,
    ...edit,
    phone: '0517000101',
    ratingAvg: 0,
  });
  assert.doesNotMatch(JSON.stringify(profile), /Legal|test\.example|1995-05/);
  const {items} = await stranger.get('/designers?regionCode=26350&q=salon dal');
  assert.deepEqual(
    items.map(card => [card.displayName, card.distanceKm]),
    [['Dal', 0]],
  );
});
