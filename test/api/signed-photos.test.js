import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {photoIdOf} from '@gyeol/domain/photos';
import {assertRefused} from '../support/client.js';
import {
  answer,
  ask,
  askAboutWork,
  askWithPhotos,
  firstAnswerOf,
  instantPreview,
  startExchange,
  threadOf,
} from '../support/consulting.js';
import {
  applyForApproval,
  casePath,
  decide,
  hideByReports,
  report,
  targetOf,
} from '../support/moderating.js';
import {addStyle} from '../support/styles.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile({preview: instantPreview()});
const {make, stranger} = world;
const moderator = await make.moderator();

const linksOf = ({ownPhotoUrls, referencePhotoUrl}) => ({
  own: ownPhotoUrls[0],
  reference: referencePhotoUrl,
});

async function startWithPreview(draft) {
  const exchange = await startExchange(world, {
    asking: askWithPhotos,
    draft,
    answerDraft: {withPreview: true},
  });
  await world.settle();
  const {previewImageUrl} = await firstAnswerOf(
    exchange.customer,
    exchange.question,
  );
  return {
    ...exchange,
    links: {...linksOf(exchange.question), preview: previewImageUrl},
  };
}

// The names of the copied links that work for her. Every other must give 403,
// and she must get a fresh link for exactly the same photos.
async function fetchableBy(person, links) {
  const names = [];
  for (const [name, link] of Object.entries(links)) {
    const {status} = await person.send('GET', link);
    const renewal = await person.send('GET', `/media/${photoIdOf(link)}/link`);
    assert.ok([200, 403].includes(status), `${name} gave ${status}`);
    assert.equal(renewal.status === 200, status === 200, name);
    if (status === 200) {
      names.push(name);
    }
  }
  return names.join(' ');
}

test('who may fetch own, reference, preview and licence photos', async () => {
  const {customer, designer, question, links} = await startWithPreview({
    isPublic: true,
  });
  const rival = await make.designer();
  await answer(rival, question);
  const applicant = await make.designer({
    profile: {verificationStatus: 'pending'},
  });
  links.licence = (await applyForApproval(applicant)).licencePhotoUrl;
  const hidden = await make.designer();
  await hideByReports(world, targetOf('designer', hidden));

  for (const [who, person, allowed] of [
    ['the customer', customer, 'own reference preview'],
    ['the preview’s designer', designer, 'own reference preview'],
    ['another who answered', rival, 'own reference'],
    ['an approved designer', await make.designer(), 'own'],
    ['a hidden designer', hidden, ''],
    ['a pending designer', applicant, 'licence'],
    ['a moderator', moderator, 'licence'],
    ['another customer', await make.customer(), ''],
    ['someone signed out', stranger, ''],
  ]) {
    assert.equal(await fetchableBy(person, links), allowed, who);
  }
});

test('a question to one designer shows its photos to her alone, before she answers', async () => {
  const [target, other] = [await make.designer(), await make.designer()];
  const question = await askWithPhotos(await make.customer(), {
    designerId: target.id,
  });
  const links = linksOf(await threadOf(target, question));
  assert.equal(await fetchableBy(target, links), 'own reference');
  assert.equal(await fetchableBy(other, links), '');
});

test('a minor’s photos show to a designer only once she has answered', async () => {
  const question = await askWithPhotos(
    await make.customer({birthDate: '2011-03-01'}),
  );
  const designer = await make.designer();
  assert.deepEqual(linksOf(await threadOf(designer, question)), {
    own: undefined,
    reference: null,
  });
  assert.equal(await fetchableBy(designer, linksOf(question)), '');
  await answer(designer, question);
  assert.equal(await fetchableBy(designer, linksOf(question)), 'own reference');
});

test('closing a question ends the view of designers who did not answer', async () => {
  const [customer, designer] = [await make.customer(), await make.designer()];
  const question = await askWithPhotos(customer);
  assert.equal((await threadOf(designer, question)).referencePhotoUrl, null);
  await customer.post(`/consultations/${question.id}/close`);
  assert.equal(await fetchableBy(designer, linksOf(question)), '');
});

test('a moderator sees own photos and previews while reported, and never the reference', async () => {
  const {customer, designer, question, reply, links} = await startWithPreview();
  for (const [reporter, target, name] of [
    [designer, targetOf('consultation', question), 'own'],
    [customer, targetOf('answer', reply), 'preview'],
  ]) {
    await report(reporter, target);
    assert.equal(await fetchableBy(moderator, links), name);
    const {content} = await moderator.get(casePath(target));
    assert.deepEqual(content.photoUrls.map(photoIdOf), [
      photoIdOf(links[name]),
    ]);
    await decide(moderator, target, 'dismiss');
    assert.equal(await fetchableBy(moderator, links), '');
  }
});

