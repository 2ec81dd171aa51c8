import {expect, test} from '../support/browser/fixtures.js';
import {COLOUR, CUT, PERM} from '../support/factories.js';

test.use({hasSampleData: false});

const upcomingOf = async person =>
  (await person.get('/bookings?view=upcoming')).items;

test('acceptance 8: of two customers who send the same time at once, one sees "slot just taken"', async ({
  world,
  openPhone,
}) => {
  const bom = await world.make.designer();
  const path = `/designers/${bom.id}/book?serviceIds=${bom.services[0].id}`;
  const phones = [
    await openPhone(await world.make.customer(), path),
    await openPhone(await world.make.customer(), path),
  ];
  for (const phone of phones) {
    await phone.tap('15:00');
    await phone.tap('Continue');
  }
  await Promise.all(phones.map(phone => phone.tap('Send request')));

  const outcomes = await Promise.all(
    phones.map(phone =>
      phone.text(/Waiting for the designer|slot just taken/).innerText(),
    ),
  );
  expect([...outcomes].sort()).toEqual([
    'Sorry, slot just taken. Please pick another time.',
    'Waiting for the designer',
  ]);
  expect(await upcomingOf(bom)).toHaveLength(1);

  const loser = phones[outcomes.findIndex(text => text.includes('taken'))];
  await expect(loser.control('15:00')).toBeDisabled();
  await expect(loser.control('14:30')).toBeDisabled();
  await loser.tap('16:00');
  await loser.tap('Continue');
  await loser.tap('Send request');
  await loser.sees('Waiting for the designer');
});

test('acceptance 9: two hours before a confirmed visit, Cancel shows the 3-hour rule and the phone', async ({
  world,
  openPhone,
}) => {
  const customer = await world.make.customer();
  const {id} = await world.make.booking(customer, await world.make.designer(), {
    startsAt: world.at(0, '13:30'),
  });
  await world.advance(18);
  const phone = await openPhone(customer, `/bookings/${id}`);
  for (const action of ['Cancel', 'Change time']) {
    await phone.tap(action);
    const sheet = phone.within('dialog');
    await sheet.sees('only until 3 hours before it starts');
    await sheet.sees('02-333-0101');
    await sheet.tap('Not now');
  }
  expect((await customer.get(`/bookings/${id}`)).status).toBe('confirmed');
});

test('a booking gets through a changed menu and a lost answer, once and as she last agreed', async ({
  world,
  openPhone,
}) => {
  const {make} = world;
  const extras = ['Fringe', 'Scalp care'].map(name => ({...CUT, name}));
  const bom = await make.designer({
    displayName: 'Bom',
    menu: [CUT, COLOUR, PERM, ...extras],
  });
  const [cut, colour] = bom.services;
  const customer = await make.customer();
  await make.booking(customer, await make.designer(), {
    startsAt: world.at(1, '14:00'),
  });
  const phone = await openPhone(customer, `/designers/${bom.id}/book`);

  for (const name of [/^Cut/, /^Full/, /^Digital/, /^Fringe/, /^Scalp/]) {
    await phone.tap(name);
  }
  await phone.sees('One visit can hold up to four services.');
  await phone.tap(/^Digital/);
  await phone.tap(/^Fringe/);
  await phone.tap('Continue');
  await phone.tap('15:00');
  await phone.tap('Fri 15 Jan');
  await expect(phone.control('Continue')).toBeDisabled();
  await phone.sees('You have another visit that day, 14:00–15:00.');
  await expect(phone.control('12:00')).toBeDisabled();
  await phone.tap('11:30');
  await phone.tap('Continue');
  await phone.fill('Note for Bom (optional)', 'A little warmer');

  await bom.delete(`/services/${colour.id}`);
  await phone.tap('Send request');
  await phone.sees('A service you chose is no longer on the menu.');
  await phone.tap('Continue');
  await phone.sees('Fri 15 Jan · 11:30–12:30');
  await phone.tap('Continue');

  await bom.put(`/services/${cut.id}`, {...CUT, price: 35_000});
  await phone.tap('Send request');
  await phone.sees('The price has changed from ₩30,000 to ₩35,000.');
  expect(await upcomingOf(bom)).toEqual([]);

  await phone.tap('Share my hair profile with Bom');
  await phone.page.route(
    '**/bookings',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.tap('Send request');
  await phone.sees('We can’t reach Gyeol');
  await phone.tap('Share my hair profile with Bom');
  await phone.tap('Send request');
  await phone.sees('Waiting for the designer');
  expect(await upcomingOf(bom)).toMatchObject([
    {total: 35_000, note: 'A little warmer', profileShared: false},
  ]);
});

test('she moves a visit, withdraws it, books again, and cancels', async ({
  world,
  openPhone,
}) => {
  const {make} = world;
  const bom = await make.designer({displayName: 'Bom', menu: [PERM]});
  const customer = await make.customer();
  await make.booking(customer, bom, {startsAt: world.at(2, '14:00')});
  await world.settle();
  const phone = await openPhone(customer, '/bookings');
  await phone.tap(/Sat 16 Jan, 14:00/);
  await phone.tap('Change time');
  await phone.sees('You give up Sat 16 Jan, 14:00, and Bom has to confirm');
  await phone.tap('10:00');
  await make.request(await make.customer(), bom, {
    startsAt: world.at(2, '10:00'),
  });
  await phone.tap('Request new time');
  await phone.sees('slot just taken');
  await phone.sees('Your booking for Sat 16 Jan, 14:00 still stands.');
  await phone.tap('14:30');
  await phone.tap('Request new time');
  await phone.sees('Moved to Sat 16 Jan, 14:30');
  await phone.sees('Waiting for the designer');

  await phone.tap('Withdraw');
  await phone.within('dialog').tap('Withdraw');
  await phone.tap('Book again');
  await phone.tap('Sun 17 Jan');
  await phone.tap('10:00');
  await phone.tap('Continue');
  await phone.tap('Send request');
  await phone.sees('Waiting for the designer');
  const [{id}] = await upcomingOf(customer);
  await bom.post(`/bookings/${id}/confirm`);
  await phone.tap('Cancel');
  await phone.tap('Yes, cancel');
  await phone.sees('Cancelled by the customer');
  expect(await upcomingOf(customer)).toEqual([]);

  for (const daysAhead of [4, 5, 6, 7, 8]) {
    await make.request(customer, bom, {startsAt: world.at(daysAhead, '10:00')});
  }
  await phone.go(`/designers/${bom.id}/book`);
  await phone.tap(/^You have 5 requests waiting/);
  await phone.sees(/You’ll hear by Fri 15 Jan/);
  await world.advance(24 * 60);
  await phone.sees('No upcoming appointments');
  await phone.tap('Past');
  await phone.tap(/^Declined/);
  await phone.sees('Lapsed without an answer');
});
