import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {createDiskFiles} from '../../server/providers/disk-files.js';
import {connectS3, createS3Files} from '../../server/providers/s3-files.js';

const {TEST_S3_URL} = process.env;

async function checkContract(t, files) {
  const key = `${randomUUID()}-full.webp`;
  const bytes = randomBytes(300_000);
  const read = async range => buffer(await files.open(key, range));

  await t.test('what was put comes back whole, with its size', async () => {
    await files.put(key, bytes);
    assert.equal(await files.sizeOf(key), bytes.length);
    assert.deepEqual(await read(), bytes);
  });

  await t.test('a range includes both of its ends', async () => {
    for (const [start, end] of [
      [0, 0],
      [10, 99],
      [299_990, 299_999],
    ]) {
      assert.deepEqual(
        await read({start, end}),
        bytes.subarray(start, end + 1),
      );
    }
  });

  await t.test('a second put replaces the first', async () => {
    await files.put(key, new Uint8Array([1, 2, 3]));
    assert.deepEqual([...(await read())], [1, 2, 3]);
  });

  await t.test(
    'a removed file does not open, and may be removed again',
    async () => {
      await files.remove(key);
      await assert.rejects(files.open(key));
      await assert.rejects(files.sizeOf(key));
      await files.remove(key);
    },
  );
}

test('a folder keeps the file store’s contract', async t => {
  const folder = await mkdtemp(path.join(tmpdir(), 'gyeol-files-'));
  t.after(() => rm(folder, {recursive: true}));
  await checkContract(t, createDiskFiles(folder));
});

test(
  'an S3-compatible bucket keeps the file store’s contract',
  {skip: !TEST_S3_URL && 'set TEST_S3_URL to http://key:secret@host:port'},
  async t => {
    const {origin, username, password} = new URL(TEST_S3_URL);
    const store = {
      endpoint: origin,
      region: 'us-east-1',
      bucket: `gyeol-test-${randomUUID()}`,
      accessKeyId: decodeURIComponent(username),
      secretAccessKey: decodeURIComponent(password),
    };
    const s3 = connectS3(store);
    await s3.createBucket({Bucket: store.bucket});
    t.after(() => s3.deleteBucket({Bucket: store.bucket}));
    await checkContract(t, createS3Files(store));
    await assert.rejects(
      createS3Files({...store, secretAccessKey: 'wrong'}).put(
        'key',
        Buffer.from('bytes'),
      ),
      {name: 'SignatureDoesNotMatch'},
    );
  },
);
