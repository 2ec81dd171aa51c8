import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {readAdvertisingId} from '../../src/device/advertising-id.js';
import {createKeychain} from '../../src/device/keychain.js';

const systemKeychain = (entries = new Map()) => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getAllGenericPasswordServices: async () => [...entries.keys()],
  getGenericPassword: async ({service}) => entries.get(service) ?? false,
  resetGenericPassword: async ({service}) => entries.delete(service),
  async setGenericPassword(username, password, {service}) {
    await setImmediate();
    entries.set(service, {username, password});
  },
});

const freshInstall = (items = new Map()) => ({
  getItem: async key => items.get(key) ?? null,
  setItem: async (key, value) => items.set(key, value),
});

test('a sign-in outlives a restart but not a reinstall', async () => {
  const system = systemKeychain();
  const storage = freshInstall();
  await createKeychain(system, storage).set('session', 'hers');
  await createKeychain(system, storage).set('allergies', 'PPD');
  assert.equal(await createKeychain(system, storage).get('session'), 'hers');

  assert.equal(
    await createKeychain(system, freshInstall()).get('session'),
    null,
  );
  assert.deepEqual(await system.getAllGenericPasswordServices(), []);
});

test('a slow save does not bring back what sign-out removed', async () => {
  const keychain = createKeychain(systemKeychain(), freshInstall());

  await Promise.all([
    keychain.set('session', 'hers'),
    keychain.remove('session'),
  ]);

  assert.equal(await keychain.get('session'), null);
});

test('an unreadable keychain entry counts as none, and can be replaced', async t => {
  const system = systemKeychain();
  t.mock.method(
    system,
    'getGenericPassword',
    () => Promise.reject(new Error('Decryption failed')),
    {times: 1},
  );
  const keychain = createKeychain(system, freshInstall());

  assert.equal(await keychain.get('session'), null);
  await keychain.set('session', 'new');
  assert.equal(await keychain.get('session'), 'new');
});

test('the advertising ID is null unless the system allows it', async () => {
  const id = '6d92078a-8246-4ba4-ae5b-76104861e7dc';
  const readFrom = answer =>
    readAdvertisingId({
      getAdvertisingInfoAndCheckAuthorization: async () => answer,
    });

  assert.equal(await readFrom({id, isAdTrackingLimited: false}), id);
  for (const refusal of [
    {id, isAdTrackingLimited: true},
    {id: null, isAdTrackingLimited: false},
    {id: id.replace(/\w/g, '0'), isAdTrackingLimited: false},
  ]) {
    assert.equal(await readFrom(refusal), null);
  }
  assert.equal(await readFrom(Promise.reject(new Error('Restricted'))), null);
});
