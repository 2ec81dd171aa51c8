import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {photoIdOf} from '@gyeol/domain/photos';
import {LOOKS, videoPath} from '../../server/catalogue/looks.js';
import {loadStarterStyles} from '../../server/features/styles/load-starter-styles.js';
import {assertInvalid, assertRefused, fileForm} from '../support/client.js';
import {STYLE, addStyle} from '../support/styles.js';
import {assertHas, listed, statusOf} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger} = world;
const moderator = await make.moderator();
const VIDEO = await readFile(videoPath(LOOKS[0].name));

const setVideo = ({id}, bytes = VIDEO) =>
  moderator.put(`/styles/${id}/video`, fileForm(bytes, 'clip.mp4'));

test('recommendations follow her profile and say why; without one, only the trend counts', async () => {
  await addStyle(moderator, {
    title: 'His',
    genderFit: 'male',
    tags: ['length:medium'],
  });
  await addStyle(moderator, {title: 'Anyone’s', tags: ['thickness:medium']});
  await addStyle(moderator, {
    title: 'Hers',
    genderFit: 'female',
    tags: ['length:medium'],
  });
  const customer = await make.customer({gender: 'female'});
  const path = '/styles/recommended';
  assert.equal((await customer.get(path)).profile, null);
  assert.deepEqual(await listed(customer, path, 'score'), [0, 0, 0]);

  await customer.put('/me/hair-profile', {length: 'medium'});
  assert.deepEqual(await listed(customer, path, 'title'), [
    'Hers',
    'Anyone’s',
    'His',
  ]);
  assert.deepEqual(await listed(customer, path, 'score'), [3, 2, 1]);
  assert.deepEqual((await customer.get(path)).items[0].why, {
    fitsGender: true,
    tags: ['length:medium'],
    trend: 0,
  });
});

test('only a moderator adds, edits and retires styles, and each change shows at once', async () => {
  const {id, imageUrl, videoUrl} = await setVideo(await addStyle(moderator));
  const path = `/styles/${id}`;
  const photoIds = [photoIdOf(imageUrl)];
  assert.equal(await statusOf(stranger, imageUrl), 200);
  await moderator.put(path, {...STYLE, photoIds, title: 'Renamed'});
  assertHas(await stranger.get(path), {title: 'Renamed', videoUrl});
  await assertInvalid(
    moderator.put(path, {...STYLE, photoIds, tags: ['medium']}),
    'tags.0',
  );

  for (const isRetired of [true, false]) {
    await moderator.put(`${path}/retired`, {isRetired});
    assert.equal(await statusOf(stranger, path), isRetired ? 404 : 200);
    assert.equal(await statusOf(stranger, videoUrl), isRetired ? 404 : 200);
    assert.equal((await listed(stranger, '/styles')).includes(id), !isRetired);
    assert.ok((await listed(moderator, '/moderation/styles')).includes(id));
    assert.equal((await moderator.get(`/moderation${path}`)).id, id);
  }

  const designer = await make.designer();
  for (const [method, address] of [
    ['post', '/styles'],
    ['put', path],
    ['put', `${path}/video`],
    ['put', `${path}/retired`],
    ['get', '/moderation/styles'],
  ]) {
    await assertRefused(designer[method](address), 403, 'wrong_role');
  }
});

test('a video must be an MP4, and a replaced one is removed', async () => {
  const style = await setVideo(await addStyle(moderator));
  await assertRefused(setVideo(style, 'not a film'), 415, 'video_type');
  const sizeOnDisk = () =>
    world.ctx.files.sizeOf(`${style.videoUrl.split('/').at(-1)}.mp4`);
  assert.equal(await sizeOnDisk(), VIDEO.length);
  const {videoUrl} = await setVideo(style);
  await world.settle();
  assert.deepEqual(await stranger.get(videoUrl), VIDEO);
  await assert.rejects(sizeOnDisk(), {code: 'ENOENT'});
});

test('videos answer range requests', async () => {
  const {videoUrl} = await setVideo(await addStyle(moderator));
  const read = range => stranger.send('GET', videoUrl, undefined, {range});
  const last = VIDEO.length - 1;
  for (const [range, start, end] of [
    ['0-1', 0, 1],
    ['0-', 0, last],
    ['1000-1999', 1000, 1999],
    ['-500', last - 499, last],
    [`${last}-99999999`, last, last],
  ]) {
    const {status, headers, body} = await read(`bytes=${range}`);
    assert.deepEqual(
      [status, headers.get('content-range')],
      [206, `bytes ${start}-${end}/${VIDEO.length}`],
    );
    assert.ok(body.equals(VIDEO.subarray(start, end + 1)), range);
  }
  for (const range of ['nonsense', 'bytes=0-1,50-60']) {
    const {status, headers, body} = await read(range);
    assert.deepEqual(
      [status, headers.get('accept-ranges'), body.length],
      [200, 'bytes', VIDEO.length],
    );
  }
  const beyond = await read(`bytes=${VIDEO.length}-`);
  assert.deepEqual(
    [beyond.status, beyond.headers.get('content-range')],
    [416, `bytes */${VIDEO.length}`],
  );
});

test('the starter catalogue loads once, and a second load leaves a retired look alone', async () => {
  assert.equal(await loadStarterStyles(world.ctx), 48);
  assert.deepEqual(
    await listed(stranger, '/styles/video-categories', 'category'),
    ['cut', 'perm', 'colour', 'care'],
  );
  const path = '/styles?category=care&withVideo=true';
  const {items} = await stranger.get(path);
  assert.equal(await statusOf(stranger, items[0].imageUrl), 200);
  assert.equal(await statusOf(stranger, items[0].videoUrl), 200);
  await moderator.put(`/styles/${items[0].id}/retired`, {isRetired: true});
  assert.equal(await loadStarterStyles(world.ctx), 0);
  assert.deepEqual(await listed(stranger, path), [items[1].id, items[2].id]);
});