test('a moderator’s own report opens no photo to her', async () => {
  const {question, links} = await startWithPreview({isPublic: true});
  const target = targetOf('consultation', question);
  await report(moderator, target);
  assert.equal(await fetchableBy(moderator, links), '');
  assert.deepEqual(
    (await moderator.get(casePath(target))).content.photoUrls,
    [],
  );
});

test('a removed question or answer loses its pictures', async () => {
  const {customer, designer, question, reply, links} = await startWithPreview();
  for (const [reporter, target] of [
    [customer, targetOf('answer', reply)],
    [designer, targetOf('consultation', question)],
  ]) {
    await report(reporter, target);
    await decide(moderator, target, 'remove');
  }
  for (const link of Object.values(links)) {
    await assertRefused(customer.get(link), 404, 'not_found');
  }
  assert.deepEqual((await threadOf(customer, question)).ownPhotoUrls, []);
});

test('a link is never cached, ends after 10 minutes, and can be renewed', async () => {
  const customer = await make.customer();
  const link = (await askWithPhotos(customer)).referencePhotoUrl;
  await world.advance(9);
  const {status, headers} = await customer.send('GET', link);
  assert.deepEqual([status, headers.get('cache-control')], [200, 'no-store']);
  await world.advance(1);
  await assertRefused(customer.get(link), 403, 'link_expired');
  await assertRefused(
    customer.get(link.replace('expires=', 'expires=9')),
    403,
    'photo_private',
  );
  const {url} = await customer.get(`/media/${photoIdOf(link)}/link`);
  assert.equal((await customer.send('GET', url)).status, 200);
});

test('a reference has no other address, and cannot be attached to anything else', async () => {
  const [customer, designer] = [await make.customer(), await make.designer()];
  const visit = await make.visit(customer, designer);
  const question = await askWithPhotos(customer, {designerId: designer.id});
  const photoId = photoIdOf(question.referencePhotoUrl);
  const photoIds = [photoId];

  for (const door of ['public', 'private', 'signed']) {
    await assertRefused(
      customer.get(`/media/${door}/${photoId}`),
      403,
      'photo_private',
    );
  }
  for (const attach of [
    () => customer.post(`/bookings/${visit.id}/review`, {rating: 5, photoIds}),
    () => customer.put(`/lookbook/${randomUUID()}`, {photoId}),
    () => ask(customer, {ownPhotoIds: photoIds}),
    () => designer.put(`/hair-records/${visit.recordId}/details`, {photoIds}),
    () => make.work(designer, {photoIds}),
  ]) {
    await assertRefused(attach(), 403, 'photo_unavailable');
  }
});

test('a style or her own lookbook picture becomes a private copy that outlives the item', async () => {
  const customer = await make.customer();
  const style = await addStyle(moderator);
  const item = await customer.put(`/lookbook/${randomUUID()}`, {
    photoId: (await customer.upload()).id,
  });
  const fromLookbook = {reference: {lookbookItemId: item.id}};
  await assertRefused(
    ask(await make.customer(), fromLookbook),
    403,
    'photo_unavailable',
  );

  const pictures = [
    await customer.get(style.imageUrl),
    await customer.get(item.imageUrl),
  ];
  const questions = [
    await ask(customer, {reference: {styleId: style.id}}),
    await ask(customer, fromLookbook),
  ];
  await customer.delete(`/lookbook/${item.id}`);
  await world.advance(1);
  assert.deepEqual(
    await Promise.all(
      questions.map(asked => customer.get(asked.referencePhotoUrl)),
    ),
    pictures,
  );
});

test('a reference taken from a work goes when the work does', async () => {
  const [customer, designer] = [await make.customer(), await make.designer()];
  const work = await make.work(designer);
  const question = await askAboutWork(customer, work);
  await world.advance(1);
  assert.equal((await threadOf(customer, question)).hasReference, true);

  await designer.delete(`/works/${work.id}`);
  await world.advance(1);
  assert.equal((await threadOf(customer, question)).hasReference, false);
  await assertRefused(
    customer.get(question.referencePhotoUrl),
    404,
    'not_found',
  );
});
