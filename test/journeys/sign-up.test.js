import {users} from '../../server/db/schema/accounts.js';
import {expect, test} from '../support/browser/fixtures.js';
import {
  askForCode,
  codeSentTo,
  passIdentityPage,
  pickDistrict,
  proveEmail,
  typeCode,
} from '../support/browser/joining.js';

test.use({hasSampleData: false});

const EMAIL = 'haneul@mail.example';

async function fillDetails(phone) {
  await phone.fill('Display name', 'Haneul');
  await phone.tap('District: Choose a district');
  await pickDistrict(phone, 'Mapo');
  await phone.tap(/^I accept/);
  await phone.tap('Create account');
}

test('acceptance 1: someone born 13 years ago is refused, and no user is stored', async ({
  world,
  openPhone,
}) => {
  const {db, identity} = world.ctx;
  identity.settings.birthDate = '2014-01-14';
  const phone = await openPhone();
  await proveEmail(phone, world, EMAIL);
  await passIdentityPage(phone);
  await phone.sees('You must be 14 or older');
  expect(await db.$count(users)).toBe(0);

  Object.assign(identity.settings, {birthDate: '1998-04-12', mode: 'refuse'});
  await phone.tap('Back to the start');
  await proveEmail(phone, world, EMAIL);
  await passIdentityPage(phone);
  await phone.sees('Your identity couldn’t be verified');
  expect(await db.$count(users)).toBe(0);
});

test('a newcomer signs up, books, and sees the designer confirm', async ({
  world,
  openPhone,
}) => {
  const bom = await world.make.designer({displayName: 'Bom'});
  const salon = await openPhone(bom, '/requests');
  await salon.sees('No requests are waiting');

  const phone = await openPhone();
  await proveEmail(phone, world, EMAIL);
  await passIdentityPage(phone);
  await phone.tap('Create account');
  await phone.sees('We need your agreement to go on.');
  await fillDetails(phone);

  await phone.tap('Bookings');
  await phone.tap('Find a designer');
  await phone.tap('Bom’s profile');
  await phone.tap('Book');
  await phone.tap(/^Cut/);
  await phone.tap('Continue');
  await phone.tap('Sat 16 Jan');
  await phone.tap('14:00');
  await phone.tap('Continue');
  await expect(
    phone.control('Share my hair profile with Bom'),
  ).not.toBeChecked();
  await phone.fill('Note for Bom (optional)', 'Jaw length, please');
  await phone.tap('Send request');
  await phone.sees('Waiting for the designer');
  await phone.sees(/Without an answer by Fri 15 Jan, 11:1\d/);

  await salon.sees('Jaw length, please');
  await salon.sees(/Lapses in .*Fri 15 Jan, 11:1\d/);
  await salon.tap('Confirm');
  await salon.sees('No requests are waiting');
  await phone.sees('Confirmed by the designer');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Bookings');
  await phone.within('article', 'Bom · Cut').sees('Confirmed');
});

test('a designer gets past a wrong code, an old code, a lost connection and a slow agency', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  await phone.fill('Email', 'haneul@');
  await phone.tap('Send code');
  await phone.sees('Enter an address like you@example.com.');
  await askForCode(phone, ' Haneul@Mail.Example ');
  const code = codeSentTo(world, EMAIL);
  await typeCode(phone, code === '000000' ? '111111' : '000000');
  await phone.sees('That code is wrong. 4 tries left.');

  await world.advance(11);
  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await typeCode(phone, code);
  await phone.sees('That code no longer works');
  await phone.tap('Send a new code');
  await phone.doesNotSee('That code no longer works');
  await page.route('**/auth/verify', route => route.abort(), {times: 1});
  await typeCode(phone, codeSentTo(world, EMAIL));
  await phone.tap('Retry');

  const {identity} = world.ctx;
  const {finish} = identity;
  let giveUp;
  identity.finish = () => new Promise((resolve, reject) => (giveUp = reject));
  await passIdentityPage(phone);
  await phone.sees('Waiting for the agency');
  await expect.poll(() => giveUp).toBeDefined();
  giveUp(new Error('Timed out'));
  await phone.sees('The identity check is taking too long.');
  identity.finish = finish;
  await passIdentityPage(phone, 'common.retry');

  await phone.tap(/^Designer/);
  await fillDetails(phone);
  await phone.sees(phone.t('console.standing.unsent'));
  await phone.tap('Account');
  await phone.tap('Sign out');
  await phone.within('dialog').tap('Sign out');
  await proveEmail(phone, world, EMAIL);
  await expect(phone.control('Schedule')).toBeVisible();
});

test('a sign-up that was left too long says so, and can be started again', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone();
  await proveEmail(phone, world, EMAIL);
  await passIdentityPage(phone);
  await expect(phone.control('Create account')).toBeVisible();
  await world.advance(31);
  await fillDetails(phone);
  await phone.sees('Your sign-up timed out.');
  expect(await world.ctx.db.$count(users)).toBe(0);

  await phone.tap('Back to the start');
  await proveEmail(phone, world, EMAIL);
  await passIdentityPage(phone);
  await fillDetails(phone);
  await expect(phone.control('Bookings')).toBeVisible();
});
