import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {CUT} from '../support/factories.js';
import {POSITION} from '../support/guards/salon-requests.js';
import {PRIVATE} from '../support/guards/scene.js';
import {takeSnapshot} from '../support/guards/snapshot.js';
import {bodyFieldsOf, isWrite, setStage} from '../support/guards/stage.js';

const {world, scene, requests, send} = await setStage();
const {make, ctx, stranger} = world;
const snapshot = await takeSnapshot(ctx.db);

// Short enough for the shortest field, a display name.
const LIKE_CODE = '\');--"\\%_$1{a,b}<i>';

test('every text field of every route stores quotes and SQL as they were typed', async () => {
  // These two keep keywords and ciphertext instead.
  const transformed = ['POST /search/terms', 'PUT /me/allergies'];
  const altered = [];
  let count = 0;
  for (const request of requests.filter(
    ({route}) => !transformed.includes(route),
  )) {
    for (const [name, {minLength, maxLength}] of Object.entries(
      bodyFieldsOf(request),
    )) {
      if (minLength !== undefined && maxLength) {
        await send({...request, body: {...request.body, [name]: LIKE_CODE}});
        const {gained} = await snapshot.compare();
        await snapshot.restore();
        count++;
        if (!JSON.stringify(gained).includes(JSON.stringify(LIKE_CODE))) {
          altered.push(`${request.route} ${name}`);
        }
      }
    }
  }
  assert.deepEqual(altered, []);
  assert.ok(count > 40, `only ${count} fields were tried`);
  const saved = await scene.customer.put('/me/allergies', {
    text: LIKE_CODE,
    consent: true,
  });
  assert.equal(saved.text, LIKE_CODE);
});

test('every answer has the security headers and a request id that the log knows', async () => {
  const answers = [
    await stranger.send('GET', '/nowhere'),
    await stranger.send('GET', '/me'),
  ];
  for (const request of requests) {
    const answer = await send(request);
    answers.push(answer);
    if (!request.admits.includes('a stranger')) {
      assert.equal(
        answer.headers.get('cache-control'),
        'no-store',
        request.route,
      );
    }
    if (isWrite(request)) {
      await snapshot.restore();
    }
  }
  await stranger.get('/health');
  const logged = new Set(
    world.logLines.map(line => JSON.parse(line).requestId),
  );
  for (const {headers} of answers) {
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.match(headers.get('strict-transport-security'), /max-age=\d{8}/);
    assert.match(headers.get('content-security-policy'), /default-src/);
    assert.equal(headers.get('x-powered-by'), null);
    assert.ok(logged.delete(headers.get('x-request-id')));
  }
});

test('a body that is too large, or not JSON, is refused with a code', async () => {
  const post = async (body, headers) => {
    const response = await fetch(`${world.url}/auth/code`, {
      method: 'POST',
      headers: {'content-type': 'application/json', ...headers},
      body,
    });
    return [response.status, (await response.json()).code];
  };
  const large = JSON.stringify({email: 'a'.repeat(70_000)});
  const gzip = {'content-encoding': 'gzip'};
  assert.deepEqual(await post(large), [413, 'too_large']);
  assert.deepEqual(await post(gzipSync(large), gzip), [413, 'too_large']);
  assert.deepEqual(await post('not gzip', gzip), [400, 'bad_request']);
  assert.deepEqual(await post(`{"email": ${PRIVATE}`), [400, 'bad_request']);
  assert.deepEqual(await post('{}', {'content-type': 'text/plain'}), [
    400,
    'invalid_input',
  ]);
  assert.deepEqual(
    await post(`{"email":${'['.repeat(30_000)}${']'.repeat(30_000)}}`),
    [400, 'invalid_input'],
  );
  assert.equal((await stranger.send('GET', '/works/%E0%A4%A')).status, 400);
});

test('the log holds no token, code, position, address or health data, even from failed queries', async t => {
  // Every query of these tables now fails, with the person's values in hand.
  const rename = (from, to) =>
    ctx.db.$client.query(
      [
        'listings',
        'treatments',
        'allergy_notes',
        'hair_profiles',
        'sign_up_tickets',
      ]
        .map(table => `alter table ${table}${from} rename to ${table}${to}`)
        .join(';'),
    );
  t.mock.method(console, 'error', () => {});
  await rename('', '_away');
  t.after(() => rename('_away', ''));
  const failing = requests.filter(({route}) =>
    [
      'GET /designers',
      'POST /me/treatments',
      'PUT /me/allergies',
      'PUT /me/hair-profile',
      'POST /auth/verify',
    ].includes(route),
  );
  for (const request of failing) {
    const {status, body} = await send({
      ...request,
      body: request.body && {...request.body, note: PRIVATE},
    });
    assert.deepEqual(
      [status, Object.keys(body)],
      [500, ['title', 'status', 'code']],
      request.route,
    );
  }

  const log = world.logLines.join('').toLowerCase();
  assert.equal(log.match(/request failed/g).length, 5);
  assert.doesNotMatch(
    log,
    new RegExp(`\\b${scene.mailed.code}\\b(?!,"hostname)`),
  );
  for (const secret of [
    PRIVATE,
    '@test.example',
    'phenylenediamine',
    'curly',
    scene.customer.token,
    scene.customer.id,
    scene.returning.ticket,
    scene.signedLink.signature,
    ...Object.values(POSITION).map(degrees => String(degrees).slice(0, 6)),
  ]) {
    assert.ok(!log.includes(secret.toLowerCase()), secret);
  }
});

test('wildcards and operators in a search are only characters', async () => {
  const {id} = await make.designer({displayName: "O'Hara"});
  await make.designer({displayName: 'Zelda'});
  const search = async q =>
    (await stranger.get(`/designers?${new URLSearchParams({q})}`)).items.map(
      card => card.id,
    );
  assert.deepEqual(await search("O'Hara"), [id]);
  for (const q of [
    'Z%a',
    'Z_lda',
    'Z.*a',
    'Hara | Zelda',
    "x' or '1'='1",
    '!nobody',
  ]) {
    assert.deepEqual(await search(q), [], q);
  }
});

test('a name cannot add a header to a mail, or a line to a calendar file', async () => {
  const customer = await make.customer();
  const designer = await make.designer({
    // Written past the field rules, so that the mail's own escaping is what is tested.
    displayName: 'Mi\r\nBcc: spy@test.example',
    profile: {salonName: 'A;B,C\\D', address: 'Here\r\nATTENDEE:spy\rURL:spy'},
    menu: [{...CUT, name: '<b>Cut</b>\nEND:VEVENT'}],
  });
  await make.booking(customer, designer);
  await world.settle();

  const [mail] = world.mailbox.list(customer.email);
  assert.match(mail.subject, /^Mi\s+Bcc: spy@test\.example /);
  assert.ok(world.mailbox.list().every(({to}) => !to.includes('spy')));
  const lines = mail.attachments[0].text
    .replace(/\r\n /g, '')
    .split(/\r\n|\r|\n/);
  assert.deepEqual(
    lines.filter(line => /^(END:VEVENT|ATTENDEE|URL|Bcc)/.test(line)),
    ['END:VEVENT'],
  );
  assert.ok(
    lines.some(line => line.startsWith('LOCATION:A\\;B\\,C\\\\D\\, Here\\n')),
  );
  assert.ok(
    lines.some(line => line.startsWith('SUMMARY:<b>Cut</b> END:VEVENT')),
  );
});
