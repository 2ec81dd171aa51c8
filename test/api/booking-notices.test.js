import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {sql} from 'drizzle-orm';
import {assertRefused} from '../support/client.js';
import {createRecordingPush} from '../support/recording-push.js';
import {createStoppedClock} from '../support/stopped-clock.js';
import {worldForFile} from '../support/world-for-file.js';

const clock = createStoppedClock();
const world = await worldForFile({clock, createPush: createRecordingPush});
const {make, at, ctx} = world;

let customer, designer;
beforeEach(async () => {
  await world.settle();
  customer = await make.customer({displayName: 'Hana'});
  designer = await make.designer({displayName: 'Seoyeon', language: 'ko'});
});

const pushesTo = ({id}) => ctx.push.sent.filter(({userId}) => userId === id);
const mailsTo = ({email}) => world.mailbox.list(email).toReversed();
const subjectsTo = person => mailsTo(person).map(({subject}) => subject);
const inboxOf = async person =>
  (await person.get('/notices')).items.toReversed();
const kindsOf = notices =>
  notices.map(({kind}) => kind.replace('booking_', ''));
const book = () => make.booking(customer, designer, {startsAt: at(2, '14:00')});
const remindersSent = () => ({
  pushes: kindsOf(pushesTo(customer)).filter(kind => kind === 'reminder')
    .length,
  mails: subjectsTo(customer).filter(subject => subject.includes('coming up'))
    .length,
});

async function delivered(change) {
  const answer = await change;
  await world.advance(1);
  return answer;
}

test('each step reaches the other side by inbox, push and mail, in her language', async () => {
  const {id} = await delivered(
    make.request(customer, designer, {startsAt: at(2, '14:00')}),
  );
  await delivered(designer.post(`/bookings/${id}/confirm`));
  await delivered(
    customer.post(`/bookings/${id}/reschedule`, {startsAt: at(3, '15:00')}),
  );
  await delivered(
    designer.post(`/bookings/${id}/decline`, {reason: 'Away then'}),
  );
  const second = await delivered(make.request(customer, designer));
  await delivered(customer.post(`/bookings/${second.id}/cancel`));

  for (const [person, kinds] of [
    [customer, ['confirmed', 'declined']],
    [designer, ['requested', 'moved', 'requested', 'cancelled']],
  ]) {
    assert.deepEqual(kindsOf(await inboxOf(person)), kinds);
    assert.deepEqual(kindsOf(pushesTo(person)), kinds);
    assert.equal(mailsTo(person).length, kinds.length);
  }
  assert.match(
    mailsTo(designer)[0].text,
    /^Hana님이 예약을 요청했어요\nCut · 1월 16일 \(토\) 14:00\n1월 15일 \(금\) 11:10까지/,
  );
  assert.match(
    mailsTo(customer)[1].text,
    /^Seoyeon declined your request\nCut · Sun 17 Jan, 15:00\n“Away then”/,
  );
  assert.match(
    mailsTo(customer)[0].attachments[0].text,
    /DTSTART:20270116T050000Z\s+DTEND:20270116T060000Z/,
  );
});

test('both sides hear of a lapse, and nobody of a refused request', async () => {
  const {startsAt} = await make.request(customer, designer);
  await assertRefused(
    make.request(await make.customer(), designer, {startsAt}),
    409,
    'slot_taken',
  );
  await world.advance(24 * 60);
  assert.deepEqual(kindsOf(await inboxOf(customer)), ['lapsed']);
  assert.deepEqual(kindsOf(await inboxOf(designer)), ['requested', 'lapsed']);
});

test('reading the inbox leaves unread what came later, and other people’s', async () => {
  await delivered(book());
  const [{createdAt}] = await inboxOf(designer);
  await make.request(customer, designer);
  assert.deepEqual(await designer.get('/notices/unread'), {count: 2});
  await designer.post('/notices/read', {upTo: createdAt});
  assert.deepEqual(await designer.get('/notices/unread'), {count: 1});
  assert.deepEqual(await customer.get('/notices/unread'), {count: 1});
});

test('a muted topic still refreshes her screens, and mail can be switched off alone', async () => {
  await customer.patch('/me', {mutedTopics: ['bookings']});
  await designer.patch('/me', {wantsEmail: false});
  const {id} = await delivered(make.request(customer, designer));
  await delivered(designer.post(`/bookings/${id}/confirm`));
  assert.deepEqual(
    [customer, designer].flatMap(pushesTo).map(({title}) => title),
    [undefined, 'Hana님이 예약을 요청했어요'],
  );
  assert.deepEqual([customer, designer].flatMap(mailsTo), []);
});

test('one reminder comes the day before, however many servers sweep', async () => {
  await book();
  clock.set(at(1, '13:59'));
  await world.advance(0);
  assert.deepEqual(remindersSent(), {pushes: 0, mails: 0});
  await clock.advance(1);
  await Promise.all([world.jobs.sweep(), world.jobs.sweep()]);
  await world.advance(1);
  assert.deepEqual(remindersSent(), {pushes: 1, mails: 1});
});

for (const action of ['cancel', 'reschedule']) {
  test(`a reminder already queued is dropped by a ${action}`, async () => {
    const {id} = await book();
    clock.set(at(1, '14:00'));
    await world.jobs.sweep();
    await delivered(
      customer.post(`/bookings/${id}/${action}`, {startsAt: at(5, '14:00')}),
    );
    assert.deepEqual(remindersSent(), {pushes: 0, mails: 0});
  });
}

test('a cancelled visit has no reminder, and a moved one only that of its new time', async () => {
  await customer.post(`/bookings/${(await book()).id}/cancel`);
  const {id} = await book();
  const startsAt = at(4, '17:00');
  await customer.post(`/bookings/${id}/reschedule`, {startsAt});
  await designer.post(`/bookings/${id}/confirm`);
  for (const dayBefore of [at(1, '14:00'), at(3, '17:00')]) {
    clock.set(dayBefore);
    await world.advance(0);
  }
  const reminders = (await inboxOf(customer)).filter(
    ({kind}) => kind === 'booking_reminder',
  );
  assert.deepEqual(
    reminders.map(({details}) => details.startsAt),
    [startsAt],
  );
});

test('when mail and push fail, the booking stands and its mail comes later, once', async t => {
  for (const sender of [ctx.mailer, ctx.push]) {
    t.mock.method(sender, 'send', () => Promise.reject(new Error('down')));
  }
  assert.equal((await delivered(book())).status, 'confirmed');
  assert.deepEqual(kindsOf(await inboxOf(customer)), ['confirmed']);
  assert.deepEqual(mailsTo(customer), []);

  t.mock.restoreAll();
  await ctx.db.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())`);
  await world.settle();
  assert.deepEqual(subjectsTo(customer), [
    'Seoyeon confirmed your appointment',
  ]);
});

for (const sender of ['mailer', 'push']) {
  test(`bookings go through while the ${sender} hangs`, async t => {
    let release;
    const released = new Promise(resolve => (release = resolve));
    const isHanging = new Promise(resolve =>
      t.mock.method(ctx[sender], 'send', () => {
        resolve();
        return released;
      }),
    );
    t.after(() => {
      release();
      return world.jobs.stop();
    });
    await world.jobs.start();
    const {id} = await make.request(customer, designer);
    await isHanging;
    assert.equal(
      (await designer.post(`/bookings/${id}/confirm`)).status,
      'confirmed',
    );
    assert.equal((await book()).status, 'confirmed');
  });
}
