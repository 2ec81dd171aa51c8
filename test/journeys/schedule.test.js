import {expect, test} from '../support/browser/fixtures.js';

test.use({hasSampleData: false});

const customersNamed = (world, ...names) =>
  Promise.all(names.map(displayName => world.make.customer({displayName})));

const lastStepOf = async (person, {id}) =>
  (await person.get(`/bookings/${id}`)).steps.at(-1);

async function setClock(phone, label, time) {
  await phone.tap(new RegExp(`^${label}: `));
  await phone.tap(time);
}

test('a designer answers the most urgent request first, calls a visit off, and mends a no-show', async ({
  world,
  openPhone,
}) => {
  const {make, at} = world;
  const bom = await make.designer();
  const [hana, mina, sua] = await customersNamed(world, 'Hana', 'Mina', 'Sua');
  const later = await make.request(hana, bom, {startsAt: at(3, '10:00')});
  const urgent = await make.request(mina, bom, {startsAt: at(0, '13:00')});
  const evening = await make.booking(sua, bom, {startsAt: at(0, '18:00')});
  await world.settle();
  const phone = await openPhone(bom);

  await phone.tap('2 requests · first lapses in 1 h');
  await expect(phone.page.getByRole('article')).toHaveText([/Mina/, /Hana/]);
  await phone.within('article', 'Hana').tap('Decline');
  await phone.fill('Reason (optional)', 'I’m at a class');
  await phone.within('dialog').tap('Decline');
  await phone.within('article', 'Mina').tap('Confirm');
  await phone.sees('No requests are waiting');
  expect(await lastStepOf(hana, later)).toMatchObject({
    action: 'decline',
    reason: 'I’m at a class',
  });

  await phone.tap('Schedule');
  await phone.tap(/^Sua · Cut/);
  await phone.tap('Cancel appointment');
  await phone.within('dialog').tap('Cancel appointment');
  await phone.sees('Please fill this in.');
  await phone.fill('Reason, which Sua will see', 'The water is off');
  await phone.within('dialog').tap('Cancel appointment');
  await phone.sees('“The water is off”');
  expect((await lastStepOf(sua, evening)).action).toBe('callOff');
  await phone.tap('Back');
  await expect(phone.control('Block 18:00')).toBeVisible();

  await phone.tap(/^Mina · Cut/);
  await phone.sees('Confirmed by the designer');
  await expect(phone.control('No-show')).toHaveCount(0);
  await world.advance(120);
  await phone.page.reload();
  await phone.tap('No-show');
  await phone.within('dialog').tap('No-show');
  await phone.sees('Marked as a no-show');
  await phone.tap('Complete');
  await phone.sees(/Saved to Mina’s Hair History/);
  expect((await lastStepOf(mina, urgent)).action).toBe('complete');
});

test('a designer blocks a walk-in, changes her hours around a booking, and takes a sick day', async ({
  world,
  openPhone,
}) => {
  const {make, at} = world;
  const bom = await make.designer();
  const [hana, mina] = await customersNamed(world, 'Hana', 'Mina');
  const morning = await make.booking(hana, bom, {startsAt: at(1, '10:30')});
  await world.settle();
  const phone = await openPhone(bom);

  await phone.tap('Fri 15 Jan');
  await phone.tap('Block 10:00');
  await phone.fill('Note (optional)', 'Mrs Han');
  await phone.tap('Save');
  await phone.tap('Walk-in 10:00–10:30 · Mrs Han');
  await phone.tap('Open again');
  await expect(phone.control('Block 10:00')).toBeVisible();
  const evening = await make.request(mina, bom, {startsAt: at(1, '19:00')});
  await phone.within('article', 'Mina').sees('Waiting for you');

  await phone.tap('Hours');
  await phone.tap('Sunday');
  await setClock(phone, 'Monday, closes', '21:00');
  await phone.within('group', 'Monday').tap('Copy to open days');
  await phone.within('group', 'Friday').tap('Add a break');
  await setClock(phone, 'Friday, break starts', '17:00');
  await setClock(phone, 'Friday, opens', '12:00');
  await setClock(phone, 'Friday, closes', '24:00');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save hours');
  await phone
    .within('dialog', 'This collides with 1 booking')
    .sees('Hana · Cut');
  await phone.tap('Save, and keep the booking');
  await phone.sees('Hours saved');
  const {week} = await bom.get('/schedule/hours');
  expect([0, 3, 5].map(day => week[day].flat())).toEqual([
    [],
    [600, 1260],
    [720, 1020, 1080, 1440],
  ]);
  expect((await lastStepOf(hana, morning)).action).toBe('confirm');

  for (const name of ['Add days off', 'Tue 26 Jan', 'Thu 28 Jan', 'Save']) {
    await phone.tap(name);
  }
  await expect(phone.control('Tue 26 Jan – Thu 28 Jan')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Block time');
  await phone.tap('Day off');
  await phone.tap('Save');
  await phone.tap('Cancel all 2 bookings');
  await phone.fill('Reason, which each customer will see', 'I have the flu');
  await phone.tap('Cancel all 2 bookings');
  await expect(phone.control('Open again')).toBeVisible();
  for (const booking of [morning, evening]) {
    expect(await lastStepOf(bom, booking)).toMatchObject({
      action: 'callOff',
      reason: 'I have the flu',
    });
  }

  await phone.tap('January 2027');
  await phone.tap('Sun 24 Jan');
  await phone.sees('Closed on this day');
  await phone.tap('Today');
  await phone.sees('Thursday 14 Jan');
});
