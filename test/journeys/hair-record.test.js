import {bookThisLook} from '../support/browser/book-look.js';
import {expect, test} from '../support/browser/fixtures.js';
import {COLOUR, CUT} from '../support/factories.js';
import {
  FORMULA,
  MINUTES_A_DAY,
  UNDER_19,
  colourVisit,
  detailedVisit,
} from '../support/visits.js';

test.use({hasSampleData: false});

const makePeople = async ({make}) => ({
  designer: await make.designer({displayName: 'Narae', menu: [COLOUR, CUT]}),
  customer: await make.customer({displayName: 'Dahye'}),
});

test('acceptance 10: completing makes a record, which leads to a review, a verified work and another booking', async ({
  world,
  openPhone,
}) => {
  const {designer, customer} = await makePeople(world);
  await world.make.booking(customer, designer, {
    startsAt: world.at(0, '15:00'),
  });
  await world.advance(5 * 60);
  const phone = await openPhone(customer, '/my-style?tab=history');
  await phone.sees('Nothing recorded yet');

  const salon = await openPhone(designer);
  await salon.tap(/^Complete/);
  await salon.sees('Saved to Dahye’s Hair History');
  await phone.tap(/Full colour.*Narae · Salon Bom/);
  await phone.sees('14 Jan 2027 · Narae, Salon Bom · ₩90,000');

  await salon.fill('Shades', '7.43 + 8.34');
  await salon.tap('6%');
  await salon.fill('Minutes', 'half an hour');
  await salon.tap('Save details');
  await salon.sees('Enter a whole number.');
  await salon.fill('Minutes', '30 min');
  await salon.addPhoto('After photos');
  await salon.tap('8 weeks');
  await salon.tap('Save details');
  await phone.sees('7.43 + 8.34');
  await phone.sees('Due 11 Mar');

  await phone.tap('Leave a review');
  await phone.tap('5 stars');
  await phone.fill('Your review', 'The copper I wanted.');
  await phone.tap('Post review');

  await salon.tap('Ask to publish');
  await salon.fill('Title', 'Soft copper');
  await salon.tap('Ask Dahye');
  await salon.sees('Waiting for Dahye to decide');
  await phone.tap(/Narae asks to show these photos/);
  const preview = phone.within('dialog', 'Soft copper');
  await preview.sees('The copper I wanted.');
  await preview.tap('Agree');
  await salon.sees('Dahye agreed to show this');

  const other = await openPhone(
    await world.make.customer(),
    `/designers/${designer.id}`,
  );
  await other.tap('Soft copper, Verified visit');
  await other.sees('The copper I wanted.');
  await other.doesNotSee('7.43');
  await bookThisLook(other);
  await other.sees('Soft copper');

  await phone.tap(/You agreed to show this/);
  await phone.tap('Withdraw my consent');
  await salon.sees('Dahye is keeping these photos private.');
  await other.go(`/designers/${designer.id}`);
  await other.sees('No works yet');
});

test('the form repeats last time, can wait, shows later changes and closes after 7 days', async ({
  world,
  openPhone,
}) => {
  const {designer} = await makePeople(world);
  const customer = await world.make.customer(UNDER_19);
  await detailedVisit(world, {designer, customer});
  const {booking} = await colourVisit(world, {
    designer,
    customer,
    serviceIds: designer.services.map(({id}) => id),
  });
  const salon = await openPhone(designer, `/records/${booking.recordId}`);

  await salon.tap('Add details');
  await salon.tap('Later');
  await salon.tap('Add details');
  await salon.fill('Taken off (cm)', '2.5');
  await salon.fill('Products used', 'Barrier oil');
  await salon.tap('Same as last time');
  await salon.addPhoto('After photos');
  await salon.tap('Save details');
  for (const kept of ['35 min', '2.5 cm', FORMULA.shades, 'Barrier oil']) {
    await salon.sees(kept);
  }
  await salon.doesNotSee('Edited');
  await salon.doesNotSee('Ask to publish');

  await salon.tap('Edit details');
  await salon.fill('Minutes', '');
  await salon.tap('Save details');
  await salon.sees('Edited by the designer on 14 Jan 2027');
  await salon.doesNotSee('35 min');

  await world.advance(7 * MINUTES_A_DAY + 5);
  await salon.page.reload();
  await salon.sees('2.5 cm');
  await salon.doesNotSee('Edit details');
});

test('she annotates, shares, books again from and deletes a record, beside her own entries', async ({
  world,
  openPhone,
}) => {
  const {designer, customer, path} = await colourVisit(
    world,
    await makePeople(world),
  );
  await designer.put(`${path}/details`, {
    formulas: {colour: FORMULA},
    nextVisitWeeks: 4,
  });
  await designer.put(`/services/${designer.services[0].id}`, {
    ...COLOUR,
    price: 99_000,
  });
  await world.advance(28 * MINUTES_A_DAY);
  const phone = await openPhone(customer, '/notices');

  await phone.tap(/Time for your next visit/);
  await phone.tap('Book again');
  await phone.sees('Pick a time');
  await phone.sees('The price has changed from ₩90,000 to ₩99,000.');
  await phone.tap('Back');

  await phone.tap('Add');
  await phone.fill('Note', 'Warmer next time.');
  await phone.addPhoto('Photos');
  await phone.tap('Save');
  await expect(phone.control('Photo 1 of 1').locator('img')).toBeVisible();
  await phone.tap('Share');
  await expect
    .poll(() => phone.deviceCalls.join())
    .toContain(`Shades: ${FORMULA.shades}`);
  expect(phone.deviceCalls.join()).not.toContain('Warmer');

  await phone.tap('Scalp was irritated');
  await phone.tap('Update note');
  await expect(
    phone.page.getByRole('textbox', {name: 'Allergies'}),
  ).toBeInViewport();
  await phone.tap('Back');
  await expect(phone.control('Scalp was irritated')).toBeChecked();

  await phone.go('/my-style?tab=history');
  await phone.sees('Colour4 wk ago');
  await phone.tap('Add an entry');
  for (const choice of ['Bleach', '6 months ago', 'Add']) {
    await phone.within('dialog', 'Add an entry').tap(choice);
  }
  await phone.sees('Bleach6 mo ago');
  await phone.tap('Bleach');
  await phone.sees('Bleach at home');
  await phone.doesNotSee('Full colour');
  await phone.tap('Perm');
  await phone.tap('Show all');

  await phone.tap(/Full colour/);
  await phone.tap('More: Hair record');
  await phone.tap('Delete');
  await phone.tap(/keep the type and date/);
  await phone.sees('Colour booked on Gyeol');
  await phone.doesNotSee('Full colour');
  expect((await designer.send('GET', path)).status).toBe(404);
  await phone.tap('Delete Bleach at home');
  await phone.tap('Delete');
  await phone.doesNotSee('6 mo');
});
