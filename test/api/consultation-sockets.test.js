import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  answer,
  ask,
  askWithPhotos,
  instantPreview,
  say,
  startExchange,
} from '../support/consulting.js';
import {listen} from '../support/listen.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile({preview: instantPreview()});
const {make, at} = world;

const roomOf = ({id}) => `consultation:${id}`;

async function enter(t, person, question) {
  const socket = await listen(t, world, person);
  assert.deepEqual(await socket.join(roomOf(question)), {ok: true});
  return socket;
}

test('a socket connects only with a live token', async t => {
  for (const token of [undefined, 'stale']) {
    await assert.rejects(listen(t, world, {token}), {message: 'signed_out'});
  }
});

test('a room admits the customer and her answering designers alone', async t => {
  const {customer, designer, question} = await startExchange(world, {
    draft: {isPublic: true},
  });
  await enter(t, customer, question);
  await enter(t, designer, question);
  await enter(t, designer, await ask(customer, {designerId: designer.id}));
  for (const role of ['customer', 'designer', 'moderator']) {
    const socket = await listen(t, world, await make[role]());
    assert.deepEqual(await socket.join(roomOf(question)), {
      ok: false,
      code: 'consultation_private',
    });
  }
});

test('a room that is not a consultation is refused', async t => {
  const socket = await listen(t, world, await make.customer());
  const other = await make.customer();
  for (const [room, code] of [
    [`user:${other.id}`, 'not_found'],
    [roomOf(other), 'not_found'],
    ['consultation:7', 'invalid_input'],
    [null, 'not_found'],
  ]) {
    assert.deepEqual(await socket.join(room), {ok: false, code});
  }
});

test('events carry ids and status alone, and a rival in the room hears none', async t => {
  const {
    customer,
    designer: rival,
    question,
  } = await startExchange(world, {asking: askWithPhotos});
  await world.settle();
  const designer = await make.designer();
  const hers = await enter(t, customer, question);
  const rivals = await enter(t, rival, question);

  const reply = await answer(designer, question, {withPreview: true});
  const designers = await enter(t, designer, question);
  await world.settle();
  const message = await say(customer, reply, 'How much?');
  const suggestion = await designer.post(`/answers/${reply.id}/suggestions`, {
    serviceId: designer.services[0].id,
    price: 25_000,
    times: [at(2, '14:00')],
  });
  await hers.until('preview:status', 2);
  for (const name of ['message:new', 'suggestion:new']) {
    await Promise.all([hers.until(name), designers.until(name)]);
  }
  await customer.post(`/consultations/${question.id}/close`);
  await Promise.all(
    [hers, designers, rivals].map(socket =>
      socket.until('consultation:changed'),
    ),
  );

  const ids = {consultationId: question.id, answerId: reply.id};
  const events = [
    ['answer:new', ids],
    ['preview:status', {...ids, status: 'generating'}],
    ['preview:status', {...ids, status: 'ready'}],
    ['message:new', {...ids, messageId: message.id}],
    ['suggestion:new', {...ids, suggestionId: suggestion.id}],
    ['consultation:changed', {consultationId: question.id}],
  ];
  const inRoom = ({heard}) => heard.filter(([name]) => name !== 'notice:new');
  // Events pass through a pool of connections, so they may overtake each other.
  assert.deepEqual(new Set(inRoom(hers)), new Set(events));
  assert.deepEqual(
    new Set(inRoom(designers).slice(-4)),
    new Set(events.slice(-4)),
  );
  assert.deepEqual(rivals.heard, events.slice(-1));
  assert.doesNotMatch(JSON.stringify(hers.heard), /soft one|How much/);
});

test('an answer reaches her as a notice when she is not in the room', async t => {
  const customer = await make.customer();
  const socket = await listen(t, world, customer);
  const question = await ask(customer);
  await answer(await make.designer({displayName: 'Bora'}), question);
  await world.settle();
  await socket.until('notice:new');
  assert.deepEqual(
    socket.heard.map(([, {subjectId, title}]) => [subjectId, title]),
    [[question.id, 'Bora answered your question']],
  );
});
