import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {startSession} from '../../server/features/accounts/sessions.js';
import {refreshEverything} from '../../src/queries/api.js';
import {savedApi} from '../../src/queries/saved.js';
import {selectIsOffline} from '../../src/store/connection.js';
import {lookSaved} from '../../src/store/lookbook-queue.js';
import {searched} from '../../src/store/recent-searches.js';
import {selectUser, signedOut} from '../../src/store/session.js';
import {createClient} from '../support/client.js';
import {intercept, startApp, until} from '../support/store-phone.js';
import {listed} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make} = world;

const fail = () => Promise.reject(new Error('The device refused'));
const storedText = app => [...app.stored.values()].join();

async function appWithOwnPicture(t, options) {
  const customer = await make.customer();
  const look = await customer.put(`/lookbook/${randomUUID()}`, {
    photoId: (await customer.upload()).id,
    note: 'Her note',
  });
  await customer.put('/me/allergies', {text: 'Her allergy', consent: true});
  const app = await startApp(t, world, options);
  await app.signIn(customer);
  return {app, customer, look};
}

test('secrets stay in the keychain, and sign-out leaves nothing of her', async t => {
  const {app, customer, look} = await appWithOwnPicture(t);
  await until(() => app.pictures.size === 1 && app.secrets.size === 2);
  app.setNetwork(false);
  app.dispatch(lookSaved({id: look.id, note: 'Her change'}));
  app.dispatch(searched('Her search'));
  await app.written();
  assert.match(storedText(app), /Her note/);
  assert.doesNotMatch(storedText(app), RegExp(`Her allergy|${customer.token}`));

  app.dispatch(signedOut());
  await until(() => app.pictures.size + app.secrets.size === 0);
  await app.written();
  assert.doesNotMatch(
    storedText(app) + JSON.stringify(app.getState()),
    RegExp(`Her |${customer.id}`),
  );
});

test('an answer that lands after her sign-out does not reach the next person', async t => {
  const {app} = await appWithOwnPicture(t);
  const next = await make.customer();
  let hasLanded = false;
  const slowList = intercept(t, /^GET \/lookbook/, async send => {
    const answer = await (await send()).json();
    slowList.restore();
    app.dispatch(signedOut());
    await app.signIn(next);
    hasLanded = true;
    return Response.json(answer);
  });
  app.dispatch(refreshEverything());
  await until(() => hasLanded);
  await next.get('/me');
  assert.equal(selectUser(app.getState()).id, next.id);
  assert.doesNotMatch(JSON.stringify(app.getState()), /Her /);
});

test('a picture that lands after her sign-out is removed', async t => {
  const {app} = await appWithOwnPicture(t);
  let hasLanded = false;
  app.device.files.keep = async id => {
    app.dispatch(signedOut());
    await until(() => app.secrets.size === 0);
    app.pictures.set(id, 'late');
    hasLanded = true;
  };
  app.dispatch(refreshEverything());
  await until(() => hasLanded);
  assert.deepEqual([...app.pictures], []);
});

test('a keychain and a disk that fail stop neither sign-in, sync nor sign-out', async t => {
  const {app, customer, look} = await appWithOwnPicture(t, {
    prepare(device) {
      device.keychain = {get: fail, set: fail, remove: fail};
      device.files = {keep: fail, keepOnly: fail};
    },
  });
  app.dispatch(signedOut());
  assert.deepEqual(app.looks(), []);
  await app.signIn(customer);
  app.dispatch(lookSaved({id: look.id, note: 'Still syncs'}));
  await app.synced();
  assert.deepEqual(await listed(customer, '/lookbook', 'note'), [
    'Still syncs',
  ]);
});

test('a sign-in that the keychain failed to remove is not restored', async t => {
  const {app} = await appWithOwnPicture(t);
  app.device.keychain.remove = fail;
  app.dispatch(signedOut());
  await until(() => app.getState().preferences.isWipeOwed);
  const restarted = await app.restart();
  assert.equal(selectUser(restarted.getState()), null);
  assert.deepEqual([...restarted.secrets], []);
});

test('when the server ends a sign-in, unsent changes wait for her and nobody else', async t => {
  const {app, customer, look} = await appWithOwnPicture(t);
  await customer.post('/auth/sign-out');
  app.dispatch(lookSaved({id: look.id, note: 'Unsent'}));
  await until(() => !selectUser(app.getState()));
  await app.written();
  assert.doesNotMatch(storedText(app), /Her note/);

  const borrowed = await startApp(t, world, {memory: app});
  await borrowed.signIn(await make.customer());
  assert.doesNotMatch(JSON.stringify(borrowed.getState()), /Unsent/);

  const token = await startSession(world.ctx, customer.id);
  const returned = {token, ...createClient(world.url, token)};
  await app.signIn(returned);
  await app.synced();
  assert.deepEqual(await listed(returned, '/lookbook', 'note'), ['Unsent']);
});

test('one lost request is no outage, and a real one ends by itself with her signed in', async t => {
  const {app, customer} = await appWithOwnPicture(t);
  let lost = /scraps/;
  let pings = 0;
  intercept(t, /./, async (send, {url}) => {
    const response = await (lost?.test(url) ? fail() : send());
    pings += url.endsWith('/health') ? 1 : 0;
    return response;
  });
  await app.dispatch(
    savedApi.endpoints.scraps.initiate(undefined, {forceRefetch: true}),
  );
  await until(() => pings === 1);
  assert.equal(selectIsOffline(app.getState()), false);

  lost = /./;
  const restarted = await app.restart();
  await until(() => selectIsOffline(restarted.getState()));
  lost = null;
  await until(() => !selectIsOffline(restarted.getState()));
  assert.equal(selectUser(restarted.getState()).id, customer.id);
});

test('two quick taps on a heart reach the server in order', async t => {
  const {app, customer} = await appWithOwnPicture(t);
  const {id: targetId} = await make.designer();
  intercept(t, /^PUT \/scraps/, send => customer.get('/me').then(send));
  await Promise.all(
    [true, false].map(isSaved =>
      app
        .dispatch(
          savedApi.endpoints.setScrap.initiate({
            targetType: 'designer',
            targetId,
            isSaved,
          }),
        )
        .unwrap(),
    ),
  );
  assert.deepEqual(await listed(customer, '/scraps'), []);
});
