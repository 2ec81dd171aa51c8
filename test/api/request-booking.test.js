import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertRefused} from '../support/client.js';
import {CUT, PERM} from '../support/factories.js';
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

test('completing a visit makes its hair record', async () => {
  const customer = await make.customer();
  const visit = await make.visit(customer, await make.designer());
  const {items} = await customer.get('/hair-records');
  assert.deepEqual(
    items.map(record => [record.id, record.serviceType]),
    [[visit.recordId, 'cut']],
  );
});
