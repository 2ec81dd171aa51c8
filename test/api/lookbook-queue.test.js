import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {users} from '../../server/db/schema/accounts.js';
import {refreshEverything} from '../../src/queries/api.js';
import {lookDeleted, lookSaved} from '../../src/store/lookbook-queue.js';
import {intercept, startApp, until} from '../support/store-phone.js';
import {addStyle} from '../support/styles.js';
import {listed} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const moderator = await world.make.moderator();
const [bob, wave, crop] = await Promise.all(
  ['Bob', 'Wave', 'Crop'].map(title => addStyle(moderator, {title})),
);
const CHANGES = /^(PUT|DELETE) \/lookbook/;

async function signedInApp(t) {
  const customer = await world.make.customer();
  const app = await startApp(t, world);
  await app.signIn(customer);
  return {app, customer};
}

function save(app, {id: styleId, title, imageUrl}) {
  const id = randomUUID();
  app.dispatch(lookSaved({id, styleId, title, imageUrl}));
  return id;
}

function recordChanges(t) {
  const sent = [];
  intercept(t, CHANGES, (send, {method, url}) => {
    sent.push(`${method} ${url.split('/').at(-1)}`);
    return send();
  });
  return sent;
}

const shown = app =>
  app.looks().map(({title, isPending}) => title + (isPending ? '…' : ''));

test('offline changes survive a restart, and are sent once each, in order', async t => {
  const {app, customer} = await signedInApp(t);
  const cropId = save(app, crop);
  await app.synced();
  const sent = recordChanges(t);
  app.setNetwork(false);
  const [bobId, waveId] = [save(app, bob), save(app, wave)];
  app.dispatch(lookDeleted(cropId));
  app.dispatch(lookSaved({id: bobId, note: 'For spring'}));

  const restarted = await app.restart({isOffline: true});
  assert.deepEqual([shown(restarted), sent], [['Wave…', 'Bob…'], []]);
  restarted.setNetwork(true);
  await restarted.synced();
  assert.deepEqual(sent, [
    `PUT ${bobId}`,
    `PUT ${waveId}`,
    `DELETE ${cropId}`,
    `PUT ${bobId}`,
  ]);
  assert.deepEqual(shown(restarted), ['Wave', 'Bob']);
  assert.deepEqual(await listed(customer, '/lookbook', 'note'), [
    '',
    'For spring',
  ]);
});

test('a save that is deleted while offline never reaches the server', async t => {
  const {app} = await signedInApp(t);
  const sent = recordChanges(t);
  app.setNetwork(false);
  app.dispatch(lookDeleted(save(app, bob)));
  const waveId = save(app, wave);
  app.setNetwork(true);
  await app.synced();
  assert.deepEqual([shown(app), sent], [['Wave'], [`PUT ${waveId}`]]);
});

test('a save that is deleted on its way is deleted on the server too', async t => {
  const {app, customer} = await signedInApp(t);
  intercept(t, /^PUT \/lookbook/, (send, {url}) => {
    app.dispatch(lookDeleted(url.split('/').at(-1)));
    return send();
  });
  save(app, bob);
  await app.synced();
  assert.deepEqual([shown(app), await listed(customer, '/lookbook')], [[], []]);
});

test('a save whose answers are lost is tried ever more slowly, and lands once', async t => {
  const {app, customer} = await signedInApp(t);
  const waits = [];
  const realTimeout = setTimeout;
  // A saga's delay is the only timer here that hands on the value true.
  t.mock.method(globalThis, 'setTimeout', (run, wait, ...values) => {
    const isDelay = values[0] === true;
    waits.push(...(isDelay ? [wait] : []));
    return realTimeout(run, isDelay ? 0 : wait, ...values);
  });
  intercept(t, CHANGES, async send => {
    const response = await send();
    return waits.length < 6 ? new Response('', {status: 502}) : response;
  });
  save(app, bob);
  await app.synced();
  assert.deepEqual(waits, [1000, 2000, 4000, 8000, 15_000, 15_000]);
  assert.deepEqual(await listed(customer, '/lookbook', 'title'), ['Bob']);
});

test('a refused save is reported once, and does not block the rest', async t => {
  const {app} = await signedInApp(t);
  app.setNetwork(false);
  const id = save(app, {...bob, id: randomUUID()});
  app.dispatch(lookSaved({id, note: 'Shorter'}));
  save(app, wave);
  app.setNetwork(true);
  await app.synced();
  const {refused} = app.getState().lookbookQueue;
  assert.deepEqual(
    refused.map(({item, problem}) => [item.title, problem.code]),
    [['Bob', 'not_found']],
  );
  assert.deepEqual(shown(app), ['Wave']);
});

test('a saved look stays on the phone when the list cannot be fetched again', async t => {
  const {app} = await signedInApp(t);
  intercept(t, /^GET \/lookbook/, () => Promise.reject(new TypeError('Lost')));
  save(app, bob);
  await app.synced();
  assert.deepEqual(shown(await app.restart({isOffline: true})), ['Bob']);
});

test('a note follows a look that another device saved first', async t => {
  const {app, customer} = await signedInApp(t);
  app.setNetwork(false);
  app.dispatch(lookSaved({id: save(app, bob), note: 'Shorter'}));
  await customer.put(`/lookbook/${randomUUID()}`, {styleId: bob.id});
  app.setNetwork(true);
  await app.synced();
  assert.deepEqual(shown(app), ['Bob']);
  assert.deepEqual(await listed(customer, '/lookbook', 'note'), ['Shorter']);
});

test('a save waits out a suspension', async t => {
  const {app, customer} = await signedInApp(t);
  const suspend = suspendedAt =>
    world.ctx.db
      .update(users)
      .set({suspendedAt})
      .where(eq(users.id, customer.id));
  await suspend(world.ctx.clock.now());
  save(app, bob);
  await until(() => app.getState().session.user.suspendedAt);
  assert.deepEqual(shown(app), ['Bob…']);
  await suspend(null);
  app.dispatch(refreshEverything());
  await app.synced();
  assert.deepEqual(await listed(customer, '/lookbook', 'title'), ['Bob']);
});
