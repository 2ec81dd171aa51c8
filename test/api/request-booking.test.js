import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {notices} from '../../server/db/schema/notices.js';
import {availabilitySlots} from '../../server/db/schema/schedule.js';
import {claimRun} from '../../server/features/schedule/slots.js';
import {assertInvalid, assertRefused} from '../support/client.js';
import {COLOUR, CUT, PERM} from '../support/factories.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, at} = world;

test('a customer finds a designer, books, and hears that it is confirmed', async () => {
  const designer = await make.designer({
    displayName: 'Seoyeon',
    menu: [CUT, PERM],
  });
  await make.work(designer, {styleTags: ['hush-cut']});
  const customer = await make.customer();

  const {items} = await customer.get(
    '/designers?q=허쉬 컷&type=perm&regionCode=11440&sort=distance',
  );
  assert.deepEqual(
    items.map(card => [card.id, card.priceFrom]),
    [[designer.id, PERM.price]],
  );

  const [{serviceId, nextFreeAt}] = items;
  const request = await make.request(customer, designer, {
    serviceIds: [serviceId],
    startsAt: nextFreeAt,
  });
  assert.equal(request.status, 'pending');
  assert.deepEqual(request, await customer.get(`/bookings/${request.id}`));

  await designer.post(`/bookings/${request.id}/confirm`);
  await world.settle();
  const [mail] = world.mailbox.list(customer.email);
  assert.equal(mail.subject, 'Seoyeon confirmed your appointment');
  assert.match(mail.attachments[0].text, /DTSTART:20270114T033000Z/);
});

test('a time that overlaps another visit is taken', async () => {
  const designer = await make.designer({menu: [PERM]});
  await make.request(await make.customer(), designer, {
    startsAt: at(2, '14:00'),
  });
  await assertRefused(
    make.request(await make.customer(), designer, {startsAt: at(2, '15:30')}),
    409,
    'slot_taken',
  );
});

test('one claimed slot refuses the whole run, and nothing of the request stays', async () => {
  const designer = await make.designer({menu: [PERM]});
  const customer = await make.customer();
  const {db} = world.ctx;
  await claimRun(db, {
    designerId: designer.id,
    startsAt: at(2, '15:00'),
    endsAt: at(2, '15:30'),
  });
  await assertRefused(
    make.request(customer, designer, {startsAt: at(2, '14:00')}),
    409,
    'slot_taken',
  );
  assert.deepEqual((await customer.get('/bookings')).items, []);
  assert.equal(await db.$count(notices, eq(notices.actorId, customer.id)), 0);
  assert.equal(
    await db.$count(
      availabilitySlots,
      eq(availabilitySlots.designerId, designer.id),
    ),
    1,
  );
});

test('completing a visit makes its hair record', async () => {
  const customer = await make.customer();
  const visit = await make.visit(customer, await make.designer());
  const {items} = await customer.get('/hair-records');
  assert.deepEqual(
    items.map(record => [record.id, record.serviceType]),
    [[visit.recordId, 'cut']],
  );
});

test('a visit of several services keeps its terms, whatever the menu does later', async () => {
  const designer = await make.designer({
    menu: [{...CUT, durationMin: 40}, COLOUR],
  });
  const customer = await make.customer();
  const serviceIds = designer.services.map(({id}) => id);
  const booking = await make.request(customer, designer, {
    serviceIds,
    startsAt: at(2, '10:00'),
  });
  assert.deepEqual(
    [booking.total, booking.endsAt, booking.profileShared],
    [120_000, at(2, '12:30'), false],
  );

  await designer.put(`/services/${serviceIds[0]}`, PERM);
  await designer.delete(`/services/${serviceIds[1]}`);
  assert.deepEqual(await customer.get(`/bookings/${booking.id}`), booking);
  await assertRefused(
    make.request(customer, designer, {serviceIds, startsAt: at(3, '10:00')}),
    409,
    'service_unavailable',
  );
});

