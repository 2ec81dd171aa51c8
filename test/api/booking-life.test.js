import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {DAY, after, before} from '@gyeol/domain/korean-time';
import {setProfile} from '../../server/features/designers/change-designer.js';
import {assertInvalid, assertRefused} from '../support/client.js';
import {PERM} from '../support/factories.js';
import {createStoppedClock} from '../support/stopped-clock.js';
import {worldForFile} from '../support/world-for-file.js';
import {WORLD_START} from '../support/world.js';

const clock = createStoppedClock();
const world = await worldForFile({clock});
const {make, at, day} = world;

// Each test starts with a request for 14:00–16:00, two days ahead.
let customer, designer, booking;
beforeEach(async () => {
  clock.set(WORLD_START);
  customer = await make.customer();
  designer = await make.designer({menu: [PERM]});
  booking = await make.request(customer, designer, {startsAt: at(2, '14:00')});
});

const act = (person, action, body) =>
  person.post(`/bookings/${booking.id}/${action}`, body);
const moveTo = startsAt => act(customer, 'reschedule', {startsAt});
const read = ({id} = booking) => customer.get(`/bookings/${id}`);
const timesToMoveTo = () =>
  customer.get(
    `/bookings/${booking.id}/free-times?from=${day(2)}&to=${day(2)}`,
  );
const rivalAsks = async startsAt =>
  make.request(await make.customer(), designer, {startsAt});
const assertFree = async startsAt =>
  assert.equal((await rivalAsks(startsAt)).status, 'pending');
const listed = async (person, view) =>
  (await person.get(`/bookings?view=${view}`)).items.map(({id}) => id);

test('each step records who took it and when, and cannot be taken twice', async () => {
  await clock.advance(5);
  const {steps} = await act(designer, 'confirm');
  assert.deepEqual(
    steps.map(step => [step.action, step.by, step.at]),
    [
      ['request', 'customer', at(0, '11:10')],
      ['confirm', 'designer', at(0, '11:15')],
    ],
  );
  await assertRefused(act(designer, 'confirm'), 409, 'wrong_status');
  await assertRefused(act(designer, 'decline'), 409, 'wrong_status');
});

test('only its two sides can see or change a booking, each in her role', async () => {
  await assertRefused(act(customer, 'confirm'), 403, 'wrong_role');
  await assertRefused(act(await make.designer(), 'confirm'), 404, 'not_found');
  const other = await make.customer();
  await assertRefused(other.get(`/bookings/${booking.id}`), 404, 'not_found');
  for (const action of ['cancel', 'reschedule']) {
    await assertRefused(
      act(other, action, {startsAt: at(3, '14:00')}),
      404,
      'not_found',
    );
  }
});

test('an unanswered request lapses after 24 hours, and frees its time', async () => {
  assert.equal(booking.respondBy, at(1, '11:10'));
  await world.advance(24 * 60 - 1);
  assert.equal((await read()).status, 'pending');
  await clock.advance(1);
  await assertRefused(act(designer, 'confirm'), 409, 'request_lapsed');
  await world.advance(0);
  assert.equal((await read()).status, 'declined');
  await assertFree(booking.startsAt);
});

test('a request for today is the most urgent, and lapses at its start', async () => {
  const soon = await make.request(customer, designer, {
    startsAt: at(0, '13:00'),
  });
  assert.deepEqual(await listed(designer, 'pending'), [soon.id, booking.id]);
  await world.advance(110);
  assert.deepEqual(await listed(customer, 'past'), [soon.id]);
  assert.deepEqual(await listed(customer, 'upcoming'), [booking.id]);
});

