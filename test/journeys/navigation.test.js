import {expect, test} from '../support/browser/fixtures.js';
import {proveEmail} from '../support/browser/joining.js';
import {addStyle} from '../support/styles.js';

test.use({hasSampleData: false});

test('a link waits for sign-in, a malformed one says so, and Back leads Home from each', async ({
  world,
  openPhone,
}) => {
  const style = await addStyle(await world.make.moderator());
  const phone = await openPhone(null, `/videos/${style.id}`);
  const isAtHome = () =>
    expect(phone.control('Home')).toHaveAttribute('aria-selected', 'true');
  await proveEmail(phone, world, (await world.make.customer()).email);
  await phone.sees(style.description);
  await phone.tap('Back');
  await isAtHome();
  await phone.tap(style.title);
  await expect(phone.page).toHaveURL(/styles/);
  await phone.page.goBack();
  await isAtHome();

  await phone.go('/styles/recommended');
  await phone.sees('This is gone');
  await phone.tap('Back');
  await isAtHome();
  await phone.go('/no/such/screen?tab=%E0%A4%A');
  await isAtHome();
});

test('after a crash, Start again opens Home and not the link that crashed', async ({
  world,
  openPhone,
}) => {
  const style = await addStyle(await world.make.moderator());
  const phone = await openPhone(await world.make.customer(), '/api-address');
  await phone.page.route(`${world.url}/styles/${style.id}`, route =>
    route.fulfill({json: {...style, category: 'unheard-of'}}),
  );
  await phone.go(`/styles/${style.id}`);
  await phone.sees('Your bookings and records are safe');
  await phone.tap('Start again');
  await expect(phone.control(style.title).first()).toBeVisible();
  expect(phone.faults.splice(0).join()).toContain('TypeError');
});
