import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {readFile, readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {MOST_UPLOAD_BYTES, PHOTO_SIZES} from '@gyeol/domain/photos';
import sharp from 'sharp';
import {mediaFolderOf} from '../../dev/settings.js';
import {media} from '../../server/db/schema/media.js';
import {
  assertInvalid,
  assertRefused,
  fileForm,
  fixturePath,
} from '../support/client.js';
import {MINUTES_A_DAY, statusOf} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger} = world;
const owner = await make.customer();
await owner.upload();

const FILES = {
  HEIC: await readFile(fixturePath('portrait-12mp.heic')),
  JPEG: await readFile(fixturePath('sideways-with-gps.jpg')),
  PNG: await readFile(fixturePath('portrait.png')),
};

const upload = (bytes, name) => owner.post('/media', fileForm(bytes, name));

const blank = (width, height, background = 'red') =>
  sharp({create: {width, height, channels: 4, background}});

async function stored() {
  const names = await readdir(mediaFolderOf(world.databaseUrl), {
    recursive: true,
  });
  return {
    rows: await world.ctx.db.$count(media),
    files: names.filter(name => name.includes('.')).length,
  };
}

async function assertLeavesNothing(bytes, status, code) {
  const before = await stored();
  await assertRefused(upload(bytes, 'photo.jpg'), status, code);
  assert.deepEqual(await stored(), before);
}

for (const [format, bytes] of Object.entries(FILES)) {
  test(`a ${format} is kept upright, whole and without metadata, whatever its name`, async () => {
    const photo = await upload(bytes, 'notes.txt');
    assert.ok(photo.height > photo.width);
    for (const [size, side] of Object.entries(PHOTO_SIZES)) {
      const served = await owner.get(`${photo.url}?size=${size}`);
      const {width, height, exif, xmp, iptc, icc} =
        await sharp(served).metadata();
      assert.equal(height, Math.min(side, photo.height));
      assert.ok(Math.abs(width - (height * photo.width) / photo.height) <= 1);
      assert.equal(exif ?? xmp ?? iptc ?? icc, undefined);
      assert.ok(size === 'full' || served.length <= 40_000);
    }
  });

  test(`a ${format} that is cut short is refused and leaves nothing`, async () => {
    for (const length of [100, bytes.length / 2, bytes.length - 200]) {
      await assertLeavesNothing(
        bytes.subarray(0, length),
        422,
        'photo_damaged',
      );
    }
  });
}

test('a sideways JPEG is turned the way its camera said', async () => {
  const {orientation, exif} = await sharp(FILES.JPEG).metadata();
  assert.ok(orientation === 6 && exif);
  const {url, width, height} = await upload(FILES.JPEG);
  const wanted = await sharp(FILES.JPEG)
    .rotate(90)
    .resize(width, height)
    .raw()
    .toBuffer();
  const served = await sharp(await owner.get(`${url}?size=full`))
    .raw()
    .toBuffer();
  const difference = served.reduce(
    (sum, value, index) => sum + Math.abs(value - wanted[index]),
    0,
  );
  assert.ok(difference / served.length < 4);
});

test('a photo full of fine detail still has a grid picture of 40 KB or less', async () => {
  const raw = {width: 900, height: 900, channels: 3};
  const grain = createHash('shake128', {outputLength: 900 * 900 * 3}).digest();
  const {url} = await upload(await sharp(grain, {raw}).png().toBuffer());
  const {length} = await owner.get(url);
  assert.ok(length <= 40_000, `${length} bytes`);
});

test('grey, 16-bit, CMYK, transparent and very thin pictures keep their colour', async () => {
  for (const [image, red] of [
    [blank(40, 60, '#808080').toColourspace('b-w').png(), 128],
    [blank(40, 60, '#808080').toColourspace('rgb16').png(), 128],
    [blank(40, 60, '#808080').toColourspace('cmyk').jpeg(), 128],
    [blank(40, 60, '#00000000').png(), 255],
    [blank(20_000, 1).png(), 255],
  ]) {
    const {url} = await upload(await image.toBuffer());
    const [served] = await sharp(await owner.get(url))
      .raw()
      .toBuffer();
    assert.ok(Math.abs(served - red) < 20, `${served} for ${red}`);
  }
});

test('10 MB is taken, and one byte more is refused and leaves nothing', async () => {
  const padded = length => Buffer.concat([FILES.JPEG], length);
  assert.ok((await upload(padded(MOST_UPLOAD_BYTES))).id);
  await assertLeavesNothing(
    padded(MOST_UPLOAD_BYTES + 1),
    413,
    'file_too_large',
  );
  await assertLeavesNothing(
    padded(MOST_UPLOAD_BYTES * 2),
    413,
    'file_too_large',
  );
});

test('too many pixels are refused in each format and leave nothing', async () => {
  const heic = Buffer.from(FILES.HEIC);
  for (const {index} of heic.toString('latin1', 0, 4096).matchAll(/ispe/g)) {
    heic.writeUInt32BE(8000, index + 8);
    heic.writeUInt32BE(7000, index + 12);
  }
  for (const bytes of [
    heic,
    await blank(8000, 7000).jpeg({optimiseCoding: false}).toBuffer(),
    await blank(8000, 7000).png({compressionLevel: 1}).toBuffer(),
  ]) {
    await assertLeavesNothing(bytes, 422, 'photo_too_many_pixels');
  }
});

test('what is not a JPEG, PNG or HEIC is refused and leaves nothing', async () => {
  for (const bytes of [
    '',
    'a shopping list',
    '%PDF-1.7',
    '<svg width="9" height="9"/>',
    await blank(9, 9).gif().toBuffer(),
    await blank(9, 9).webp().toBuffer(),
  ]) {
    await assertLeavesNothing(bytes, 415, 'photo_type');
  }
  await assertInvalid(owner.post('/media', new FormData()), 'file');
  await assertInvalid(owner.post('/media', {file: 'photo.jpg'}), 'file');
});

test('an upload is private until its owner attaches it to something public', async () => {
  const designer = await make.designer();
  const {id, url} = await designer.upload();
  assert.equal(await statusOf(designer, url), 200);
  assert.equal(await statusOf(owner, url), 403);
  assert.equal(await statusOf(stranger, url), 401);
  assert.equal(await statusOf(stranger, `/media/public/${id}`), 403);
  await assertRefused(
    make.work(await make.designer(), {photoIds: [id]}),
    403,
    'photo_unavailable',
  );
  await assertRefused(stranger.upload(), 401, 'signed_out');

  await make.work(designer, {photoIds: [id]});
  assert.equal(await statusOf(stranger, `/media/public/${id}`), 200);
});

test('unattached uploads are swept after a day, files and all', async () => {
  const work = await make.work(await make.designer());
  await world.advance(MINUTES_A_DAY);
  const before = await stored();
  const {url} = await owner.upload();
  await world.advance(MINUTES_A_DAY - 5);
  assert.equal(await statusOf(owner, url), 200);
  await world.advance(5);
  assert.equal(await statusOf(owner, url), 404);
  assert.deepEqual(await stored(), before);
  assert.equal(await statusOf(stranger, work.imageUrl), 200);
});
