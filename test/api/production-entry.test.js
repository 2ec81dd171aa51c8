// One deployment's first day. Each test carries on from the one before.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {emailedCode} from '../support/emailed-code.js';
import {
  eventually,
  newKey,
  startDeployment,
} from '../support/production/deployment.js';

const deployment = await startDeployment({isMigrated: false});
after(() => deployment.destroy());
const {operate, startServer, mailbox, agency, rows} = deployment;
let server;
let make;

async function signUp(email, person) {
  const app = server.as();
  const code = await emailedCode({stranger: app, mailbox}, email);
  const {ticket} = await app.post('/auth/verify', {email, code});
  const {url} = await app.post('/auth/identity/start', {ticket});
  const {headers} = await app.send(
    'GET',
    `/auth/identity/return?${await agency.verify(url, person)}`,
  );
  const {search, searchParams} = new URL(headers.get('location'));
  await app.post('/auth/identity/finish', {ticket, response: search.slice(1)});
  const {token} = await app.post('/auth/sign-up', {
    ticket,
    displayName: 'Haneul',
    role: 'customer',
    regionCode: '11440',
    acceptsTerms: true,
  });
  return {
    token,
    secrets: [token, ticket, `"${code}`, searchParams.get('code')],
  };
}

test('the server names what is wrong, and does not start', async () => {
  await Promise.all([
    assert.rejects(
      startServer({SECRET: 'secret', SMTP_URL: ''}),
      /SECRET is too weak.*\n.*SMTP_URL is missing/,
    ),
    assert.rejects(startServer(), /behind this release.* migrate$/),
  ]);
});

test('two machines may migrate at once, and the server then starts', async () => {
  const done = {code: 0, said: 'The database is up to date.'};
  assert.deepEqual(
    await Promise.all([operate(['migrate']), operate(['migrate'])]),
    [done, done],
  );
  server = await startServer();
  make = deployment.factoriesOn(server);
  assert.deepEqual(await server.as().get('/health'), {status: 'ok'});
  assert.equal((await server.as().send('GET', '/dev/identity')).status, 404);
});

test('a person signs up and books, and the log keeps none of her secrets', async () => {
  const email = 'haneul@test.example';
  const person = {sub: 'person-1', name: '김하늘', birthdate: '1998-04-12'};
  const {token, secrets} = await signUp(email, person);
  const customer = server.as({token});
  const {id} = await make.booking(customer, await make.designer());

  assert.equal((await customer.get(`/bookings/${id}`)).status, 'confirmed');
  const {attachments} = await eventually('the confirmation is mailed', () =>
    mailbox.list(email).find(mail => mail.attachments.length > 0),
  );
  assert.ok(attachments[0].text.includes(`UID:${id}`));

  const log = JSON.stringify(server.lines.map(line => JSON.parse(line)));
  assert.match(log, /"route":"\/auth\/sign-up"/);
  for (const secret of [...secrets, email, ...Object.values(person)]) {
    assert.ok(!log.includes(secret), secret);
  }
});

test('the operator makes a moderator of a new customer, and of nobody else', async () => {
  const customer = await make.customer();
  const designer = await make.designer();
  const [made, used, unknown] = await Promise.all(
    [customer.email.toUpperCase(), designer.email, 'nobody@test.example'].map(
      email => operate(['make-moderator', email]),
    ),
  );
  assert.deepEqual([made.code, used.code, unknown.code], [0, 1, 1]);
  assert.match(unknown.said, /Sign up in the app first/);
  assert.deepEqual(await rows("select id from users where role = 'admin'"), [
    {id: customer.id},
  ]);
  assert.equal((await customer.send('GET', '/me')).status, 401);
});

test('the operator loads the starter styles, and a running server shows them', async () => {
  assert.match(
    (await operate(['load-styles'])).said,
    /^Styles added: [1-9]\d+\.$/,
  );
  const {items} = await server.as().get('/styles');
  assert.ok(items.length > 0);
});

test('an old allergy key can be dropped only once its notes are resealed', async () => {
  const customer = await make.customer();
  await customer.put('/me/allergies', {text: 'PPD', consent: true});
  const onlyNew = {ALLERGY_KEYS: `second:${newKey()}`};
  await assert.rejects(startServer(onlyNew), /still seal notes: first/);

  const {said} = await operate(['reseal-allergies'], {
    ALLERGY_KEYS: `${onlyNew.ALLERGY_KEYS},${deployment.env.ALLERGY_KEYS}`,
  });
  assert.equal(said, 'Notes resealed: 1.');
  const rotated = await startServer(onlyNew);
  assert.equal((await rotated.as(customer).get('/me/allergies')).text, 'PPD');
  assert.equal(await rotated.stop(), 0);
});

test('a server that is told to stop finishes the request in hand first', async () => {
  const customer = await make.customer();
  await server.connect(customer);
  const holder = await deployment.db.$client.connect();
  await holder.query('begin; lock table support_tickets');
  const request = customer.post('/tickets', {
    subject: 'Hello',
    message: 'There',
  });
  let stopped;
  try {
    await eventually(
      'the request waits for the lock',
      async () =>
        (
          await rows(
            "select from pg_locks where relation = 'support_tickets'::regclass and not granted",
          )
        ).length,
    );
    stopped = server.stop();
    await eventually('new connections are refused', () =>
      server
        .as()
        .get('/health')
        .then(
          () => false,
          () => true,
        ),
    );
  } finally {
    holder.release(true);
  }
  assert.equal((await request).subject, 'Hello');
  assert.equal(await stopped, 0);
});
