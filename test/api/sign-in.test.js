import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalid, assertRefused, createClient} from '../support/client.js';
import {emailedCode} from '../support/emailed-code.js';
import {createRecordingPush} from '../support/recording-push.js';
import {createStoppedClock} from '../support/stopped-clock.js';
import {storedText} from '../support/stored-text.js';
import {worldForFile} from '../support/world-for-file.js';
import {startWorld} from '../support/world.js';

const push = createRecordingPush();
const clock = createStoppedClock();
const world = await worldForFile({clock, createPush: () => push});
const {make, stranger} = world;

const askForCode = email => stranger.post('/auth/code', {email});
const verify = (email, code) => stranger.post('/auth/verify', {email, code});
const signIn = async email => verify(email, await emailedCode(world, email));
const otherThan = code => (code === '000000' ? '000001' : '000000');
const accountOf = ({token}) => createClient(world.url, token).get('/me');
const verifyAtOnce = (length, body) =>
  Promise.all(
    Array.from({length}, () => stranger.send('POST', '/auth/verify', body)),
  );

test('a code signs her in however she types it, and registers her for push', async () => {
  const {id, email} = await make.customer();
  const registered = push.tokens.length;
  const code = await emailedCode(world, ` ${email.toUpperCase()} `);
  const session = await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`);
  assert.equal((await accountOf(session)).id, id);
  assert.equal(push.tokens.length, registered + 1);
});

test('neither a code nor a token is stored or logged in the clear', async () => {
  const {email} = await make.customer();
  const code = await emailedCode(world, email);
  assert.doesNotMatch(await storedText(world), RegExp(`[>" ]${code}\\b`));
  const {token} = await verify(email, code);
  const stored = await storedText(world);
  assert.ok(stored.includes(email));
  assert.ok(!stored.includes(token));
});

test('a code works once, even when sent five times at once', async () => {
  const {email} = await make.customer();
  const answers = await verifyAtOnce(5, {
    email,
    code: await emailedCode(world, email),
  });
  assert.deepEqual(
    answers.map(({status}) => status).sort(),
    [200, 401, 401, 401, 401],
  );
});

test('four wrong tries count down, and leave the code alive', async () => {
  const {id, email} = await make.customer();
  const code = await emailedCode(world, email);
  for (const left of [4, 3, 2, 1]) {
    const {count} = await assertRefused(
      verify(email, otherThan(code)),
      401,
      'code_wrong',
    );
    assert.equal(count, left);
  }
  assert.equal((await verify(email, code)).user.id, id);
});

for (const tries of [5, 30]) {
  test(`${tries} wrong tries in parallel kill the code`, async () => {
    const {email} = await make.customer();
    const code = await emailedCode(world, email);
    const answers = await verifyAtOnce(tries, {email, code: otherThan(code)});
    assert.equal(
      answers.filter(({body}) => body.code === 'code_wrong').length,
      4,
    );
    await assertRefused(verify(email, code), 401, 'code_expired');
  });
}

test('a code lasts ten minutes', async () => {
  const early = await emailedCode(world, 'early@test.example');
  const late = await emailedCode(world, 'late@test.example');
  await clock.advance(9.99);
  assert.ok((await verify('early@test.example', early)).ticket);
  await clock.advance(0.01);
  await assertRefused(verify('late@test.example', late), 401, 'code_expired');
});

test('a new code comes only after the resend timer', async () => {
  const {id, email} = await make.customer();
  const {resendAfter} = await askForCode(email);
  await assertRefused(askForCode(email), 429, 'resend_too_soon');
  assert.equal(world.mailbox.list(email).length, 1);
  await clock.advance(resendAfter / 60);
  assert.equal((await signIn(email)).user.id, id);
});

test('an address gets ten codes an hour, whichever server is asked', async t => {
  const email = 'eager@test.example';
  for (let sent = 0; sent < 10; sent++) {
    await askForCode(email);
    await clock.advance(1);
  }
  const second = await startWorld({databaseUrl: world.databaseUrl, clock});
  t.after(() => second.close());
  await assertRefused(
    second.stranger.post('/auth/code', {email}),
    429,
    'too_many_requests',
  );
});

test('known and unknown addresses get the same answers', async () => {
  async function answersFor(email) {
    const sent = await askForCode(email);
    await clock.advance(1);
    const code = otherThan(await emailedCode(world, email));
    return [sent, await assertRefused(verify(email, code), 401, 'code_wrong')];
  }
  assert.deepEqual(
    await answersFor((await make.customer()).email),
    await answersFor('nobody@test.example'),
  );
});

test('when mail is down she is told, and may try again at once', async t => {
  const {id, email} = await make.customer();
  t.mock.method(
    world.ctx.mailer,
    'send',
    () => Promise.reject(new Error('down')),
    {times: 1},
  );
  await assertRefused(askForCode(email), 503, 'mail_unavailable');
  assert.equal((await signIn(email)).user.id, id);
});

test('a mistyped address or code is named', async () => {
  await assertInvalid(askForCode('hana@'), 'email');
  await assertInvalid(verify('hana@test.example', '12345'), 'code');
});

test('signing out ends that session alone, and the rest expire in 90 days', async () => {
  const phone = await make.customer();
  const tablet = await signIn(phone.email);
  await phone.post('/auth/sign-out');
  await assertRefused(accountOf(phone), 401, 'signed_out');
  await clock.advance(90 * 24 * 60 - 1);
  assert.equal((await accountOf(tablet)).id, phone.id);
  await clock.advance(1);
  await assertRefused(accountOf(tablet), 401, 'signed_out');
});
