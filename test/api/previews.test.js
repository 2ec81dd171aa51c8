import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {sizedPhotoUrl} from '@gyeol/domain/photos';
import {sql} from 'drizzle-orm';
import {assertRefused} from '../support/client.js';
import {
  answer,
  askWithPhotos,
  firstAnswerOf,
  instantPreview,
  startExchange,
  threadOf,
} from '../support/consulting.js';
import {hideByReports, targetOf} from '../support/moderating.js';
import {worldForFile} from '../support/world-for-file.js';

const preview = instantPreview();
const world = await worldForFile({preview});
const {make, ctx} = world;

async function start(options) {
  const exchange = await startExchange(world, {
    asking: askWithPhotos,
    ...options,
  });
  const read = () => firstAnswerOf(exchange.customer, exchange.question);
  return {
    ...exchange,
    read,
    tap: () => exchange.designer.post(`/answers/${exchange.reply.id}/preview`),
    state: () =>
      read().then(reply => [reply.previewStatus, reply.previewTries]),
  };
}

test('the text comes first, then a preview made from her photo and the reference', async t => {
  const {mock} = t.mock.method(preview, 'generate');
  const [customer, designer] = [await make.customer(), await make.designer()];
  const question = await askWithPhotos(customer, {
    ownPhotoIds: [(await customer.upload('portrait.png')).id],
  });
  const {id} = await answer(designer, question, {
    text: 'Like this.',
    withPreview: true,
  });
  const first = await firstAnswerOf(customer, question);
  assert.deepEqual(
    [first.text, first.previewStatus, first.previewImageUrl],
    ['Like this.', 'generating', null],
  );

  await world.settle();
  const {previewStatus, previewImageUrl} = await firstAnswerOf(
    customer,
    question,
  );
  const {headers} = await customer.send('GET', previewImageUrl);
  assert.deepEqual(
    [previewStatus, headers.get('content-type')],
    ['ready', 'image/webp'],
  );

  const full = url => customer.get(sizedPhotoUrl(url, 'full'));
  const [{ownPhoto, referencePhoto}] = mock.calls[0].arguments;
  assert.deepEqual(ownPhoto, await full(question.ownPhotoUrls[0]));
  assert.deepEqual(referencePhoto, await full(question.referencePhotoUrl));
  await assertRefused(
    designer.post(`/answers/${id}/preview`),
    409,
    'preview_no_tries_left',
  );
});

test('a preview needs both an own photo and a reference', async () => {
  for (const draft of [{ownPhotoIds: []}, {reference: null}]) {
    const {tap} = await start({draft});
    await assertRefused(tap(), 409, 'preview_needs_photos');
  }
});

test('with no provider, the thread says so and an answer still goes', async t => {
  ctx.preview = undefined;
  t.after(() => Object.assign(ctx, {preview}));
  const {designer, question, tap} = await start();
  assert.equal(
    (await threadOf(designer, question)).arePreviewsAvailable,
    false,
  );
  await assertRefused(tap(), 409, 'preview_unavailable');
});

test('double taps start one try each time, and three tries at most', async t => {
  const {mock} = t.mock.method(preview, 'generate', () =>
    Promise.reject(new Error('down')),
  );
  const {tap, state, read} = await start();
  for (const tries of [1, 2, 3]) {
    await Promise.all([tap(), tap(), tap()]);
    assert.deepEqual(await state(), ['generating', tries]);
    await world.settle();
    assert.deepEqual(await state(), ['failed', tries]);
  }
  await assertRefused(tap(), 409, 'preview_no_tries_left');
  assert.equal(mock.callCount(), 3);
  assert.equal((await read()).text, 'A soft one would.');
});

test('a reply that is no picture fails, and a retry can succeed', async t => {
  t.mock.method(preview, 'generate', async () => Buffer.from('oops'), {
    times: 1,
  });
  const {tap, state} = await start();
  for (const expected of [
    ['failed', 1],
    ['ready', 2],
  ]) {
    await tap();
    await world.settle();
    assert.deepEqual(await state(), expected);
  }
});

test('a hung try ends as failed, and its late picture does not pass for the next', async t => {
  const picture = await preview.generate({});
  const model = new EventEmitter();
  const hang = () => new Promise(finish => model.emit('asked', finish));
  t.mock.method(preview, 'generate', hang);
  const {tap, state} = await start();
  await tap();
  const running = world.jobs.drain();
  const [finishFirst] = await once(model, 'asked');

  await ctx.clock.advance(5);
  await world.jobs.sweep();
  assert.deepEqual(await state(), ['failed', 1]);

  await tap();
  finishFirst(picture);
  const [finishSecond] = await once(model, 'asked');
  assert.deepEqual(await state(), ['generating', 2]);
  finishSecond(picture);
  await running;
  assert.deepEqual(await state(), ['ready', 2]);
});

test('a try whose server died ends as failed, and its job is cleared away', async t => {
  const {mock} = t.mock.method(preview, 'generate');
  const {tap, state, reply} = await start();
  await world.settle();
  await tap();
  // What a killed worker leaves behind: its lock on the job.
  const isItsJob = sql`payload->>'answerId' = ${reply.id}`;
  await ctx.db.execute(sql`
    update graphile_worker._private_jobs
    set attempts = 1, locked_by = 'dead', locked_at = now() - interval '6 minutes' where ${isItsJob}`);

  await world.advance(6);
  assert.deepEqual(await state(), ['failed', 1]);
  const {rowCount} = await ctx.db.execute(
    sql`select from graphile_worker._private_jobs where ${isItsJob}`,
  );
  assert.deepEqual([rowCount, mock.callCount()], [0, 0]);
});

test('a hidden answer gets no preview', async () => {
  const {tap, reply} = await start({draft: {isPublic: true}});
  await hideByReports(world, targetOf('answer', reply));
  await assertRefused(tap(), 409, 'under_moderation');
});
