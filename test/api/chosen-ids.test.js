import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {validate as isId} from 'uuid';
import {assertRefused} from '../support/client.js';
import {
  ask,
  askWithPhotos,
  firstAnswerOf,
  say,
  startExchange,
} from '../support/consulting.js';
import {idsAt, noticeKindsOf} from '../support/looking.js';
import {decide, report, targetOf} from '../support/moderating.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger} = world;
const moderator = await make.moderator();

const opens = async (person, url) =>
  (await person.send('GET', url)).status === 200;

test('a question sent again, at once or later, lands once with its photos', async () => {
  const [customer, designer] = await Promise.all([
    make.customer(),
    make.designer(),
  ]);
  const look = await customer.put(`/lookbook/${randomUUID()}`, {
    photoId: (await customer.upload()).id,
  });
  const draft = {
    id: randomUUID(),
    designerId: designer.id,
    ownPhotoIds: [(await customer.upload()).id],
    reference: {lookbookItemId: look.id},
  };
  const tries = await Promise.all([1, 2, 3, 4].map(() => ask(customer, draft)));
  await customer.delete(`/lookbook/${look.id}`);
  const last = await ask(customer, draft);

  assert.ok(isId(last.id));
  assert.deepEqual([...new Set(tries.map(({id}) => id))], [last.id]);
  assert.deepEqual(await idsAt(customer, '/consultations'), [last.id]);
  assert.deepEqual(await noticeKindsOf(designer), ['consultation_asked']);
  assert.ok(await opens(designer, last.ownPhotoUrls[0]));
  assert.ok(await opens(designer, last.referencePhotoUrl));
});

test('other words, another asker or no id make another question', async () => {
  const [customer, other] = await Promise.all([
    make.customer(),
    make.customer(),
  ]);
  const id = randomUUID();
  const asked = await Promise.all([
    ask(customer, {id}),
    ask(customer, {id, question: 'Would a bob suit me instead?'}),
    ask(other, {id}),
    ask(customer),
    ask(customer),
  ]);
  assert.equal(new Set(asked.map(question => question.id)).size, 5);
});

test('a question under another’s id neither shows nor discards her photos', async () => {
  const {customer, designer, question} = await startExchange(world, {
    asking: askWithPhotos,
  });
  const work = await make.work(designer);
  const other = await make.customer();
  for (const {id} of [question, work]) {
    const twin = await ask(other, {id});
    assert.deepEqual([twin.ownPhotoUrls, twin.answers], [[], []]);
    await assertRefused(
      other.get(question.ownPhotoUrls[0]),
      403,
      'photo_private',
    );
    await report(designer, targetOf('consultation', twin));
    await decide(moderator, targetOf('consultation', twin), 'remove');
  }
  assert.ok(await opens(customer, question.ownPhotoUrls[0]));
  assert.ok(await opens(customer, question.referencePhotoUrl));
  assert.ok(await opens(stranger, work.imageUrl));
});

test('removing a message leaves the photos of a work that has its id', async () => {
  const {customer, designer, question, reply} = await startExchange(world);
  const work = await make.work(designer);
  const message = await say(customer, reply, 'Rude words', {id: work.id});
  await report(designer, targetOf('message', message));
  await decide(moderator, targetOf('message', message), 'remove');
  assert.equal(
    (await firstAnswerOf(designer, question)).messages[0].text,
    null,
  );
  assert.ok(await opens(stranger, work.imageUrl));
});

test('a report on a message opens no photo of a question that has its id', async () => {
  const {customer, designer, question, reply} = await startExchange(world, {
    asking: askWithPhotos,
  });
  const message = await say(designer, reply, 'Rude words', {id: question.id});
  await report(customer, targetOf('message', message));
  await assertRefused(
    moderator.get(question.ownPhotoUrls[0]),
    403,
    'photo_private',
  );
});
