import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {assertInvalid} from '../support/client.js';
import {
  edgeMutations,
  mutate,
  randomMutations,
} from '../support/guards/mutations.js';
import {takeSnapshot} from '../support/guards/snapshot.js';
import {isWrite, setStage} from '../support/guards/stage.js';

const SEED = 2027;
const RUNS_A_ROUTE = 15;

const {world, scene, requests, send} = await setStage();
const snapshot = await takeSnapshot(world.ctx.db);
const realIds = [...new Set(requests.flatMap(({params}) => params?.id ?? []))];

let acceptedCount = 0;

// A response that the identity agency does not know is the one 5xx allowed.
async function isAnsweredCleanly(request) {
  const {status, body} = await send(request);
  acceptedCount += status < 400 ? 1 : 0;
  if (isWrite(request) && (status < 400 || status === 429)) {
    await snapshot.restore();
  }
  if (status === 429) {
    return isAnsweredCleanly(request);
  }
  return (
    status < 400 ||
    (status < 500 && Boolean(body.code)) ||
    body.code === 'identity_unavailable'
  );
}

test('no NUL byte, huge number, impossible date, long text or forged cursor, in any field of any route, causes a 500', async () => {
  const failed = [];
  for (const request of requests) {
    for (const mutation of edgeMutations(request)) {
      if (!(await isAnsweredCleanly(mutate(request, mutation)))) {
        failed.push(
          `${request.route} ${JSON.stringify(mutation).slice(0, 200)}`,
        );
      }
    }
  }
  assert.deepEqual(failed, []);
  assert.ok(acceptedCount > 500, `only ${acceptedCount} reached a handler`);
});

test('no wrong type, and no id of the wrong kind of thing, causes a 500', async () => {
  const failed = [];
  for (const [index, request] of requests.entries()) {
    const mutations = randomMutations(request, realIds);
    if (mutations) {
      const {counterexample} = await fc.check(
        fc.asyncProperty(mutations, mutation =>
          isAnsweredCleanly(mutate(request, mutation)),
        ),
        {seed: SEED + index, numRuns: RUNS_A_ROUTE},
      );
      if (counterexample) {
        failed.push(`${request.route} ${JSON.stringify(counterexample)}`);
      }
    }
  }
  assert.deepEqual(failed, []);
});

test('a time that is no time is named once', async () => {
  await assertInvalid(
    scene.customer.post('/notices/read', {upTo: 'soon'}),
    'upTo',
  );
});

test('no cut or scrambled upload causes a 500', async () => {
  for (const request of requests.filter(({file}) => file)) {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(request.file.length),
        fc.nat(400),
        fc.uint8Array({maxLength: 8}),
        (length, offset, noise) => {
          const file = Buffer.from(request.file);
          file.set(noise, offset);
          return isAnsweredCleanly({
            ...request,
            file: file.subarray(0, length),
          });
        },
      ),
      {seed: SEED, numRuns: RUNS_A_ROUTE},
    );
  }
});
