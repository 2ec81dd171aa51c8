import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {before} from '@gyeol/domain/korean-time';
import {signUpDenials} from '../../server/db/schema/accounts.js';
import {assertInvalid, assertRefused, createClient} from '../support/client.js';
import {emailedCode} from '../support/emailed-code.js';
import {createStoppedClock} from '../support/stopped-clock.js';
import {storedText} from '../support/stored-text.js';
import {worldForFile} from '../support/world-for-file.js';

const clock = createStoppedClock();
const world = await worldForFile({clock});
const {stranger, ctx} = world;
const ADULT = {...ctx.identity.settings};

async function newcomer() {
  const email = `${randomUUID()}@test.example`;
  const {ticket} = await stranger.post('/auth/verify', {
    email,
    code: await emailedCode(world, email),
  });
  return {
    email,
    ticket,
    async verifyAs(person) {
      Object.assign(ctx.identity.settings, ADULT, person);
      const {url} = await stranger.post('/auth/identity/start', {ticket});
      return stranger.post('/auth/identity/finish', {
        ticket,
        response: new URL(url).search,
      });
    },
    signUp: form =>
      stranger.post('/auth/sign-up', {
        ticket,
        displayName: 'Hana',
        role: 'customer',
        regionCode: '11440',
        acceptsTerms: true,
        ...form,
      }),
  };
}

async function assertNotKept(...facts) {
  const stored = await storedText(world);
  assert.deepEqual(
    facts.filter(fact => stored.includes(fact)),
    [],
  );
}

test('her legal name and birth date come from the provider, never from the app', async () => {
  const hana = await newcomer();
  await hana.verifyAs();
  const {token} = await hana.signUp({
    displayName: ' 하나 '.normalize('NFD'),
    legalName: 'Someone else',
    birthDate: '1950-01-01',
  });
  const me = await createClient(world.url, token).get('/me');
  assert.deepEqual(
    [me.displayName, me.legalName, me.birthDate, me.verificationId],
    ['하나', ADULT.legalName, ADULT.birthDate, undefined],
  );
  await assertRefused(hana.signUp(), 401, 'ticket_expired');
});

test('a ticket alone is neither a session nor an account', async () => {
  const hana = await newcomer();
  await assertRefused(
    createClient(world.url, hana.ticket).get('/me'),
    401,
    'signed_out',
  );
  await assertRefused(hana.signUp(), 403, 'identity_required');
});

test('a bad form names its field and keeps the ticket; a designer starts pending', async () => {
  const hana = await newcomer();
  await hana.verifyAs();
  for (const [field, value] of Object.entries({
    role: 'admin',
    displayName: ' ',
    regionCode: '11',
    acceptsTerms: false,
  })) {
    await assertInvalid(hana.signUp({[field]: value}), field);
  }
  const {user} = await hana.signUp({role: 'designer'});
  assert.equal(user.verificationStatus, 'pending');
});

for (const [reason, person] of [
  ['under_age', {birthDate: '2013-07-19'}],
  ['identity_refused', {mode: 'refuse', birthDate: '1971-07-19'}],
]) {
  test(`after ${reason}, only the time and the reason are kept`, async () => {
    await ctx.db.delete(signUpDenials);
    const refused = await newcomer();
    const identity = {legalName: '거절된이름', verificationId: randomUUID()};
    await assertRefused(
      refused.verifyAs({...person, ...identity}),
      403,
      reason,
    );
    await assertRefused(refused.signUp(), 401, 'ticket_expired');
    await assertNotKept(
      refused.email,
      person.birthDate,
      ...Object.values(identity),
    );
    const denials = await ctx.db.select().from(signUpDenials);
    assert.deepEqual(denials, [
      {id: denials[0].id, reason, createdAt: clock.now()},
    ]);
  });
}

test('one person gets one account, even with two verified tickets', async () => {
  const person = {verificationId: randomUUID()};
  const [first, second, third] = await Promise.all([
    newcomer(),
    newcomer(),
    newcomer(),
  ]);
  await first.verifyAs(person);
  await second.verifyAs(person);
  await first.signUp();
  await assertRefused(second.signUp(), 403, 'already_registered');
  await assertRefused(third.verifyAs(person), 403, 'already_registered');
  await assertNotKept(second.email, third.email);
});

test('when the provider does not answer, the same ticket can try again', async t => {
  const hana = await newcomer();
  t.mock.method(
    ctx.identity,
    'finish',
    () => Promise.reject(new Error('timed out')),
    {times: 1},
  );
  await assertRefused(hana.verifyAs(), 503, 'identity_unavailable');
  assert.deepEqual(await hana.verifyAs(), {legalName: ADULT.legalName});
});

test('a sign-up left for 30 minutes is forgotten', async () => {
  const hana = await newcomer();
  await hana.verifyAs({legalName: '떠난사람'});
  await world.advance(30);
  await assertRefused(hana.signUp(), 401, 'ticket_expired');
  await assertNotKept(hana.email, '떠난사람');
});

for (const [birthDate, birthday] of [
  ['2013-06-10', '2027-06-10'],
  ['2016-02-29', '2030-03-01'],
]) {
  test(`born on ${birthDate}, she may join from 00:00 Korean time on ${birthday}`, async () => {
    const midnight = `${birthday}T00:00:00+09:00`;
    clock.set(before(midnight, 1));
    await assertRefused(
      (await newcomer()).verifyAs({birthDate}),
      403,
      'under_age',
    );
    clock.set(midnight);
    const hana = await newcomer();
    await hana.verifyAs({birthDate});
    assert.equal((await hana.signUp()).user.birthDate, birthDate);
  });
}

test('editing her account changes what she sent, and never her role or identity', async () => {
  const customer = await world.make.customer();
  const account = await customer.patch('/me', {});
  const changed = await customer.patch('/me', {
    language: 'ko',
    role: 'admin',
    birthDate: '1950-01-01',
  });
  assert.deepEqual(changed, {...account, language: 'ko'});
});
