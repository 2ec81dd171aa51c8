import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {setProfile} from '../../server/features/designers/change-designer.js';
import {assertRefused} from '../support/client.js';
import {answer, ask} from '../support/consulting.js';
import {addStyle} from '../support/styles.js';
import {listed, statusOf} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const {make, ctx} = await worldForFile();
const moderator = await make.moderator();

const newItem = () => `/lookbook/${randomUUID()}`;

test('a save that is sent again, or from another device, lands once and keeps its note', async () => {
  const customer = await make.customer();
  const {id: styleId} = await addStyle(moderator);
  const path = newItem();
  await Promise.all([1, 2, 3].map(() => customer.put(path, {styleId})));
  await customer.put(path, {note: 'For spring'});
  await customer.put(newItem(), {styleId});
  assert.deepEqual(await listed(customer, '/lookbook', 'note'), ['For spring']);
  await Promise.all([customer.delete(path), customer.delete(path)]);
  assert.deepEqual(await listed(customer, '/lookbook'), []);
});

test('her own picture stays private, and goes with its item', async () => {
  const customer = await make.customer();
  const other = await make.customer();
  const path = newItem();
  const {id: photoId} = await customer.upload();
  await assertRefused(
    other.put(newItem(), {photoId}),
    403,
    'photo_unavailable',
  );
  const {imageUrl} = await customer.put(path, {photoId});
  await assertRefused(
    other.put(path, {photoId: (await other.upload()).id}),
    404,
    'not_found',
  );
  await other.delete(path);
  assert.equal(await statusOf(other, imageUrl), 403);
  assert.equal(await statusOf(customer, imageUrl), 200);
  await customer.delete(path);
  assert.equal(await statusOf(customer, imageUrl), 404);
});

test('what does not exist cannot be saved or scrapped', async () => {
  const customer = await make.customer();
  for (const draft of [
    {},
    {styleId: randomUUID()},
    {portfolioItemId: randomUUID()},
  ]) {
    await assertRefused(customer.put(newItem(), draft), 404, 'not_found');
  }
  for (const type of ['designer', 'style', 'consultation']) {
    await assertRefused(
      customer.put(`/scraps/${type}/${customer.id}`),
      404,
      'not_found',
    );
  }
  assert.deepEqual(
    [await listed(customer, '/lookbook'), await listed(customer, '/scraps')],
    [[], []],
  );
});

test('a favourite is one scrap, until she takes it back', async () => {
  const customer = await make.customer();
  const designer = await make.designer();
  const path = `/scraps/designer/${designer.id}`;
  await Promise.all([customer.put(path), customer.put(path)]);
  const targets = await listed(customer, '/scraps', 'target');
  assert.deepEqual(
    targets.map(({displayName}) => displayName),
    [designer.displayName],
  );
  assert.deepEqual(await listed(await make.customer(), '/scraps'), []);
  await customer.delete(path);
  assert.deepEqual(await listed(customer, '/scraps'), []);
});

test('what was since retired, deleted or hidden stays listed as unavailable', async () => {
  const customer = await make.customer();
  const designer = await make.designer();
  const style = await addStyle(moderator);
  const works = [await make.work(designer), await make.work(designer)];
  for (const {id, imageUrl} of works) {
    assert.equal(
      (await customer.put(newItem(), {portfolioItemId: id})).imageUrl,
      imageUrl,
    );
  }
  await customer.put(newItem(), {styleId: style.id});
  await customer.put(`/scraps/style/${style.id}`);
  await customer.put(`/scraps/designer/${designer.id}`);

  await moderator.put(`/styles/${style.id}/retired`, {isRetired: true});
  await designer.delete(`/works/${works[0].id}`);
  await setProfile(ctx.db, designer.id, {moderation: 'hidden'});
  assert.deepEqual(await listed(customer, '/lookbook', 'imageUrl'), [
    null,
    null,
    null,
  ]);
  assert.deepEqual(await listed(customer, '/scraps', 'target'), [null, null]);
});

test('a scrapped question keeps its asker’s name blanked', async () => {
  const question = await ask(await make.customer({displayName: 'Minji'}), {
    question: 'Minji here. Would a perm suit me?',
    isPublic: true,
  });
  await answer(await make.designer(), question);
  const reader = await make.customer();
  const {target} = await reader.put(`/scraps/consultation/${question.id}`);
  assert.deepEqual(target, {
    question: '… here. Would a perm suit me?',
    answerCount: 1,
    photoUrl: null,
  });
  assert.deepEqual(await listed(reader, '/scraps', 'target'), [target]);
});
