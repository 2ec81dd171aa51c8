import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, instantAt} from '@gyeol/domain/korean-time';
import {setProfile} from '../../server/features/designers/change-designer.js';
import {
  MINUTES_A_DAY,
  assertHas,
  colourVisit,
  countNotices,
} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, ctx} = world;

const dueIn = async ({designer, path}, nextVisitWeeks) =>
  (await designer.put(`${path}/details`, {nextVisitWeeks})).dueOn;

const advanceTo = (day, hour) =>
  world.advance((instantAt(day, hour * 60) - ctx.clock.now()) / MINUTE);

const remindersOf = ({customer}) => countNotices(world, customer, 'visit_due');

test('a visit that falls due brings one notice, in the morning', async () => {
  const visit = await colourVisit(world);
  const dueOn = await dueIn(visit, 4);
  await advanceTo(dueOn, 1);
  assert.equal(await remindersOf(visit), 0);
  await advanceTo(dueOn, 9.5);
  assert.equal(await remindersOf(visit), 1);
  await world.advance(MINUTES_A_DAY);
  assert.equal(await remindersOf(visit), 1);
});

test('no notice comes once she has booked or been again', async () => {
  const booked = await colourVisit(world);
  const returned = await colourVisit(world);
  await dueIn(booked, 1);
  const dueOn = await dueIn(returned, 1);
  const {id} = await make.booking(booked.customer, booked.designer, {
    startsAt: world.at(12, '14:00'),
  });
  await colourVisit(world, {customer: returned.customer});
  await advanceTo(dueOn, 12);
  assert.deepEqual(
    [await remindersOf(booked), await remindersOf(returned)],
    [0, 0],
  );
  assert.equal((await booked.customer.get('/me/next-visit')).booking.id, id);
  assert.deepEqual(await returned.customer.get('/me/next-visit'), {
    booking: null,
    due: null,
  });
});

test('a due day that is corrected after its notice is announced afresh', async () => {
  const visit = await colourVisit(world);
  await advanceTo(await dueIn(visit, 1), 9.5);
  await advanceTo(await dueIn(visit, 10), 9.5);
  assert.equal(await remindersOf(visit), 2);
});

test('Home offers a time for a due visit only while its designer can be booked', async () => {
  const visit = await colourVisit(world);
  const dueOn = await dueIn(visit, 1);
  const readDue = async () => (await visit.customer.get('/me/next-visit')).due;
  assert.ok((await readDue()).nextFreeAt);
  await setProfile(ctx.db, visit.designer.id, {moderation: 'hidden'});
  assertHas(await readDue(), {dueOn, nextFreeAt: null});
});