for (const [action, status] of [
  ['cancel', 'cancelled'],
  ['reschedule', 'pending'],
]) {
  test(`she may ${action} until exactly 3 hours before, and not after`, async () => {
    await act(designer, 'confirm');
    const body = {startsAt: at(3, '14:00')};
    const lastMoment = at(2, '11:00');
    clock.set(after(lastMoment, 1));
    await assertRefused(act(customer, action, body), 409, 'too_late_to_change');
    await assertRefused(timesToMoveTo(), 409, 'too_late_to_change');
    assert.equal((await read()).designer.phone, '023330101');
    clock.set(lastMoment);
    assert.equal((await act(customer, action, body)).status, status);
    await assertFree(booking.startsAt);
  });
}

test('a pending request can be withdrawn a minute before its start', async () => {
  booking = await make.request(customer, designer, {startsAt: at(0, '13:00')});
  clock.set(at(0, '12:59'));
  assert.equal((await act(customer, 'cancel')).status, 'cancelled');
});

test('declining frees the time', async () => {
  assert.equal((await act(designer, 'decline')).status, 'declined');
  await assertFree(booking.startsAt);
});

test('the designer cancels only with a reason, which frees the time', async () => {
  await act(designer, 'confirm');
  await assertInvalid(act(designer, 'cancel', {reason: ' '}), 'reason');
  await act(designer, 'cancel', {reason: 'Flu'});
  assert.equal((await read()).steps.at(-1).reason, 'Flu');
  await assertFree(booking.startsAt);
});

test('14:00–16:00 can move to 14:30, and needs confirming afresh', async () => {
  await act(designer, 'confirm');
  await clock.advance(60);
  assert.ok((await timesToMoveTo()).days[0].times.includes(at(2, '14:30')));
  const moved = await moveTo(at(2, '14:30'));
  assert.deepEqual(
    [moved.status, moved.endsAt, moved.respondBy],
    ['pending', at(2, '16:30'), at(1, '12:10')],
  );
  await assertFree(at(2, '12:30'));
  await act(designer, 'confirm');
  assert.equal((await moveTo(at(2, '14:30'))).status, 'confirmed');
});

test('when the new time cannot be had, the old one stands', async () => {
  const confirmed = await act(designer, 'confirm');
  await rivalAsks(at(2, '16:00'));
  await make.request(customer, await make.designer(), {
    startsAt: at(2, '11:00'),
  });
  await assertRefused(moveTo(at(2, '14:30')), 409, 'slot_taken');
  await assertRefused(moveTo(at(2, '10:00')), 409, 'visits_overlap');
  await assertRefused(moveTo(at(2, '19:00')), 409, 'time_not_offered');
  assert.deepEqual(await read(), confirmed);
  await assertRefused(rivalAsks(at(2, '14:00')), 409, 'slot_taken');
});

test('a hidden designer offers no time to move to', async () => {
  await setProfile(world.ctx.db, designer.id, {moderation: 'hidden'});
  await assertRefused(timesToMoveTo(), 404, 'designer_unavailable');
  await assertRefused(moveTo(at(3, '14:00')), 404, 'designer_unavailable');
});

test('a visit is completed or missed only from its start, and makes one record', async () => {
  await act(designer, 'confirm');
  clock.set(before(booking.startsAt, 1));
  await assertRefused(act(designer, 'complete'), 409, 'not_started');
  await assertRefused(act(designer, 'no-show'), 409, 'not_started');
  clock.set(booking.startsAt);
  const taps = await Promise.allSettled([
    act(designer, 'complete'),
    act(designer, 'complete'),
  ]);
  assert.deepEqual(
    taps.map(tap => tap.value?.status ?? tap.reason.problem.code).sort(),
    ['completed', 'wrong_status'],
  );
  assert.equal((await customer.get('/hair-records')).items.length, 1);
});

test('a mistaken no-show can become completed for 7 days', async () => {
  await act(designer, 'confirm');
  clock.set(booking.endsAt);
  await act(designer, 'no-show');
  clock.set(after(booking.endsAt, 7 * DAY + 1));
  await assertRefused(act(designer, 'complete'), 409, 'no_show_is_final');
  clock.set(after(booking.endsAt, 7 * DAY));
  assert.ok((await act(designer, 'complete')).recordId);
});
