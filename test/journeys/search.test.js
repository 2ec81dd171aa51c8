import {expect, test} from '../support/browser/fixtures.js';
import {pickDistrict} from '../support/browser/joining.js';
import {assertRefused} from '../support/client.js';
import {COLOUR, CUT, PERM, everyDay} from '../support/factories.js';

test.use({hasSampleData: false});

const GANGNAM = '11680';
const KEYWORD = 'Style, designer or salon';

const listedOn = ({page}) =>
  page
    .getByRole('article')
    .evaluateAll(cards => cards.map(card => card.ariaLabel));

const expectListed = (phone, names) =>
  expect.poll(() => listedOn(phone)).toEqual(names);

async function searchFor(phone, keyword) {
  await phone.fill(KEYWORD, keyword);
  await phone.page.keyboard.press('Enter');
}

test('acceptance 2: a region and a price range list only the designer who fits both', async ({
  world,
  openPhone,
}) => {
  const {make} = world;
  await make.designer({
    displayName: 'Bom',
    regionCode: GANGNAM,
    menu: [CUT, PERM],
  });
  await make.designer({
    displayName: 'Gaeul',
    regionCode: GANGNAM,
    menu: [{...CUT, price: 80_000}],
  });
  await make.designer({displayName: 'Yeoreum'});
  const phone = await openPhone(await make.customer(), '/search');
  await expectListed(phone, ['Yeoreum']);

  await phone.tap('Mapo-gu');
  await phone.tap('Gangnam-gu');
  await phone.tap('Sort: Top rated');
  await phone.tap('Lowest price');
  await expectListed(phone, ['Bom', 'Gaeul']);
  await phone.tap('Filter: None applied');
  const field = phone.page.getByRole('textbox', {name: 'Lowest price'});
  await field.click();
  const {x, y, height} = await field.boundingBox();
  const {mouse} = phone.page;
  // The slider's lower thumb stands just under this field.
  await mouse.move(x + 14, y + height + 25);
  await mouse.down();
  await mouse.move(x + 124, y + height + 25, {steps: 4});
  await mouse.up();
  await expect(field).toHaveValue('100,000');
  await phone.fill('Lowest price', '20,000');
  await phone.fill('Highest price', '5000');
  await phone.tap('Show designers');
  await phone.sees('This is below the lowest price.');
  await phone.fill('Highest price', '₩50000');
  await phone.tap('Show 1 designer');
  await expectListed(phone, ['Bom']);
  await phone.within('article', 'Bom').sees('New');

  // Her cut is in the range, but must not let her perm through.
  await phone.tap('Service');
  await phone.tap('Perm');
  await phone.tap('No designers match');
  await phone.tap('Any price · 1 designer');
  await phone.sees('Perm from ₩150,000');
  await phone.tap('Remove filter: Perm');
  await expectListed(phone, ['Bom', 'Gaeul']);
});

test('acceptance 3: a pending designer is not listed and cannot be booked', async ({
  world,
  openPhone,
}) => {
  const {make} = world;
  await make.designer({displayName: 'Bom'});
  const pending = await make.designer({
    displayName: 'Eunsol',
    profile: {verificationStatus: 'pending'},
  });
  const customer = await make.customer();
  const phone = await openPhone(customer, '/search');
  await expectListed(phone, ['Bom']);
  await searchFor(phone, 'Eunsol');
  await phone.sees('No designers match');

  await phone.go(`/designers/${pending.id}/book`);
  await phone.sees('Not available');
  await expect(phone.control('Continue')).toHaveCount(0);
  await assertRefused(
    make.request(customer, pending, {startsAt: world.at(1, '14:00')}),
    404,
    'designer_unavailable',
  );
});

