import assert from 'node:assert/strict';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {
  mkdir,
  mkdtemp,
  readFile,
  readdir,
  rename,
  rm,
  unlink,
  writeFile,
} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {test} from 'node:test';
import {createFiles} from '../../src/device/files.js';

const HEADERS = {Authorization: 'Bearer hers'};

// Like react-native-blob-util, it writes whatever arrives straight to the path.
const blobUtilOn = DocumentDir => ({
  fs: {
    dirs: {DocumentDir},
    exists: async path => existsSync(path),
    ls: readdir,
    mv: rename,
    unlink,
  },
  config: ({path}) => ({
    async fetch(method, url, headers) {
      const {status, body} = await fetch(url, {method, headers});
      await mkdir(dirname(path), {recursive: true});
      await writeFile(path, body);
      return {info: () => ({status})};
    },
  }),
});

async function startPhone(t) {
  const home = await mkdtemp(join(tmpdir(), 'gyeol-files-'));
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => {
    server.close().closeAllConnections();
    return rm(home, {recursive: true});
  });
  const files = createFiles(blobUtilOn(home));
  const keep = id =>
    files.keep(id, `http://127.0.0.1:${server.address().port}`, HEADERS);

  // `answer` plays the server once the request has reached it.
  const download = (id, answer = res => res.end('whole')) =>
    Promise.all([
      keep(id),
      once(server, 'request').then(([req, res]) => answer(res, req)),
    ]);
  return {files, keep, download, onDisk: () => readdir(join(home, 'pictures'))};
}

test('a picture is fetched once with the token, and found again', async t => {
  const {files, keep, download} = await startPhone(t);
  await files.keepOnly(['bob']);
  assert.equal(await files.find('bob'), null);

  await download('bob', async (res, req) => {
    await keep('bob');
    res.end(req.headers.authorization);
  });
  await keep('bob');

  assert.equal(
    await readFile(new URL(await files.find('bob')), 'utf8'),
    HEADERS.Authorization,
  );
});

test('neither half a picture nor a refusal is kept, and a later try succeeds', async t => {
  const {download, onDisk} = await startPhone(t);

  await assert.rejects(
    download('bob', res =>
      res
        .writeHead(200, {'Content-Length': 100})
        .write('half', () => res.destroy()),
    ),
  );
  assert.deepEqual(await onDisk(), []);
  await assert.rejects(
    download('bob', res => res.writeHead(404).end('{}')),
    /404/,
  );
  assert.deepEqual(await onDisk(), []);

  await download('bob');
  assert.deepEqual(await onDisk(), ['bob.webp']);
});

test('pictures that have left her lists are removed', async t => {
  const {files, download, onDisk} = await startPhone(t);
  await download('bob');
  await download('perm');

  await Promise.all([files.keepOnly(['perm']), files.keepOnly(['perm'])]);

  assert.deepEqual(await onDisk(), ['perm.webp']);
});

test('a picture that arrives after sign-out is not kept', async t => {
  const {files, download, onDisk} = await startPhone(t);

  await download('bob', async res => {
    await files.keepOnly([]);
    res.end('whole');
  });

  assert.deepEqual(await onDisk(), []);
});
