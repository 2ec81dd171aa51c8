import {expect, test} from '../support/browser/fixtures.js';
import {breakApi} from '../support/browser/outage.js';
import {addStyle} from '../support/styles.js';
import {listed} from '../support/visits.js';

test.use({hasSampleData: false});

test('acceptance 4: a favourite appears in the Scrapbook, and goes when she takes it back', async ({
  world,
  openPhone,
}) => {
  const {id} = await world.make.designer({displayName: 'Bora'});
  const phone = await openPhone(
    await world.make.customer(),
    `/designers/${id}`,
  );
  const {tap, sees} = phone;
  const mend = await breakApi(phone, world, 'failing', /^\/scraps\//);
  await tap('Favourite Bora');
  await sees('Something went wrong on our side');
  await expect(phone.control('Favourite Bora')).not.toBeChecked();
  await mend();

  await tap('Favourite Bora');
  await tap('Back');
  await tap('My Style');
  await tap('Scrapbook');
  await phone.within('article', 'Bora').text('Salon Bom').click();
  await expect(phone.control('Favourite Bora')).toBeChecked();
  await tap('Favourite Bora');
  await tap('Back');
  await sees('Save designers you like');
  await tap('Find a designer');
  await expect(phone.page).toHaveURL(/search/);
});

test('acceptance 11: a style saved offline shows as pending, and syncs once back online', async ({
  world,
  openPhone,
}) => {
  const moderator = await world.make.moderator();
  const retired = await addStyle(moderator, {title: 'Crop'});
  await addStyle(moderator, {title: 'Bob'});
  const customer = await world.make.customer();
  const phone = await openPhone(customer, '/my-style');
  const {page, tap, sees} = phone;
  await tap('See trending styles');
  await sees('Bob');

  await phone.setOffline(true);
  await sees('You’re offline');
  await tap('Save Crop to lookbook');
  await tap('Bob');
  await tap('Save to lookbook');
  await sees('Save pending');
  await tap('Back');
  await tap('Back');
  await phone.within('article', 'Bob').sees('Pending');
  expect(await listed(customer, '/lookbook')).toEqual([]);

  await moderator.put(`/styles/${retired.id}/retired`, {isRetired: true});
  await phone.setOffline(false);
  await phone.doesNotSee(/Pending|You’re offline/);
  await expect(page.getByRole('article')).toHaveText([/Bob/]);
  expect(await listed(customer, '/lookbook', 'title')).toEqual(['Bob']);
  await sees('Crop: This is gone');
  await tap('Dismiss');
  await phone.doesNotSee('Crop');
});

test('the lookbook takes a work and her own picture, with notes, to show, share and delete', async ({
  world,
  openPhone,
}) => {
  const designer = await world.make.designer();
  const work = await world.make.work(designer);
  const customer = await world.make.customer();
  const phone = await openPhone(customer, `/works/${work.id}`);
  const {page, tap, fill, sees} = phone;
  await tap('Save Soft layers to lookbook');
  await tap('Back');
  await tap('My Style');
  await tap('More: Soft layers');
  await tap('Add a note');
  await fill('Note', 'Keep the length');
  await tap('Save');

  await tap('Add your own picture');
  await fill('Note (optional)', 'Just the colour');
  await tap('Save to lookbook');
  await expect(
    page.getByRole('dialog').getByRole('alert').first(),
  ).toBeVisible();
  await phone.addPhoto('Picture');
  await tap('Save to lookbook');
  await expect
    .poll(() => listed(customer, '/lookbook', 'note'))
    .toEqual(['Just the colour', 'Keep the length']);

  await tap('Show in salon');
  await phone.within('dialog').sees('Just the colour');
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, {steps: 4});
  await page.mouse.up();
  await phone.within('dialog').sees('Keep the length');
  await tap('Close');
  await tap('More: Soft layers');
  await tap('Share');
  await expect
    .poll(() => phone.deviceCalls.join())
    .toMatch(RegExp(`Keep the length.*gyeol://works/${work.id}.*blob:`));
  await tap('More: Soft layers');
  await tap('See the work and book it');
  await sees('Book this look');

  await designer.delete(`/works/${work.id}`);
  await phone.go('/my-style');
  for (const title of ['No longer available', 'Your picture']) {
    await tap(`More: ${title}`);
    await tap('Delete');
    await phone.within('dialog', 'Remove from your lookbook?').tap('Delete');
  }
  await sees('Save styles you want to try');
  await expect.poll(() => listed(customer, '/lookbook')).toEqual([]);
});
