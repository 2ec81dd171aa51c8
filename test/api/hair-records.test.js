import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayOf} from '@gyeol/domain/korean-time';
import {completeService} from '../../server/workflows/complete-service.js';
import {assertInvalid, assertRefused} from '../support/client.js';
import {COLOUR, CUT} from '../support/factories.js';
import {
  FORMULA,
  MINUTES_A_DAY,
  assertHas,
  colourVisit,
  countNotices,
  detailedVisit,
  listed,
  statusOf,
} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make} = world;

const treatmentsOf = async customer =>
  (await customer.get('/me/hair-profile')).treatments;
const treatmentTypesOf = async customer =>
  (await treatmentsOf(customer)).map(({type}) => type).sort();

async function startedVisit() {
  const customer = await make.customer();
  const designer = await make.designer({menu: [COLOUR, CUT]});
  const work = await make.work(designer);
  const booking = await make.booking(customer, designer, {
    serviceIds: designer.services.map(({id}) => id),
    portfolioItemId: work.id,
  });
  await world.advance(MINUTES_A_DAY);
  const complete = () => designer.post(`/bookings/${booking.id}/complete`);
  return {customer, designer, work, booking, complete};
}

test('racing completions make one record of the visit, with one notice', async () => {
  const {customer, designer, work, booking, complete} = await startedVisit();
  const results = await Promise.allSettled(Array.from({length: 6}, complete));
  assert.deepEqual(
    results.filter(
      ({reason}) => reason && reason.problem.code !== 'wrong_status',
    ),
    [],
  );
  const {items} = await customer.get('/hair-records');
  assert.equal(items.length, 1);
  assertHas(items[0], {
    visitedAt: booking.startsAt,
    designerName: designer.displayName,
    salonName: 'Salon Bom',
    services: booking.services,
    serviceTypes: ['colour', 'cut'],
    price: COLOUR.price + CUT.price,
    look: {title: work.title, imageUrl: work.imageUrl},
  });
  assert.equal(await countNotices(world, customer, 'record_saved'), 1);
  assert.deepEqual(await treatmentTypesOf(customer), ['colour', 'cut']);
  const [{date, note}] = await treatmentsOf(customer);
  assert.deepEqual([date, note], [dayOf(booking.startsAt), '']);
});

test('a visit whose record cannot be written is not completed', async () => {
  const {customer, designer, booking, complete} = await startedVisit();
  const alter = change =>
    world.ctx.db.$client.query(`alter table hair_records ${change}`);
  await alter('add constraint refuse_all check (false) not valid');
  await assert.rejects(
    completeService(world.ctx, designer, booking.id),
    ({cause}) => cause.constraint === 'refuse_all',
  );
  await alter('drop constraint refuse_all');
  assert.equal(
    (await customer.get(`/bookings/${booking.id}`)).status,
    'confirmed',
  );
  assert.ok((await complete()).recordId);
});

test('details are taken as designers type them, and bleach reaches her profile', async () => {
  const {customer, designer, path} = await colourVisit(world);
  const save = formulas => designer.put(`${path}/details`, {formulas});
  await save({
    colour: {
      shades: ' 7N ',
      developer: '６ %',
      minutes: '35분',
      bleachRounds: '2회',
    },
    cut: {guard: ''},
  });
  assert.deepEqual((await customer.get(path)).formulas, {
    colour: {shades: '7N', developer: 6, minutes: 35, bleachRounds: 2},
  });
  assert.deepEqual(await treatmentTypesOf(customer), ['bleach', 'colour']);
  await assertInvalid(
    save({colour: {developer: 40}}),
    'formulas.colour.developer',
  );
  await assertInvalid(save({perm: {rodSize: 12}}), 'formulas.perm');
  await save({colour: FORMULA});
  assert.deepEqual(await treatmentTypesOf(customer), ['colour']);
});

test('details can be added for 7 days, and only a change shows as edited', async () => {
  const {designer, path, details, record} = await detailedVisit(world);
  const save = notes => designer.put(`${path}/details`, {...details, notes});
  assert.deepEqual([record.editedAt, (await save()).editedAt], [null, null]);
  await assertRefused(
    (await make.designer()).put(`${path}/details`, {}),
    404,
    'not_found',
  );
  await world.advance(7 * MINUTES_A_DAY - 5);
  assert.ok((await save('Cool water')).editedAt);
  await world.advance(6);
  await assertRefused(save('Too late'), 409, 'record_is_final');
});

test('Same as last time offers only what this visit can save', async () => {
  const {customer, designer, complete} = await startedVisit();
  const {recordId} = await complete();
  await designer.put(`/hair-records/${recordId}/details`, {
    formulas: {colour: FORMULA, cut: {lengthOff: 3}},
    nextVisitWeeks: 6,
  });
  const {path, booking} = await colourVisit(world, {customer, designer});
  const saved = await designer.put(
    `${path}/details`,
    (await designer.get(path)).lastTime,
  );
  assert.deepEqual(
    [saved.formulas, saved.nextVisitWeeks],
    [{colour: FORMULA}, 6],
  );

  const elsewhere = await colourVisit(world, {customer});
  assert.equal((await elsewhere.designer.get(elsewhere.path)).lastTime, null);
  assert.deepEqual(await listed(customer, '/hair-records'), [
    elsewhere.booking.recordId,
    booking.recordId,
    recordId,
  ]);
  assert.deepEqual(await listed(customer, '/hair-records?type=cut'), [
    recordId,
  ]);
});

test('her own note, photos and outcome are hers alone', async () => {
  const {customer, designer, path, record} = await detailedVisit(world);
  await customer.patch(path, {
    ownNote: 'Stung a bit',
    ownPhotoIds: [(await customer.upload()).id],
  });
  const {ownNote, ownPhotoUrls} = await customer.patch(path, {
    outcome: 'irritated',
  });
  assert.equal(ownNote, 'Stung a bit');
  assert.deepEqual(await designer.get(path), record);
  assert.equal(await statusOf(customer, ownPhotoUrls[0]), 200);
  assert.equal(await statusOf(designer, ownPhotoUrls[0]), 403);
  const other = await make.customer();
  for (const method of ['get', 'patch', 'delete']) {
    await assertRefused(other[method](path), 404, 'not_found');
  }
});

for (const keepTreatment of [true, false]) {
  test(`deleting a record removes it for everyone and ${keepTreatment ? 'keeps' : 'drops'} the bare entry`, async () => {
    const {customer, designer, booking, path, record} =
      await detailedVisit(world);
    const review = await customer.post(`/bookings/${booking.id}/review`, {
      rating: 4,
    });
    await customer.delete(`${path}?keepTreatment=${keepTreatment}`);
    const paths = [
      path,
      record.photoUrl,
      record.beforePhotoUrl,
      `/bookings/${booking.id}`,
      `/reviews/${review.id}`,
    ];
    for (const person of [customer, designer]) {
      assert.deepEqual(
        await Promise.all(paths.map(each => statusOf(person, each))),
        [404, 404, 404, 200, 200],
      );
    }
    await designer.send('POST', `/bookings/${booking.id}/complete`);
    assert.deepEqual(await listed(customer, '/hair-records'), []);
    assert.deepEqual(
      await treatmentTypesOf(customer),
      keepTreatment ? ['colour'] : [],
    );
  });
}
