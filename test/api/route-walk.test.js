import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {PRIVATE} from '../support/guards/scene.js';
import {takeSnapshot} from '../support/guards/snapshot.js';
import {isWrite, setStage} from '../support/guards/stage.js';

const {world, scene, operations, requests, send} = await setStage();
const {make, ctx} = world;

const REFUSALS = [400, 401, 403, 404, 409];

const OUTSIDERS = {
  'a stranger': world.stranger,
  'another customer': await make.customer(),
  'another designer': await make.designer(),
  'a pending designer': await make.designer({
    profile: {verificationStatus: 'pending'},
  }),
  'a suspended account': await make.designer(),
};
await ctx.db.$client.query('update users set suspended_at = $1 where id = $2', [
  ctx.clock.now(),
  OUTSIDERS['a suspended account'].id,
]);
const snapshot = await takeSnapshot(ctx.db);

const mentioning =
  (...words) =>
  value =>
    new RegExp(words.join('|'), 'i').test(JSON.stringify(value));

const isTheirs = mentioning(scene.customer.id, scene.designer.id);
const isPrivate = mentioning(
  PRIVATE,
  scene.confirmed,
  scene.pending,
  scene.record,
  scene.recordPhoto,
  scene.thread,
  scene.threadPhoto,
);

async function faultOf(request, isAdmitted) {
  const {status, body} = await send(request);
  const {lost = [], gained = []} = isWrite(request)
    ? await snapshot.compare()
    : {};
  const hasChanged = lost.length + gained.length > 0;
  if (hasChanged) {
    await snapshot.restore();
  }
  if (isAdmitted ? status >= 400 : !REFUSALS.includes(status)) {
    return `answered ${status} ${body.code}`;
  }
  if (isPrivate(body)) {
    return 'showed something private';
  }
  return (
    (isAdmitted ? lost.some(isTheirs) : hasChanged) &&
    `changed ${[...lost, ...gained].map(({table}) => table)}`
  );
}

test('every route in the OpenAPI document has a stated rule', () => {
  assert.deepEqual(
    requests.map(({route}) => route).sort(),
    Object.keys(operations).sort(),
  );
});

test('each request succeeds for the person whose things it names', async () => {
  const refused = [];
  for (const request of requests) {
    const {status, body} = await send(request);
    if (status >= 400) {
      refused.push(`${request.route}: ${JSON.stringify(body)}`);
    }
    if (isWrite(request)) {
      await snapshot.restore();
    }
  }
  await snapshot.restore();
  assert.deepEqual(refused, []);
});

for (const [name, by] of Object.entries(OUTSIDERS)) {
  test(`${name} gets only what each rule admits, sees nothing private and changes nothing of theirs`, async () => {
    const faults = [];
    for (const request of requests) {
      const fault = await faultOf(
        {...request, by},
        request.admits.includes(name),
      );
      if (fault) {
        faults.push(`${request.route} ${fault}`);
      }
    }
    assert.deepEqual(faults, []);
  });
}

test('a private thing does not open through a route meant for public ones', async () => {
  const {thread, threadPhoto, recordPhoto, customer, applicant} = scene;
  const outsider = OUTSIDERS['another customer'];
  const question = 'Would this suit me?';
  const doorsTo = photoId => [
    ['GET', `/media/public/${photoId}`],
    ['GET', `/media/private/${photoId}`],
    ['PUT', `/lookbook/${randomUUID()}`, {photoId}],
    ['POST', '/consultations', {question, reference: {photoId}}],
    ['POST', '/consultations', {question, ownPhotoIds: [photoId]}],
  ];
  for (const door of [
    ['GET', `/advice/${thread}`],
    ['PUT', `/scraps/consultation/${thread}`],
    ['GET', `/designers/${applicant.id}`],
    ['GET', `/designers/${customer.id}`],
    ...[threadPhoto, recordPhoto, customer.sparePhoto].flatMap(doorsTo),
  ]) {
    const {status} = await outsider.send(...door);
    assert.ok(REFUSALS.includes(status), JSON.stringify([status, door]));
  }
});

test('suspension shuts people out of their own things too', async t => {
  t.after(snapshot.restore);
  await ctx.db.$client.query('update users set suspended_at = now()');
  for (const request of requests) {
    if (!request.admits.includes('a suspended account')) {
      const {body} = await send(request);
      assert.equal(body.code, 'account_suspended', request.route);
    }
  }
});
