import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import sharp from 'sharp';
import {createImageEditPreview} from '../../server/providers/image-edit-preview.js';

const plain = (width, height, background) =>
  sharp({create: {width, height, background, channels: 3}});

const photos = {
  ownPhoto: await plain(600, 800, 'red').webp().toBuffer(),
  referencePhoto: await plain(500, 500, 'blue').webp().toBuffer(),
};
const picture = await plain(96, 128, 'green').png().toBuffer();

const replyWith = bytes =>
  JSON.stringify({data: [{b64_json: Buffer.from(bytes).toString('base64')}]});

async function startMock(t, answer) {
  const calls = [];
  const server = createServer(async (req, res) => {
    const {url, headers} = req;
    const form = await new Response(await buffer(req), {headers}).formData();
    calls.push({url, headers, form});
    answer(res);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  const generate = (settings, signal = t.signal) =>
    createImageEditPreview({url, ...settings}).generate({...photos, signal});
  return {url, calls, generate};
}

test('her photo and the reference go as PNG, and the picture comes back', async t => {
  const {calls, generate} = await startMock(t, res =>
    res.end(replyWith(picture)),
  );
  assert.deepEqual(await generate({model: 'edit', apiKey: 'key'}), picture);

  const [{headers, form}] = calls;
  assert.equal(headers.authorization, 'Bearer key');
  assert.deepEqual(
    ['model', 'size', 'response_format'].map(name => form.get(name)),
    ['edit', '768x1024', 'b64_json'],
  );
  const sent = await Promise.all(
    form
      .getAll('image[]')
      .map(async file => sharp(await file.bytes()).metadata()),
  );
  assert.deepEqual(
    sent.map(({format, width, height}) => [format, width, height]),
    [
      ['png', 768, 1024],
      ['png', 1024, 1024],
    ],
  );
});

test('the address may be written in any usual way, with no model or key', async t => {
  const {url, calls, generate} = await startMock(t, res =>
    res.end(replyWith(picture)),
  );
  for (const tail of ['', '/', '/v1', '/v1/', '/v1/images/edits']) {
    await generate({url: url + tail});
    const call = calls.at(-1);
    assert.deepEqual(
      [call.url, call.headers.authorization, call.form.has('model')],
      ['/v1/images/edits', undefined, false],
    );
  }
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

for (const [what, answer, message] of [
  ['an error', res => res.writeHead(503).end('busy'), /answered 503/],
  ['a web page', res => res.end('<html>'), /holds no picture/],
  ['an empty list', res => res.end('{"data":[]}'), /holds no picture/],
  ['a link', res => res.end('{"data":[{"url":"/a.png"}]}'), /holds no picture/],
  ['other bytes', res => res.end(replyWith('hello')), /holds no picture/],
  ['a drawing', res => res.end(replyWith(SVG)), /holds no picture/],
  ['too much', res => res.end(Buffer.alloc(16 * 1024 * 1024)), /too large/],
  [
    'a redirect',
    res => res.writeHead(307, {location: '/other'}).end(),
    /fetch failed/,
  ],
]) {
  test(`a server that answers with ${what} fails the try`, async t => {
    const {calls, generate} = await startMock(t, answer);
    await assert.rejects(generate(), message);
    assert.equal(calls.length, 1);
  });
}

test('a server that stops in the middle of its reply is given up on', async t => {
  const {generate} = await startMock(t, res => res.write('{"data":'));
  await assert.rejects(generate({timeOut: 500}), {name: 'TimeoutError'});
});

test('the caller can call a try off', async t => {
  const caller = new AbortController();
  const {generate} = await startMock(t, () => caller.abort());
  await assert.rejects(generate({}, caller.signal), {name: 'AbortError'});
});
