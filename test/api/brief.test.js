import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, dayOf} from '@gyeol/domain/korean-time';
import {assertInvalid, assertRefused} from '../support/client.js';
import {
  FORMULA,
  MINUTES_A_DAY,
  assertHas,
  detailedVisit,
  listed,
  statusOf,
} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, day} = world;

const briefOf = (designer, {id}) =>
  designer.get(`/bookings/${id}/hair-profile`);
const share = (customer, {id}, choice) =>
  customer.put(`/bookings/${id}/sharing`, choice);
const bleachOn = date => ({type: 'bleach', date, place: 'home'});

test('saving part of a hair profile keeps the rest', async () => {
  const customer = await make.customer();
  const traits = {
    length: 'long',
    thickness: 'fine',
    volume: 'low',
    curl: 'wavy',
    scalp: 'dry',
    gender: 'female',
  };
  await customer.put('/me/hair-profile', traits);
  assertHas(await customer.put('/me/hair-profile', {curl: null}), {
    ...traits,
    curl: null,
  });
  await assertInvalid(
    customer.put('/me/hair-profile', {length: 'fine'}),
    'length',
  );
});

test('she adds and deletes her own treatments, dated up to today in Korea', async () => {
  const customer = await make.customer();
  for (const date of [day(1), '2026-02-30']) {
    await assertInvalid(
      customer.post('/me/treatments', bleachOn(date)),
      'date',
    );
  }
  const {id, date} = await customer.post('/me/treatments', bleachOn(day()));
  assert.equal(date, day());
  await assertRefused(
    (await make.customer()).delete(`/me/treatments/${id}`),
    404,
    'not_found',
  );
  await customer.delete(`/me/treatments/${id}`);
  assert.deepEqual((await customer.get('/me/hair-profile')).treatments, []);
});

test('only the designer of a confirmed, shared booking reads the brief, and she sees who looked', async () => {
  const customer = await make.customer();
  const designer = await make.designer();
  const booking = await make.request(customer, designer, {profileShared: true});
  const views = `/bookings/${booking.id}/profile-views`;
  await assertRefused(briefOf(designer, booking), 403, 'booking_not_confirmed');
  await designer.post(`/bookings/${booking.id}/confirm`);
  await assertRefused(
    briefOf(await make.designer(), booking),
    403,
    'profile_not_shared',
  );
  await assertRefused(
    briefOf(await make.moderator(), booking),
    403,
    'wrong_role',
  );
  assert.deepEqual(await listed(customer, views), []);

  const briefs = await Promise.all(
    Array.from({length: 8}, () => briefOf(designer, booking)),
  );
  assert.equal(briefs[0].allergies, null);
  assert.deepEqual(await listed(customer, views, 'designerName'), [
    designer.displayName,
  ]);
  await world.advance(11);
  await briefOf(designer, booking);
  assert.equal((await listed(customer, views)).length, 2);
  assert.equal(await statusOf(await make.customer(), views), 404);

  await share(customer, booking, {profileShared: false});
  await assertRefused(briefOf(designer, booking), 403, 'profile_not_shared');
});

test('sharing ends with the booking, or 24 hours after its end time', async () => {
  const customer = await make.customer();
  const designer = await make.designer();
  const shared = [customer, designer, {profileShared: true}];
  const completed = await make.visit(...shared);
  const cancelled = await make.booking(...shared);
  await designer.post(`/bookings/${cancelled.id}/cancel`, {reason: 'Ill'});
  for (const ended of [completed, cancelled]) {
    await assertRefused(briefOf(designer, ended), 403, 'sharing_ended');
  }
  const forgotten = await make.booking(...shared);
  const minutesToEnd =
    (Date.parse(forgotten.endsAt) - world.ctx.clock.now()) / MINUTE;
  await world.advance(minutesToEnd + MINUTES_A_DAY - 5);
  assert.equal((await briefOf(designer, forgotten)).userId, customer.id);
  await world.advance(5);
  await assertRefused(briefOf(designer, forgotten), 403, 'sharing_ended');
});

test('the day flags an allergy note and recent bleach only once she shares', async () => {
  const customer = await make.customer();
  const designer = await make.designer();
  const {date} = await customer.post('/me/treatments', bleachOn(day(-90)));
  await customer.post('/me/treatments', {...bleachOn(day(-400)), type: 'perm'});
  await customer.put('/me/allergies', {text: 'PPD', consent: true});
  const booking = await make.booking(customer, designer);
  const path = `/schedule/days/${dayOf(booking.startsAt)}/cautions`;
  assert.deepEqual((await designer.get(path)).items, []);
  await share(customer, booking, {profileShared: true});
  assert.deepEqual((await designer.get(path)).items, [
    {bookingId: booking.id, hasAllergyNote: true, bleachedOn: date},
  ]);
  assert.deepEqual((await briefOf(designer, booking)).recentChemicalWork, [
    {type: 'bleach', date},
  ]);
});

test('a second designer sees a formula and its photos only while she shares her records', async () => {
  const {customer, designer, path, record} = await detailedVisit(world);
  const {ownPhotoUrls} = await customer.patch(path, {
    ownNote: 'Too dear',
    ownPhotoIds: [(await customer.upload()).id],
  });
  const second = await make.designer();
  const booking = await make.booking(customer, second);
  async function seen() {
    const {body} = await second.send(
      'GET',
      `/bookings/${booking.id}/hair-profile`,
    );
    assert.doesNotMatch(JSON.stringify(body), /Too dear|price/);
    assert.equal(await statusOf(second, path), 404);
    assert.equal(await statusOf(second, ownPhotoUrls[0]), 403);
    return [
      JSON.stringify(body).includes(FORMULA.shades),
      await statusOf(second, record.photoUrl),
      await statusOf(second, record.beforePhotoUrl),
    ];
  }
  const nothing = [false, 403, 403];
  const everything = [true, 200, 200];
  assert.deepEqual(await seen(), nothing);
  for (const [profileShared, recordsShared, wanted] of [
    [true, true, everything],
    [true, undefined, nothing],
    [false, true, nothing],
    [true, true, everything],
  ]) {
    await share(customer, booking, {profileShared, recordsShared});
    assert.deepEqual(await seen(), wanted);
  }
  await second.post(`/bookings/${booking.id}/cancel`, {reason: 'Ill'});
  assert.deepEqual(await seen(), nothing);

  const again = await make.booking(customer, designer, {profileShared: true});
  assert.equal((await briefOf(designer, again)).records[0].id, record.id);
});