test('she picks a day, compares, and gets from the results to a sent request in at most 8 taps', async ({
  world,
  openPhone,
}) => {
  const {make} = world;
  const bom = await make.designer({displayName: 'Bom', menu: [CUT, PERM]});
  await make.designer({
    displayName: 'Gaeul',
    menu: [{...PERM, price: 120_000}, COLOUR],
  });
  await make.designer({
    displayName: 'Yeoreum',
    menu: [PERM],
    week: everyDay([600, 1200]).with(6, []),
  });
  await make.booking(await make.customer(), bom, {
    startsAt: world.at(2, '11:00'),
  });
  const phone = await openPhone(await make.customer(), '/search');
  const {page} = phone;
  await phone.tap('Filter: None applied');
  await phone.tap('Perm');
  await phone.tap('Sat 16 Jan');
  await phone.tap('Show 2 designers');
  // The free hour from 10:00 is too short for a perm.
  await phone.tap('Book Bom, free Sat 12:00');
  await phone.sees('Sat 16 Jan · 12:00–14:00');
  await phone.tap('Back');

  await phone.tap('Compare');
  await phone.tap('Compare Bom');
  await expect(phone.control('Compare')).toBeDisabled();
  await phone.tap('Compare Gaeul');
  await phone.tap('Compare');
  for (const fact of [
    '₩150,000',
    '₩120,000',
    'Not offered',
    'Sat 12:00',
    '0.0 km',
  ]) {
    await phone.within('dialog').sees(fact);
  }
  await phone.tap('Book Gaeul');
  await phone.sees('Sat 16 Jan · 10:00–12:00');
  await phone.tap('Back');
  await phone.tap('Leave out Gaeul');
  await expect(phone.control('Compare Gaeul')).not.toBeChecked();
  await phone.tap('Cancel');

  // The longest way: through her profile, choosing each thing by hand.
  const taps = await page.evaluateHandle(() => {
    const counter = {count: 0};
    document.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  for (const name of [
    'Bom’s profile',
    'Book',
    /^Digital perm/,
    'Continue',
    '15:00',
    'Continue',
    'Send request',
  ]) {
    await phone.tap(name);
  }
  await phone.sees('Waiting for the designer');
  await phone.sees('Sat 16 Jan · 15:00–17:00');
  expect((await taps.jsonValue()).count).toBeLessThanOrEqual(8);
});

test('keywords, suggestions and places find designers, and her position is not kept', async ({
  world,
  openPhone,
}) => {
  const {make} = world;
  await make.designer({displayName: 'Bom', menu: [COLOUR]});
  await make.designer({displayName: 'Gaeul', menu: [{...CUT, name: '허쉬컷'}]});
  await make.designer({
    displayName: 'Bada',
    regionCode: '26350',
    menu: [PERM],
    profile: {lat: 35.164, lng: 129.164},
  });
  await make.designer({displayName: 'Pado', regionCode: '26350'});
  await Promise.all(
    Array.from({length: 11}, (_, index) =>
      make.designer({regionCode: index % 2 ? '41111' : '41117'}),
    ),
  );
  const phone = await openPhone(await make.customer(), '/search');
  const {page} = phone;

  await searchFor(phone, '염색');
  await expectListed(phone, ['Bom']);
  await phone.fill(KEYWORD, '허쉬 컷');
  await expect(phone.control(/^Gaeul/)).toBeVisible();
  await phone.tap('Hush cut');
  await expectListed(phone, ['Gaeul']);
  await phone.fill(KEYWORD, '');
  await phone.tap('염색');
  await expectListed(phone, ['Bom']);
  await phone.tap('Clear');

  await phone.tap('Mapo-gu');
  await phone.tap('Near me');
  await phone.sees('We couldn’t get your position. Pick a district instead.');
  await pickDistrict(phone, 'Suwon');
  await phone.sees('11 designers');
  await expect(async () => {
    await page.getByRole('article').last().scrollIntoViewIfNeeded();
    expect(await listedOn(phone)).toHaveLength(11);
  }).toPass();

  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({latitude: 35.16321, longitude: 129.16357});
  await phone.tap('Suwon-si');
  await phone.tap('Near me');
  await phone.sees('Within 10 km');
  await phone.tap(/^Sort: /);
  await phone.tap('Lowest price');
  await expectListed(phone, ['Pado', 'Bada']);
  await phone.tap(/^Sort: /);
  await phone.tap('Nearest');
  await expectListed(phone, ['Bada', 'Pado']);
  const kept = JSON.stringify([
    await page.context().storageState(),
    world.logLines,
    page.url(),
  ]);
  expect(kept).not.toContain('129.163');
});
