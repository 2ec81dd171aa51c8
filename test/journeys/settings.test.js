import {expect, test} from '../support/browser/fixtures.js';
import {proveEmail} from '../support/browser/joining.js';
import {breakApi} from '../support/browser/outage.js';
import {isOn, mailTo, openCard, tapEach} from '../support/browser/talking.js';
import {QUESTION, answer, ask} from '../support/consulting.js';

test.use({hasSampleData: false});

const expectSaved = (person, settings) =>
  expect.poll(() => person.get('/me')).toMatchObject(settings);

test('what is switched off reaches only the inbox, whose badge clears once it is read', async ({
  world,
  openPhone,
}) => {
  const mina = await world.make.customer();
  const dana = await world.make.designer({displayName: 'Dana'});
  const phone = await openPhone(mina, '/settings');
  await phone.sees(/^Gyeol \d+\.\d+/);

  const mend = await breakApi(phone, world, 'unreachable', /\/me$/);
  await phone.tap('Also by email');
  await phone.sees('We can’t reach Gyeol.');
  await isOn(phone, 'Also by email');
  await mend();

  await tapEach(phone, 'Reminders', 'Consultations');
  await expectSaved(mina, {mutedTopics: ['reminders', 'consultations']});
  await phone.tap('Back');
  await answer(dana, await ask(mina));
  await world.make.booking(mina, dana);
  await world.settle();
  expect(mailTo(world, mina)).toEqual(['Dana confirmed your appointment']);

  await phone.tap('Notices, 2 new');
  await openCard(phone, 'Dana answered your question');
  await phone.sees(QUESTION);
  await tapEach(phone, 'Back', 'Back');
  await expect(phone.control('Notices')).toBeVisible();

  await tapEach(phone, 'Account', 'Settings', 'Name and district');
  await phone.fill('Display name', '  미나 ');
  await phone.tap('Save');
  await openCard(phone, 'Language');
  await phone.tap('한국어');
  await phone.sees('광고 추적 거부');
  await expectSaved(mina, {displayName: '미나', language: 'ko'});
  await tapEach(phone, '로그아웃', '로그아웃');
  await expect(phone.page.getByRole('textbox', {name: '이메일'})).toBeVisible();
  expect((await mina.send('GET', '/me')).status).toBe(401);
});

test('the advertising ID is read only for a campaign link, and never after opting out', async ({
  world,
  openPhone,
}) => {
  const moderator = await world.make.moderator();
  const phone = await openPhone(moderator, '/campaigns');
  await phone.sees('No campaign link opened yet');
  expect(phone.deviceCalls).toEqual([]);

  const counted = phone.page.waitForResponse('**/attributions');
  await phone.go('/settings?campaign=Spring');
  const request = (await counted).request();
  expect(request.headers().authorization).toBeUndefined();
  expect(request.postDataJSON()).toEqual({
    campaign: 'spring',
    advertisingIdHash: expect.stringMatching(/^[0-9a-f]{64}$/),
  });

  await phone.tap('Opt out of ad tracking');
  await expectSaved(moderator, {adTrackingOptOut: true});
  await phone.go('/campaigns?campaign=summer');
  await phone.sees(/^spring$/);
  await phone.doesNotSee('summer');

  await tapEach(phone, 'Back', 'Account', 'Sign out', 'Sign out');
  await phone.sees('Send code');
  await phone.go('/?campaign=autumn');
  await phone.sees('Send code');
  expect(phone.deviceCalls).toEqual([
    expect.stringContaining('read advertising ID'),
  ]);
});

test('deletion says what it cancels, can be undone, and is final after 7 days', async ({
  world,
  openPhone,
}) => {
  const mina = await world.make.customer();
  const dana = await world.make.designer();
  const {id} = await world.make.booking(mina, dana);
  const phone = await openPhone(mina, '/settings');
  await phone.tap('Delete my data');
  await phone.sees('1 future booking will be cancelled.');
  await tapEach(phone, 'Request deletion', 'Delete');
  await phone.sees('Your account will be deleted in 7 days.');
  expect(await dana.get(`/bookings/${id}`)).toMatchObject({
    status: 'cancelled',
  });

  await world.settle();
  await proveEmail(phone, world, mina.email);
  await phone.sees('It goes for good on Thu 21 Jan');
  await tapEach(
    phone,
    'Keep my account',
    'Account',
    'Settings',
    'Delete my data',
    'Request deletion',
    'Delete',
  );
  await phone.sees('Send code');
  await world.advance(7 * 24 * 60 + 1);
  expect(mailTo(world, mina)).toContain('Your Gyeol account is deleted');
});
