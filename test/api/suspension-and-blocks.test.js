import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertRefused} from '../support/client.js';
import {answer, ask, say, startExchange} from '../support/consulting.js';
import {listen} from '../support/listen.js';
import {
  idsAt,
  isListedAt,
  itemsAt,
  mailSubjectsOf,
  signInAgain,
} from '../support/looking.js';
import {
  casePath,
  decide,
  hideByReports,
  report,
  targetOf,
} from '../support/moderating.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger, at} = world;
const moderator = await make.moderator();

test('suspending a designer shuts her out and cancels her bookings, until it is lifted', async t => {
  const [customer, designer] = [await make.customer(), await make.designer()];
  const past = await make.visit(customer, designer);
  const bookings = [
    await make.booking(customer, designer, {startsAt: at(2, '12:00')}),
    await make.request(customer, designer, {startsAt: at(3, '12:00')}),
  ];
  const socket = await listen(t, world, designer);
  const target = targetOf('designer', designer);
  await hideByReports(world, target);
  assert.equal(
    (await moderator.get(casePath(target))).author.futureBookings,
    2,
  );

  await decide(moderator, target, 'suspend', 'Took deposits');
  await assertRefused(designer.get('/me'), 401, 'signed_out');
  const subjects = await mailSubjectsOf(world, customer);
  assert.equal(
    subjects.filter(subject => subject === 'Your appointment was cancelled')
      .length,
    2,
  );
  assert.equal(await socket.closed, 'io server disconnect');
  const statuses = [past, ...bookings].map(
    async ({id}) => (await customer.get(`/bookings/${id}`)).status,
  );
  assert.deepEqual(await Promise.all(statuses), [
    'completed',
    'cancelled',
    'cancelled',
  ]);
  assert.equal(await isListedAt(stranger, '/designers', designer), false);
  assert.deepEqual(await idsAt(moderator, '/moderation/suspensions'), [
    designer.id,
  ]);

  const lift = () =>
    moderator.post(`/moderation/suspensions/${designer.id}/lift`, {
      reason: 'Repaid',
    });
  await lift();
  await assertRefused(lift(), 404, 'not_found');
  assert.ok(await isListedAt(stranger, '/designers', designer));
  assert.equal(
    (await mailSubjectsOf(world, designer))[0],
    'Your account is active again',
  );
  const log = await itemsAt(moderator, '/moderation/log');
  assert.deepEqual(
    log.map(({action, moderatorId, reason}) => [action, moderatorId, reason]),
    [
      ['lift', moderator.id, 'Repaid'],
      ['suspend', moderator.id, 'Took deposits'],
    ],
  );
});

test('a suspended person signs in only to read why, contact us or ask for deletion', async t => {
  const {customer, designer, question, reply} = await startExchange(world, {
    draft: {isPublic: true},
  });
  const target = targetOf('message', await say(customer, reply, 'You fool'));
  await report(designer, target);
  await decide(moderator, target, 'suspend', 'Insults');
  assert.equal(await isListedAt(designer, '/advice', question), false);
  assert.equal(
    await isListedAt(await make.designer(), '/consultations/open', question),
    false,
  );

  const her = await signInAgain(world, customer);
  assert.equal((await her.get('/me')).suspensionReason, 'Insults');
  for (const use of [
    () => her.get('/hair-records'),
    () => her.upload(),
    () => say(her, reply, 'Hello'),
    () => report(her, targetOf('answer', reply)),
    () => make.request(her, designer),
  ]) {
    await assertRefused(use(), 403, 'account_suspended');
  }
  await assert.rejects(listen(t, world, her), {message: 'account_suspended'});
  const {id} = await her.post('/tickets', {
    subject: 'Appeal',
    message: 'Sorry',
  });
  assert.deepEqual(await idsAt(her, '/tickets'), [id]);

  await her.post('/me/deletion');
  const back = await signInAgain(world, customer);
  assert.ok((await back.delete('/me/deletion')).suspendedAt);
});

for (const [side, otherSide] of [
  ['customer', 'designer'],
  ['designer', 'customer'],
]) {
  test(`a ${side}’s block stops new messages, answers and bookings both ways`, async () => {
    const exchange = await startExchange(world);
    const {customer, designer, reply} = exchange;
    const [blocker, blocked] = [exchange[side], exchange[otherSide]];
    const question = await ask(customer);
    const contacts = [
      () => say(customer, reply, 'Hello'),
      () => say(designer, reply, 'Hello'),
      () => ask(customer, {designerId: designer.id}),
      () =>
        designer.post(`/answers/${reply.id}/suggestions`, {
          serviceId: designer.services[0].id,
          price: 20_000,
          times: [at(4, '12:00')],
        }),
      () => make.request(customer, designer),
    ];

    await blocker.put(`/me/blocks/${blocked.id}`);
    await blocked.delete(`/me/blocks/${blocker.id}`);
    assert.deepEqual(await idsAt(blocker, '/me/blocks'), [blocked.id]);
    assert.deepEqual(await idsAt(blocked, '/me/blocks'), []);
    for (const contact of contacts) {
      await assertRefused(contact(), 403, 'blocked');
    }
    assert.equal(
      await isListedAt(designer, '/consultations/open', question),
      false,
    );
    await assertRefused(
      answer(designer, question),
      403,
      'consultation_private',
    );

    await blocker.delete(`/me/blocks/${blocked.id}`);
    for (const contact of [...contacts, () => answer(designer, question)]) {
      assert.ok((await contact()).id);
    }
  });
}