test('a price that changed while she was booking is shown to her first', async () => {
  const [customer, designer] = await Promise.all([
    make.customer(),
    make.designer(),
  ]);
  await designer.put(`/services/${designer.services[0].id}`, {
    ...CUT,
    price: 35_000,
  });
  const {total} = await assertRefused(
    make.request(customer, designer, {expectedTotal: CUT.price}),
    409,
    'price_changed',
  );
  assert.deepEqual((await customer.get('/bookings')).items, []);
  assert.equal(
    (await make.request(customer, designer, {expectedTotal: total})).total,
    35_000,
  );
});

test('a retried request gets the same booking back, and tells the designer once', async () => {
  const designer = await make.designer();
  const customer = await make.customer();
  const send = (time, note) =>
    customer.post(
      '/bookings',
      {
        designerId: designer.id,
        serviceIds: [designer.services[0].id],
        startsAt: at(2, time),
        note,
      },
      {'idempotency-key': 'one-tap'},
    );
  const tries = await Promise.all(Array.from({length: 6}, () => send('14:00')));
  assert.equal(new Set(tries.map(({id}) => id)).size, 1);
  assert.deepEqual(await designer.get('/notices/unread'), {count: 1});
  const {id, note} = await send('14:00', 'Shorter, after all');
  assert.deepEqual([id, note], [tries[0].id, 'Shorter, after all']);
  await assertRefused(send('16:00'), 422, 'idempotency_key_reused');
});

test('she holds at most five pending requests, even when sent at once', async () => {
  const customer = await make.customer();
  const designers = await Promise.all(
    Array.from({length: 7}, () => make.designer()),
  );
  const outcomes = await Promise.allSettled(
    designers.map((designer, index) =>
      make.request(customer, designer, {startsAt: at(index + 1, '14:00')}),
    ),
  );
  assert.deepEqual(
    outcomes.flatMap(({reason}) => reason?.problem.code ?? []),
    ['too_many_pending', 'too_many_pending'],
  );

  const {id} = outcomes.find(({value}) => value).value;
  const moved = await customer.post(`/bookings/${id}/reschedule`, {
    startsAt: at(9, '14:00'),
  });
  assert.equal(moved.startsAt, at(9, '14:00'));
});

test('her visits may touch but not overlap, and she need not wait for a confirmation to hear it', async t => {
  const customer = await make.customer();
  const {id} = await make.request(customer, await make.designer(), {
    startsAt: at(2, '14:00'),
  });
  const confirming = await world.ctx.db.$client.connect();
  t.after(() => confirming.release(true));
  await confirming.query(
    "begin; set local idle_in_transaction_session_timeout = '20s'",
  );
  await confirming.query(
    "update bookings set status = 'confirmed' where id = $1",
    [id],
  );

  const other = await make.designer();
  await assertRefused(
    make.request(customer, other, {startsAt: at(2, '14:30')}),
    409,
    'visits_overlap',
  );
  await confirming.query('commit');
  assert.equal(
    (await make.request(customer, other, {startsAt: at(2, '15:00')})).status,
    'pending',
  );
});

test('a bad request names its field and books nothing', async () => {
  const designer = await make.designer({menu: Array(5).fill(CUT)});
  const customer = await make.customer();
  const ids = designer.services.map(({id}) => id);
  for (const [field, value] of [
    ['serviceIds', []],
    ['serviceIds', ids],
    ['serviceIds', [ids[0], ids[0]]],
    ['designerId', 'her'],
    ['startsAt', '2027-02-30T14:00:00+09:00'],
    ['startsAt', '2027-01-20T14:00:00'],
    ['note', '가'.repeat(301)],
    ['profileShared', 'yes'],
  ]) {
    await assertInvalid(
      make.request(customer, designer, {
        startsAt: at(2, '10:00'),
        [field]: value,
      }),
      field,
    );
  }
  for (const startsAt of [
    at(2, '14:10'),
    at(-1, '14:00'),
    at(85, '14:00'),
    '1960-01-01T14:00:00+09:00',
  ]) {
    await assertRefused(
      make.request(customer, designer, {startsAt}),
      409,
      'time_not_offered',
    );
  }
  assert.deepEqual((await designer.get('/bookings?view=pending')).items, []);
});
