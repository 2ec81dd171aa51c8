import assert from 'node:assert/strict';
import {test} from 'node:test';
import {photoIdOf} from '@gyeol/domain/photos';
import {assertInvalid, assertRefused} from '../support/client.js';
import {COLOUR} from '../support/factories.js';
import {
  UNDER_19,
  assertHas,
  countNotices,
  detailedVisit,
  listed,
  statusOf,
} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger} = world;

const draftOf = ({designer, details: {photoIds, beforePhotoId}}) => ({
  title: 'Ash brown',
  serviceId: designer.services[0].id,
  photoIds,
  beforePhotoId,
});

const ask = async (visit, changes) =>
  (
    await visit.designer.post(`${visit.path}/publication`, {
      ...draftOf(visit),
      ...changes,
    })
  ).publication;

const asDraft = work => ({...work, photoIds: work.photoUrls.map(photoIdOf)});

const answer = (person, {id}, status) =>
  person.put(`/publications/${id}`, {status});

const worksOf = ({designer}) =>
  listed(stranger, `/designers/${designer.id}/portfolio`);

async function publishedVisit() {
  const visit = await detailedVisit(world);
  const publication = await ask(visit, {caption: 'Soft', thickness: 'fine'});
  assert.deepEqual(await worksOf(visit), []);
  await Promise.all(
    [1, 2, 3].map(() => answer(visit.customer, publication, 'agreed')),
  );
  const [id, ...more] = await worksOf(visit);
  assert.deepEqual(more, []);
  return {...visit, publication, work: await stranger.get(`/works/${id}`)};
}

async function assertTakenDown({work}) {
  for (const path of [
    `/works/${work.id}`,
    work.imageUrl,
    work.beforePhotoUrl,
  ]) {
    assert.equal(await statusOf(stranger, path), 404, path);
  }
}

test('what she agrees to goes up once, with her review, and another customer books that look', async () => {
  const {customer, designer, booking, publication, work} =
    await publishedVisit();
  const {photoUrls, beforePhotoUrl, ...words} = publication.work;
  assertHas(work, {...words, isVerified: true, review: null});
  assert.deepEqual(
    await stranger.get(work.imageUrl),
    await customer.get(photoUrls[0]),
  );
  assert.deepEqual(
    await stranger.get(work.beforePhotoUrl),
    await customer.get(beforePhotoUrl),
  );
  assert.doesNotMatch(
    JSON.stringify(work),
    new RegExp(`${customer.id}|${customer.displayName}|${booking.id}`),
  );

  const review = await customer.post(`/bookings/${booking.id}/review`, {
    rating: 4,
  });
  assert.equal((await stranger.get(`/works/${work.id}`)).review.id, review.id);
  const {look} = await make.booking(await make.customer(), designer, {
    portfolioItemId: work.id,
  });
  assert.deepEqual(look, {title: work.title, imageUrl: work.imageUrl});
});

test('withdrawing takes the work down for good, and leaves her own photos', async () => {
  const visit = await publishedVisit();
  await answer(visit.customer, visit.publication, 'refused');
  await world.settle();
  await assertTakenDown(visit);
  assert.equal(await statusOf(visit.customer, visit.record.photoUrl), 200);
  await assertRefused(
    answer(visit.customer, visit.publication, 'agreed'),
    409,
    'wrong_status',
  );
  await visit.designer.put(`${visit.path}/details`, {
    ...visit.details,
    beforePhotoId: null,
  });
  await assertRefused(ask(visit, {beforePhotoId: null}), 409, 'already_asked');
});

test('deleting the record, or a published photo from it, takes the work down', async () => {
  const deleted = await publishedVisit();
  await deleted.customer.delete(deleted.path);
  await assertTakenDown(deleted);

  const edited = await publishedVisit();
  const save = changes =>
    edited.designer.put(`${edited.path}/details`, {
      ...edited.details,
      ...changes,
    });
  await save({
    photoIds: [...edited.details.photoIds, (await edited.designer.upload()).id],
  });
  assert.deepEqual(await worksOf(edited), [edited.work.id]);
  assert.equal((await save({photoIds: []})).publication, null);
  await assertTakenDown(edited);
});

test('the mark cannot be claimed, nor kept on a work that is changed', async () => {
  const {designer, booking, work} = await publishedVisit();
  const claim = {isVerified: true, verifiedBookingId: booking.id};
  const own = await make.work(designer, claim);
  await designer.put(`/works/${own.id}`, {...asDraft(own), ...claim});
  assert.equal((await stranger.get(`/works/${own.id}`)).isVerified, false);
  await assertRefused(
    designer.put(`/works/${work.id}`, {...asDraft(work), title: 'Other'}),
    409,
    'verified_work_is_fixed',
  );
});

test('a record’s photos, and their published copies, serve no other work', async () => {
  const {designer, details, work} = await publishedVisit();
  for (const {photoIds} of [details, asDraft(work)]) {
    await assertRefused(
      make.work(designer, {photoIds}),
      403,
      'photo_unavailable',
    );
  }
  assert.equal(
    await statusOf(stranger, `/media/public/${details.photoIds[0]}`),
    403,
  );
});

test('a request shows only that visit’s photos and service, and only its two people act on it', async () => {
  const visit = await detailedVisit(world);
  const {designer} = visit;
  const {id} = await designer.upload();
  await assertInvalid(ask(visit, {photoIds: [id]}), 'photoIds');
  await assertInvalid(ask(visit, {beforePhotoId: id}), 'beforePhotoId');
  await assertInvalid(
    ask(visit, {serviceId: designer.services[1].id}),
    'serviceId',
  );
  await assertRefused(
    ask({...visit, designer: await make.designer()}),
    404,
    'not_found',
  );
  const publication = await ask(visit, {status: 'agreed'});
  await assertRefused(
    answer(designer, publication, 'agreed'),
    403,
    'wrong_role',
  );
  await assertRefused(
    answer(await make.moderator(), publication, 'agreed'),
    403,
    'wrong_role',
  );
  await assertRefused(
    answer(await make.customer(), publication, 'agreed'),
    404,
    'not_found',
  );
  assert.deepEqual(await worksOf(visit), []);
});

test('swapping the photos after asking voids the request', async () => {
  const visit = await detailedVisit(world);
  const publication = await ask(visit);
  await visit.designer.put(`${visit.path}/details`, {
    photoIds: [(await visit.designer.upload()).id],
  });
  await assertRefused(
    answer(visit.customer, publication, 'agreed'),
    404,
    'not_found',
  );
});

test('a verified work has the type of the visit, though the menu changed since', async () => {
  const visit = await detailedVisit(world);
  const {designer} = visit;
  const publication = await ask(visit);
  await designer.put(`/services/${designer.services[0].id}`, {
    ...COLOUR,
    type: 'perm',
  });
  await answer(visit.customer, publication, 'agreed');
  assert.deepEqual(await listed(designer, '/me/works', 'type'), ['colour']);
});

test('a customer under 19 is never asked', async () => {
  const customer = await make.customer(UNDER_19);
  const visit = await detailedVisit(world, {customer});
  assert.equal(visit.record.mayAskToPublish, false);
  await assertRefused(ask(visit), 403, 'adults_only');
  assert.equal(await countNotices(world, customer, 'publication_asked'), 0);
});
