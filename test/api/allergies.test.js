import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eq} from 'drizzle-orm';
import {allergyNotes} from '../../server/db/schema/hair-profiles.js';
import {
  readAllergies,
  resealAllergies,
} from '../../server/features/hair-profiles/allergies.js';
import {
  seal,
  unseal,
} from '../../server/features/hair-profiles/allergy-cipher.js';
import {assertInvalid} from '../support/client.js';
import {storedText} from '../support/stored-text.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make} = world;
const {db, settings} = world.ctx;

const NOTE = 'Paraphenylenediamine 두드러기';
const NEW_KEY = {id: 'next', key: Buffer.alloc(32, 'another key')};
const withKeys = (...allergyKeys) => ({db, settings: {allergyKeys}});

async function allergicCustomer() {
  const customer = await make.customer();
  await customer.put('/me/allergies', {text: NOTE, consent: true});
  return customer;
}

test('an allergy note needs its own consent, and a blank one deletes it', async () => {
  const customer = await allergicCustomer();
  await assertInvalid(
    customer.put('/me/allergies', {text: 'Latex'}),
    'consent',
  );
  assert.equal((await customer.get('/me/allergies')).text, NOTE);
  assert.deepEqual(await customer.put('/me/allergies', {text: ' \n'}), {
    text: null,
    updatedAt: null,
  });
});

test('no table, log, mail or refusal holds the note, though a designer read it', async () => {
  const customer = await allergicCustomer();
  const designer = await make.designer();
  const {id} = await make.booking(customer, designer, {profileShared: true});
  const brief = await designer.send('GET', `/bookings/${id}/hair-profile`);
  assert.equal(brief.body.allergies, NOTE);
  assert.equal(brief.headers.get('cache-control'), 'no-store');
  const refusals = await Promise.all(
    [NOTE, {text: NOTE}, {text: NOTE.repeat(30), consent: true}].map(body =>
      customer.send('PUT', '/me/allergies', body),
    ),
  );
  assert.deepEqual(
    refusals.map(({status}) => status),
    [400, 400, 400],
  );
  const withJobsQueued = await storedText(world);
  assert.ok(withJobsQueued.includes(customer.email));
  assert.ok(withJobsQueued.includes('noticeId'));
  await world.settle();

  const everything = JSON.stringify([
    withJobsQueued,
    await storedText(world),
    world.mailbox.list(customer.email),
    world.mailbox.list(designer.email),
    refusals,
    await customer.get('/me/hair-profile'),
    await customer.get('/bookings'),
  ]);
  assert.ok(everything.includes('/me/allergies'));
  for (const word of NOTE.split(' ')) {
    for (const encoding of ['utf8', 'hex', 'base64']) {
      assert.ok(
        !everything.includes(Buffer.from(word).toString(encoding).slice(0, 16)),
        encoding,
      );
    }
  }
});

test('a wrong key, another user’s row or a changed byte fails to decrypt', async () => {
  const {id} = await allergicCustomer();
  const keys = settings.allergyKeys;
  const [row] = await db
    .select()
    .from(allergyNotes)
    .where(eq(allergyNotes.userId, id));
  const changed = Buffer.from(row.text, 'base64');
  changed[14] += 1;
  const other = await make.customer();
  assert.equal(unseal(keys, row), NOTE);
  for (const attempt of [
    [[{...NEW_KEY, id: row.keyId}], row],
    [keys, {...row, userId: other.id}],
    [keys, {...row, text: changed.toString('base64')}],
  ]) {
    assert.throws(() => unseal(...attempt), /unable to authenticate/);
  }
  assert.notEqual(seal(keys, id, NOTE).text, row.text);
});

test('notes stay readable through a key rotation, after which the old key can go', async () => {
  const {id} = await allergicCustomer();
  const both = withKeys(NEW_KEY, ...settings.allergyKeys);
  const before = await readAllergies(both, id);
  assert.equal(before.text, NOTE);
  await assert.rejects(readAllergies(withKeys(NEW_KEY), id), /no key named/);
  assert.equal(await resealAllergies(both), await db.$count(allergyNotes));
  assert.equal(await resealAllergies(both), 0);
  assert.deepEqual(await readAllergies(withKeys(NEW_KEY), id), before);
});
