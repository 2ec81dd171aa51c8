import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertInvalid, assertRefused} from '../support/client.js';
import {CUT, PERM} from '../support/factories.js';
import {listed, statusOf} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const {make, stranger} = await worldForFile();

const titlesOf = (designer, query = '') =>
  listed(stranger, `/designers/${designer.id}/portfolio?${query}`, 'title');

test('a work shows before and after, its hair and today’s price, and feeds search', async () => {
  const designer = await make.designer();
  const {id, serviceId} = await make.work(designer, {
    beforePhotoId: (await designer.upload()).id,
    styleTags: ['hime-cut'],
    thickness: 'fine',
  });
  await designer.put(`/services/${serviceId}`, {...CUT, price: 35_000});
  const work = await stranger.get(`/works/${id}`);
  assert.deepEqual([work.thickness, work.service.price], ['fine', 35_000]);
  assert.equal(await statusOf(stranger, work.beforePhotoUrl), 200);
  const customer = await make.customer();
  const search = () => listed(customer, '/designers?q=히메컷&regionCode=11440');
  assert.deepEqual(await search(), [designer.id]);

  await designer.delete(`/works/${id}`);
  assert.deepEqual(await search(), []);
  for (const path of [`/works/${id}`, work.imageUrl, work.beforePhotoUrl]) {
    assert.equal(await statusOf(stranger, path), 404);
  }
});

test('the grid filters by type and hair, and keeps the designer’s order', async () => {
  const designer = await make.designer({menu: [CUT, PERM]});
  const {id} = await make.work(designer, {
    title: 'A',
    thickness: 'fine',
    curl: 'wavy',
  });
  await make.work(designer, {title: 'B', thickness: 'fine', curl: 'coily'});
  await make.work(designer, {title: 'C', serviceId: designer.services[1].id});
  assert.deepEqual(await titlesOf(designer, 'type=perm'), ['C']);
  assert.deepEqual(await titlesOf(designer, 'thickness=fine&curl=wavy'), ['A']);
  for (const [to, order] of [
    ['later', 'CBA'],
    ['earlier', 'CAB'],
    ['first', 'ACB'],
    ['earlier', 'ACB'],
    ['later', 'CAB'],
    ['last', 'CBA'],
  ]) {
    await designer.post(`/works/${id}/move`, {to});
    assert.deepEqual(await titlesOf(designer), [...order]);
  }
});

test('a work needs a title, one to five photos and a service of her own', async () => {
  const designer = await make.designer();
  for (const [field, value] of [
    ['title', '  '],
    ['photoIds', []],
    ['photoIds', Array.from({length: 6}, () => randomUUID())],
    ['serviceId', (await make.designer()).services[0].id],
  ]) {
    await assertInvalid(make.work(designer, {[field]: value}), field);
  }
  assert.deepEqual(await titlesOf(designer), []);
});

test('only its designer changes a work, and a replaced photo goes', async () => {
  const designer = await make.designer();
  const other = await make.designer();
  const {id, serviceId, imageUrl} = await make.work(designer);
  const draft = {
    title: 'Renamed',
    serviceId,
    photoIds: [(await designer.upload()).id],
  };
  await assertRefused(other.put(`/works/${id}`, draft), 404, 'not_found');
  await assertRefused(
    other.post(`/works/${id}/move`, {to: 'last'}),
    404,
    'not_found',
  );
  await assertRefused(other.delete(`/works/${id}`), 404, 'not_found');
  await assertRefused(
    designer.put(`/works/${id}`, {...draft, photoIds: [randomUUID()]}),
    403,
    'photo_unavailable',
  );
  assert.equal(await statusOf(stranger, imageUrl), 200);

  await designer.put(`/works/${id}`, draft);
  assert.deepEqual(await titlesOf(designer), ['Renamed']);
  assert.equal(await statusOf(stranger, imageUrl), 404);
});

test('a designer awaiting approval previews works that nobody else can open', async () => {
  const designer = await make.designer({
    profile: {verificationStatus: 'pending'},
  });
  const {id} = await make.work(designer);
  for (const path of [`/works/${id}`, `/designers/${designer.id}/portfolio`]) {
    assert.equal(await statusOf(designer, path), 200);
    assert.equal(await statusOf(stranger, path), 404);
  }
});
