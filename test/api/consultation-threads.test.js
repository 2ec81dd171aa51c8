import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertInvalid, assertRefused} from '../support/client.js';
import {
  QUESTION,
  answer,
  ask,
  firstAnswerOf,
  say,
  startExchange,
  threadOf,
} from '../support/consulting.js';
import {idsAt, isListedAt, itemsAt, noticeKindsOf} from '../support/looking.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, at} = world;

const OPEN = '/consultations/open?limit=50';

test('the open list pages through her district, her province, then the rest', async () => {
  const ids = {};
  for (const [name, regionCode] of Object.entries({
    olderMapo: '11440',
    newerMapo: '11440',
    jongno: '11110',
    gangnam: '11680',
    haeundae: '26350',
  })) {
    ids[name] = (await ask(await make.customer({regionCode}))).id;
  }
  const designer = await make.designer();
  for (const limit of [1, 2, 3, 5]) {
    const seen = [];
    let cursor;
    do {
      const page = await designer.get(
        `/consultations/open?limit=${limit}${cursor ? `&cursor=${cursor}` : ''}`,
      );
      seen.push(...page.items.map(({id}) => id));
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(seen, [
      ids.newerMapo,
      ids.olderMapo,
      ids.gangnam,
      ids.jongno,
      ids.haeundae,
    ]);
  }
});

test('a question has 10 to 1000 characters, three own photos and one reference', async () => {
  const customer = await make.customer();
  const photos = await Promise.all([1, 2, 3, 4].map(() => customer.upload()));
  const [photoId, ...ownPhotoIds] = photos.map(({id}) => id);
  for (const [field, value] of [
    ['question', '가'.repeat(9)],
    ['question', '가'.repeat(1001)],
    ['question', `${' '.repeat(10)}hi`],
    ['ownPhotoIds', [photoId, ...ownPhotoIds]],
    ['reference', {photoId, lookbookItemId: randomUUID()}],
    ['reference', [{photoId}, {photoId: ownPhotoIds[0]}]],
  ]) {
    await assertInvalid(ask(customer, {[field]: value}), field);
  }
  await ask(customer, {question: '가'.repeat(10)});
  const asked = await ask(customer, {
    question: '가'.repeat(1000),
    ownPhotoIds,
    reference: {photoId},
  });
  assert.deepEqual(
    [
      asked.status,
      asked.ownPhotoUrls.length,
      asked.hasReference,
      asked.isPublic,
    ],
    ['open', 3, true, false],
  );
});

test('a question to one designer reaches her inbox and nobody else', async () => {
  const [target, other] = [await make.designer(), await make.designer()];
  const question = await ask(await make.customer(), {designerId: target.id});

  const [item] = await itemsAt(target, '/consultations');
  assert.deepEqual([item.question, item.isUnread], [QUESTION, true]);
  assert.deepEqual(await noticeKindsOf(target), ['consultation_asked']);
  assert.equal((await threadOf(target, question)).standing, 'answering');

  assert.equal(await isListedAt(other, OPEN, question), false);
  await assertRefused(answer(other, question), 403, 'consultation_private');
  for (const outsider of [
    other,
    await make.customer(),
    await make.moderator(),
  ]) {
    await assertRefused(
      threadOf(outsider, question),
      403,
      'consultation_private',
    );
  }
});

test('of six designers who answer at once, five get in', async () => {
  const customer = await make.customer();
  const question = await ask(customer);
  const designers = await Promise.all(
    Array.from({length: 6}, () => make.designer()),
  );
  const outcomes = await Promise.allSettled(
    designers.map(designer => answer(designer, question)),
  );

  assert.deepEqual(
    outcomes.flatMap(({reason}) => reason?.problem.code ?? []),
    ['enough_answers'],
  );
  const {status, answerCount, answers} = await threadOf(customer, question);
  assert.deepEqual([status, answerCount, answers.length], ['answered', 5, 5]);
  const sixth = designers[outcomes.findIndex(({reason}) => reason)];
  assert.equal(await isListedAt(sixth, OPEN, question), false);
  await assertRefused(threadOf(sixth, question), 403, 'consultation_private');
});

test('answering moves a question from her open list to her inbox, once', async () => {
  const {designer, question} = await startExchange(world);
  assert.equal(await isListedAt(designer, OPEN, question), false);
  assert.deepEqual(await idsAt(designer, '/consultations'), [question.id]);
  await assertRefused(answer(designer, question), 409, 'already_answered');
  assert.equal((await threadOf(designer, question)).answerCount, 1);
});

test('a designer sees only her own exchange, and cannot write in a rival’s', async () => {
  const {customer, designer, question, reply} = await startExchange(world);
  const suggestion = {
    serviceId: designer.services[0].id,
    price: 27_770,
    times: [at(2, '14:00')],
  };
  await designer.post(`/answers/${reply.id}/suggestions`, suggestion);
  await say(customer, reply, 'How long does it last?');

  const rival = await make.designer();
  assert.deepEqual((await threadOf(rival, question)).answers, []);
  await answer(rival, question, {text: 'Try layers.'});
  const {answers} = await threadOf(rival, question);
  assert.deepEqual(
    answers.map(({text, messages, suggestions}) => [
      text,
      messages,
      suggestions,
    ]),
    [['Try layers.', [], []]],
  );
  for (const part of ['messages', 'suggestions', 'preview']) {
    await assertRefused(
      rival.post(`/answers/${reply.id}/${part}`, {...suggestion, text: 'Hi'}),
      403,
      'consultation_private',
    );
  }
  assert.equal((await threadOf(customer, question)).answers.length, 2);
});

test('a message sent twice lands once, and other words under its id are refused', async () => {
  const {customer, designer, question, reply} = await startExchange(world);
  const id = randomUUID();
  const sent = await Promise.all(
    [1, 2].map(() => say(customer, reply, 'When?', {id})),
  );
  assert.deepEqual(sent, [{id}, {id}]);
  await assertRefused(
    say(customer, reply, 'Where?', {id}),
    422,
    'idempotency_key_reused',
  );
  await say(designer, reply, 'Friday.');
  const {messages} = await firstAnswerOf(designer, question);
  assert.deepEqual(
    messages.map(({text}) => text),
    ['When?', 'Friday.'],
  );
});

test('a run of messages marks the thread unread and makes one notice, without its words', async () => {
  const {customer, designer, question, reply} = await startExchange(world);
  const unreadOf = async person =>
    (await person.get('/consultations/unread')).count;
  assert.deepEqual(
    [await unreadOf(customer), await unreadOf(designer)],
    [1, 0],
  );
  await customer.post(`/consultations/${question.id}/read`);
  assert.equal(await unreadOf(customer), 0);
  assert.ok((await itemsAt(customer, '/notices'))[0].readAt);

  await say(designer, reply, 'Secret one');
  await say(designer, reply, 'Secret two');
  assert.equal(await unreadOf(customer), 1);
  assert.deepEqual(await noticeKindsOf(customer), [
    'consultation_message',
    'consultation_answered',
  ]);
  await world.settle();
  const mails = world.mailbox.list(customer.email);
  assert.equal(mails.length, 2);
  assert.doesNotMatch(JSON.stringify(mails), /Secret|soft one/);
});

test('only she can close it, and then it can be read but not added to', async () => {
  const {customer, designer, question, reply} = await startExchange(world);
  const close = person => person.post(`/consultations/${question.id}/close`);
  await assertRefused(close(designer), 403, 'wrong_role');
  await assertRefused(close(await make.customer()), 404, 'not_found');
  assert.equal((await close(customer)).status, 'closed');

  const late = await make.designer();
  assert.equal(await isListedAt(late, OPEN, question), false);
  await assertRefused(answer(late, question), 409, 'consultation_closed');
  await assertRefused(
    say(designer, reply, 'Hello?'),
    409,
    'consultation_closed',
  );
  assert.equal((await firstAnswerOf(designer, question)).id, reply.id);
});

test('advice shows only while she allows it, as words alone and without her name', async () => {
  const customer = await make.customer({
    displayName: '민지',
    legalName: '박수연',
  });
  const [designer, reader] = [await make.designer(), await make.customer()];
  const question = await ask(customer, {
    ownPhotoIds: [(await customer.upload()).id],
  });
  const reply = await answer(designer, question, {
    text: '민지님, 잘 어울려요. 박수연 고객님으로 예약할게요.',
    suggestion: {
      serviceId: designer.services[0].id,
      price: 25_000,
      times: [at(2, '14:00')],
    },
  });
  await say(customer, reply, 'Thank you');
  const {id, createdAt} = question;
  const share = (person, isPublic) =>
    person.put(`/consultations/${id}/public`, {isPublic});
  const scrap = () => reader.put(`/scraps/consultation/${id}`);

  assert.deepEqual(await itemsAt(reader, '/advice'), []);
  await assertRefused(scrap(), 404, 'not_found');
  await assertRefused(share(reader, true), 404, 'not_found');

  await share(customer, true);
  const advice = {
    id,
    createdAt,
    question: QUESTION,
    answers: [
      {id: reply.id, text: '…님, 잘 어울려요. … 고객님으로 예약할게요.'},
    ],
  };
  assert.deepEqual(await itemsAt(reader, '/advice'), [advice]);
  assert.deepEqual(await reader.get(`/advice/${id}`), advice);
  assert.equal((await scrap()).target.question, QUESTION);
  await assertRefused(threadOf(reader, question), 403, 'consultation_private');

  await share(customer, false);
  await assertRefused(reader.get(`/advice/${id}`), 404, 'not_found');
  assert.equal((await itemsAt(reader, '/scraps'))[0].target, null);
});

test('advice loses the answer of a designer who leaves, and goes with its last one', async () => {
  const {customer, designer, question} = await startExchange(world, {
    draft: {isPublic: true},
  });
  const second = await make.designer();
  const {id} = await answer(second, question, {text: 'Try layers.'});
  const read = () => customer.get(`/advice/${question.id}`);

  await designer.post('/me/deletion');
  assert.deepEqual((await read()).answers, [{id, text: 'Try layers.'}]);
  await second.post('/me/deletion');
  await assertRefused(read(), 404, 'not_found');
});
