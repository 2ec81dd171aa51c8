import assert from 'node:assert/strict';
import {hash, randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {DAY} from '@gyeol/domain/korean-time';
import {regionOf} from '@gyeol/domain/regions';
import {adAttributions} from '../../server/db/schema/support.js';
import {FEATURES} from '../../server/features.js';
import {assertInvalid, assertRefused} from '../support/client.js';
import {answer, ask, threadOf} from '../support/consulting.js';
import {
  idsAt,
  isListedAt,
  itemsAt,
  mailSubjectsOf,
} from '../support/looking.js';
import {
  applyForApproval,
  decide,
  hideByReports,
  report,
  targetOf,
} from '../support/moderating.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger, at} = world;
const moderator = await make.moderator();

const makeApplicant = () =>
  make.designer({profile: {verificationStatus: 'pending'}});

test('every moderation route refuses everyone but a moderator', async () => {
  const routes = FEATURES.flatMap(feature => feature.routes).filter(({path}) =>
    path.startsWith('/moderation'),
  );
  assert.ok(routes.length > 10);
  for (const [person, expected] of [
    [stranger, 401],
    [await make.customer(), 403],
    [await make.designer(), 403],
  ]) {
    for (const {method, path} of routes) {
      const {status} = await person.send(
        method,
        path.replace(/:\w+/g, randomUUID()),
      );
      assert.equal(status, expected, path);
    }
  }
});

test('the queue groups reports by target, least time left first, and moderators are mailed', async () => {
  const [older, newer] = [
    targetOf('designer', await make.designer()),
    targetOf('designer', await make.designer()),
  ];
  const first = await report(await make.customer(), older);
  await world.advance(120);
  await hideByReports(world, newer);
  await report(await make.customer(), older);

  const queue = await itemsAt(moderator, '/moderation/reports');
  assert.deepEqual(
    queue.map(({targetId, reasons}) => [targetId, reasons.length]),
    [
      [older.targetId, 2],
      [newer.targetId, 3],
    ],
  );
  assert.equal(Date.parse(queue[0].dueAt) - Date.parse(first.createdAt), DAY);

  await world.advance(17 * 60);
  assert.deepEqual(await mailSubjectsOf(world, moderator), [
    'Hidden by reports: profile',
  ]);
  await assertInvalid(decide(moderator, newer, 'dismiss', ' '), 'reason');
  await decide(moderator, newer, 'dismiss');
  await world.advance(60);
  await world.advance(180);
  assert.deepEqual(await mailSubjectsOf(world, moderator), [
    'A report nears 24 hours: profile',
    'Hidden by reports: profile',
  ]);
});

test('a pending designer can prepare, but cannot be found, asked, booked or answer', async () => {
  const [customer, designer] = [await make.customer(), await makeApplicant()];
  const work = await make.work(designer);
  await applyForApproval(designer);
  const {services, workCount} = await designer.get('/me/designer');
  assert.deepEqual([services.length, workCount], [1, 1]);

  assert.equal(await isListedAt(customer, '/designers', designer), false);
  assert.equal((await customer.send('GET', `/works/${work.id}`)).status, 404);
  for (const reach of [
    () => customer.get(`/designers/${designer.id}`),
    () => ask(customer, {designerId: designer.id}),
    () => make.request(customer, designer, {startsAt: at(2, '12:00')}),
  ]) {
    await assertRefused(reach(), 404, 'designer_unavailable');
  }
  const question = await ask(customer);
  await assertRefused(
    designer.get('/consultations/open'),
    403,
    'designer_not_approved',
  );
  await assertRefused(answer(designer, question), 403, 'designer_not_approved');
  await assertRefused(
    threadOf(designer, question),
    403,
    'consultation_private',
  );
});

test('a designer is rejected with a reason, resubmits, is approved and gets a booking', async () => {
  const designer = await makeApplicant();
  const path = `/moderation/designers/${designer.id}`;
  const isWaiting = () =>
    isListedAt(moderator, '/moderation/designers', designer);
  const standing = async () => {
    const own = await designer.get('/me/designer');
    return [own.verificationStatus, own.rejectionReason, await isWaiting()];
  };
  await assertRefused(moderator.post(`${path}/approve`), 404, 'not_found');

  const {lat} = await applyForApproval(designer, {regionCode: '11680'});
  assert.equal(lat, regionOf('11680').lat);
  const {legalName, licencePhotoUrl} = await moderator.get(path);
  assert.equal(legalName, designer.legalName);
  assert.equal((await moderator.send('GET', licencePhotoUrl)).status, 200);

  await assertInvalid(moderator.post(`${path}/reject`, {}), 'reason');
  await moderator.post(`${path}/reject`, {reason: 'The photo is blurred'});
  assert.deepEqual(await standing(), [
    'rejected',
    'The photo is blurred',
    false,
  ]);

  const again = await applyForApproval(designer, {
    position: {lat: 37.55, lng: 126.92},
  });
  assert.deepEqual(
    [again.lat, ...(await standing())],
    [37.55, 'pending', null, true],
  );
  await assertRefused(moderator.get(licencePhotoUrl), 404, 'not_found');

  await moderator.post(`${path}/approve`);
  assert.deepEqual(await standing(), ['approved', null, false]);
  assert.deepEqual(await mailSubjectsOf(world, designer), [
    'You are approved',
    'We couldn’t approve you yet',
  ]);
  assert.ok(await isListedAt(stranger, '/designers', designer));
  assert.equal(
    (await make.request(await make.customer(), designer)).status,
    'pending',
  );

  const log = await itemsAt(moderator, '/moderation/log?limit=2');
  assert.deepEqual(
    log.map(({action, moderatorName, reason}) => [
      action,
      moderatorName,
      reason,
    ]),
    [
      ['designer_approved', moderator.displayName, ''],
      ['designer_rejected', moderator.displayName, 'The photo is blurred'],
    ],
  );
});

test('a ticket is private, gets one reply, and its sender is told', async () => {
  const customer = await make.customer();
  await assertInvalid(
    customer.post('/tickets', {subject: ' ', message: 'Hello'}),
    'subject',
  );
  const {id} = await customer.post('/tickets', {
    subject: 'Idea',
    message: 'Add Jeju',
  });
  assert.deepEqual(await idsAt(await make.customer(), '/tickets'), []);
  const [open] = await itemsAt(moderator, '/moderation/tickets');
  assert.deepEqual(
    [open.message, open.sender.displayName],
    ['Add Jeju', customer.displayName],
  );

  const replyWith = reply =>
    moderator.post(`/moderation/tickets/${id}/reply`, {reply});
  await replyWith('It is there');
  await assertRefused(replyWith('Again'), 404, 'not_found');
  const [own] = await itemsAt(customer, '/tickets');
  assert.deepEqual([own.status, own.reply], ['replied', 'It is there']);
  assert.deepEqual(await idsAt(moderator, '/moderation/tickets'), []);
  assert.deepEqual(
    await idsAt(moderator, '/moderation/tickets?status=replied'),
    [id],
  );
  assert.deepEqual(await mailSubjectsOf(world, customer), [
    'We replied to your message',
  ]);
  assert.equal((await itemsAt(moderator, '/moderation/log'))[0].targetId, id);
});

test('campaigns count each device once, and keep nothing that links it to anyone', async () => {
  const customer = await make.customer();
  const count = (campaign, advertisingIdHash) =>
    customer.post('/attributions', {campaign, advertisingIdHash});
  const [one, other] = [hash('sha256', 'one'), hash('sha256', 'other')];
  await count('spring', one);
  await count('Spring', one.toUpperCase());
  await count('spring', other);
  await count('autumn', one);
  await assertInvalid(count('spring', randomUUID()), 'advertisingIdHash');

  assert.deepEqual(await itemsAt(moderator, '/moderation/campaigns'), [
    {campaign: 'spring', devices: 2},
    {campaign: 'autumn', devices: 1},
  ]);
  const rows = await world.ctx.db.select().from(adAttributions);
  assert.equal(new Set(rows.map(({deviceHash}) => deviceHash)).size, 3);
  assert.doesNotMatch(
    JSON.stringify(rows),
    new RegExp(`${one}|${customer.id}`),
  );
});
