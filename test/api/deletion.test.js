import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {createSmtpMailer} from '../../server/providers/smtp-mailer.js';
import {mailFarewell} from '../../server/workflows/purge-accounts.js';
import {assertRefused} from '../support/client.js';
import {startExchange, threadOf} from '../support/consulting.js';
import {publishVisit} from '../support/exercise-everything.js';
import {listen} from '../support/listen.js';
import {
  isListedAt,
  itemsAt,
  mailSubjectsOf,
  signInAgain,
} from '../support/looking.js';
import {decide, hideByReports, targetOf} from '../support/moderating.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger, at} = world;

const WEEK = 7 * 24 * 60;

const undo = async person =>
  (await signInAgain(world, person)).delete('/me/deletion');

test('a request hides a designer, cancels her bookings with notice and ends her sign-ins', async t => {
  const [customer, designer] = [await make.customer(), await make.designer()];
  const {id} = await make.booking(customer, designer, {
    startsAt: at(2, '12:00'),
  });
  const socket = await listen(t, world, designer);
  assert.deepEqual(await designer.get('/me/deletion'), {futureBookings: 1});

  await designer.post('/me/deletion');
  await assertRefused(designer.get('/me'), 401, 'signed_out');
  assert.equal(
    (await mailSubjectsOf(world, customer))[0],
    'Your appointment was cancelled',
  );
  assert.equal(await socket.closed, 'io server disconnect');
  assert.equal((await customer.get(`/bookings/${id}`)).status, 'cancelled');
  assert.equal(await isListedAt(stranger, '/designers', designer), false);

  await undo(designer);
  assert.ok(await isListedAt(stranger, '/designers', designer));
});

test('a customer is hidden at once, and undoing within 7 days brings everything back', async () => {
  const people = await startExchange(world, {draft: {isPublic: true}});
  const {customer, designer, question} = people;
  const {booking, published} = await publishVisit(world, people);
  await customer.post(`/bookings/${booking.id}/review`, {rating: 5});
  const profile = `/designers/${designer.id}`;
  const sightings = async () => [
    await isListedAt(designer, '/advice', question),
    await isListedAt(designer, '/consultations', question),
    await isListedAt(stranger, `${profile}/portfolio`, published),
    (await itemsAt(stranger, `${profile}/reviews`))[0].authorName !== null,
  ];

  await customer.post('/me/deletion');
  assert.deepEqual(await sightings(), [false, false, false, false]);

  await world.advance(WEEK - 2);
  const her = await signInAgain(world, customer);
  assert.ok(her.deletionRequestedAt);
  await assertRefused(threadOf(her, question), 403, 'account_leaving');
  await her.delete('/me/deletion');
  await world.advance(5);
  assert.deepEqual(await sightings(), [true, true, true, true]);
  assert.equal((await itemsAt(her, '/hair-records')).length, 1);
});

test('dismissing reports does not bring back a work that shows someone who is leaving', async () => {
  const people = {
    customer: await make.customer(),
    designer: await make.designer(),
  };
  const {published} = await publishVisit(world, people);
  const isShown = () =>
    isListedAt(
      stranger,
      `/designers/${people.designer.id}/portfolio`,
      published,
    );
  await hideByReports(world, targetOf('work', published));
  await people.customer.post('/me/deletion');
  await decide(await make.moderator(), targetOf('work', published), 'dismiss');
  assert.equal(await isShown(), false);
  await undo(people.customer);
  assert.equal(await isShown(), true);
});

test('asking twice keeps the first date, and a visit left open does not stop the purge', async () => {
  const [customer, designer] = [await make.customer(), await make.designer()];
  const {id} = await make.booking(customer, designer);
  await world.ctx.clock.advance(24 * 60);
  await designer.post('/me/deletion');
  await world.ctx.clock.advance(WEEK - 60);
  await (await signInAgain(world, designer)).post('/me/deletion');
  await world.advance(60);
  assert.equal(
    (await mailSubjectsOf(world, designer))[0],
    'Your Gyeol account is deleted',
  );
  assert.equal((await customer.get(`/bookings/${id}`)).status, 'cancelled');
});

test('the last mail is retried for a busy mailbox, and given up for one that is gone', async t => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, session, refuse) =>
      refuse(
        Object.assign(new Error('No'), {
          responseCode: address.startsWith('gone') ? 550 : 451,
        }),
      ),
  }).listen(0, '127.0.0.1');
  await once(smtp, 'listening');
  t.after(() => smtp.close());
  const mailer = createSmtpMailer({
    url: `smtp://127.0.0.1:${smtp.address().port}`,
    from: 'hello@gyeol.example',
  });
  const mail = name =>
    mailFarewell({mailer}, {email: `${name}@test.example`, language: 'ko'});
  await assert.rejects(mail('busy'), {responseCode: 451});
  await assert.doesNotReject(mail('gone'));
});
