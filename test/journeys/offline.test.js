import {expect, test} from '../support/browser/fixtures.js';
import {proveEmail} from '../support/browser/joining.js';
import {breakApi} from '../support/browser/outage.js';

const keptPictures = ({page}) =>
  page.evaluate(async () =>
    (await (await caches.open('gyeol-pictures')).keys()).map(({url}) =>
      url.split('/').at(-1),
    ),
  );

const drawnPictures = items =>
  items
    .locator('img')
    .evaluateAll(
      images => images.filter(image => image.naturalWidth > 0).length,
    );

test('her lookbook, history and appointments outlast a restart without the server, and the next account sees none of it', async ({
  world,
  openPhone,
}) => {
  const jiwoo = await world.samplePerson('jiwoo');
  const {items: looks} = await jiwoo.get('/lookbook');
  const {items: records} = await jiwoo.get('/hair-records');
  const pictureIds = [
    ...looks.map(look => look.imageUrl),
    ...records.flatMap(record => record.photoUrls),
  ].map(url => url.split('/').at(-1));
  const phone = await openPhone(jiwoo);
  const {page, tap, sees} = phone;
  await expect
    .poll(() => keptPictures(phone))
    .toEqual(expect.arrayContaining(pictureIds));

  const mend = await breakApi(phone, world, 'unreachable');
  await page.reload();
  await sees('You’re offline. You can read what is saved');
  await sees('Next appointment');
  await tap(/Wannabe Lookbook/);
  await sees('Seen in a magazine');
  await expect
    .poll(() => drawnPictures(page.getByRole('article')))
    .toBe(looks.length);
  await tap('More: Your picture');
  await tap(/Ask a designer about it/);
  await sees('This needs a connection');
  await tap('Back');

  const visit = page.getByRole('button', {name: /Full colour/}).first();
  await tap('Hair History');
  await expect.poll(() => drawnPictures(visit)).toBe(1);
  await visit.click();
  await sees(records[0].notes);
  await tap('Back');
  await tap('Bookings');
  await expect.poll(() => drawnPictures(visit)).toBe(1);
  await visit.click();
  await expect(phone.control(/Cancel/).first()).toBeVisible();
  await tap('Back');

  await mend();
  await tap('Home');
  await sees('Best match');
  await tap('Account');
  await tap(/Sign out/);
  await phone.within('dialog').tap('Sign out');
  await sees('Find the designer');
  await expect.poll(() => keptPictures(phone)).toEqual([]);
  expect(
    await page.evaluate(() => Object.keys(localStorage).join()),
  ).not.toContain('keychain');

  await proveEmail(phone, world, (await world.make.customer()).email);
  await sees('Complete your hair profile');
  await phone.doesNotSee('Next appointment');
  await tap('My Style');
  await sees('Save styles you want to try');
  await tap('Hair History');
  await sees('Nothing recorded yet');
  await tap('Scrapbook');
  await sees('Save designers you like');
});
