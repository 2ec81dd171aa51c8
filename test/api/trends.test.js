import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {addStyle} from '../support/styles.js';
import {MINUTES_A_DAY, listed} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger} = world;
const people = await Promise.all([1, 2, 3, 4, 5].map(() => make.customer()));

test('a trend counts each person once, a save above a view, and fades', async () => {
  const moderator = await make.moderator();
  const viewed = await addStyle(moderator);
  const saved = await addStyle(moderator);
  for (const person of [people[0], people[0], people[1]]) {
    await person.post(`/styles/${viewed.id}/views`);
    await people[0].post(`/styles/${saved.id}/views`);
    await people[0].put(`/lookbook/${randomUUID()}`, {styleId: saved.id});
  }
  await world.advance(1);
  assert.deepEqual(await listed(people[2], '/styles/recommended'), [
    saved.id,
    viewed.id,
  ]);
  assert.deepEqual(await listed(stranger, '/styles', 'trendScore'), [3, 2]);
  await world.advance(14 * MINUTES_A_DAY);
  assert.deepEqual(await listed(stranger, '/styles', 'trendScore'), [0, 0]);
});

test('a term is popular once five people recently found something with it', async () => {
  await make.work(await make.designer(), {styleTags: ['hush-cut']});
  const search = (person, q) => person.post('/search/terms', {q});
  async function popularAfter(minutes) {
    await world.advance(minutes);
    const {items, isPopular} = await stranger.get('/search/popular');
    assert.ok(items.length > 0);
    return isPopular ? items : [];
  }
  for (const [index, q] of [
    'hush cut',
    '허쉬컷',
    '허쉬 컷',
    'HUSH CUT',
  ].entries()) {
    await search(people[0], q);
    await search(people[index], q);
  }
  for (const q of ['zzzqqq', '???', ' ']) {
    await Promise.all(people.map(person => search(person, q)));
  }
  assert.deepEqual(await popularAfter(1), []);
  await search(people[4], '허쉬컷');
  assert.deepEqual(await popularAfter(1), [{en: 'Hush cut', ko: '허쉬컷'}]);
  assert.deepEqual(await popularAfter(14 * MINUTES_A_DAY), []);
});
