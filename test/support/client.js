import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

export const fixturePath = name =>
  fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));

export function fileForm(bytes, name = 'photo') {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  return form;
}

// get, post, put, patch and delete give the body and throw on a refusal.
// send gives {status, headers, body} whatever happened.
export function createClient(url, token) {
  async function send(method, path, payload, headers) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(`${url}${path}`, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(payload) : payload,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
    });
    const body = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return {status: response.status, headers: response.headers, body};
  }

  const call =
    method =>
    async (path, ...rest) => {
      const {status, body} = await send(method, path, ...rest);
      if (status >= 400) {
        throw Object.assign(
          new Error(`${method} ${path}: ${JSON.stringify(body)}`),
          {problem: body},
        );
      }
      return body;
    };

  return {
    send,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    upload: async (name = 'sideways-with-gps.jpg') =>
      call('POST')('/media', fileForm(await readFile(fixturePath(name)), name)),
  };
}

// Gives the problem, for a test that looks further into it.
export async function assertRefused(call, status, code) {
  const problem = await call.then(
    body =>
      assert.fail(
        `expected ${status} ${code}, got ${JSON.stringify(body).slice(0, 200)}`,
      ),
    error => error.problem ?? Promise.reject(error),
  );
  assert.deepEqual([problem.status, problem.code], [status, code]);
  return problem;
}

export async function assertInvalid(call, field) {
  const {errors} = await assertRefused(call, 400, 'invalid_input');
  assert.deepEqual(new Set(errors.map(error => error.field)), new Set([field]));
}
