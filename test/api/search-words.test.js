import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readCriteria} from '../../server/features/matching/criteria.js';
import {areWordsRare} from '../../server/features/matching/words.js';
import {worldForFile} from '../support/world-for-file.js';
import {startWorld} from '../support/world.js';

const world = await worldForFile();

const SALON = '푸른숲 Minami 𠮷野 7';
const FINDING = [
  '숲',
  '른숲',
  '푸른숲',
  'm',
  'mi',
  'min',
  'minami',
  '𠮷',
  '𠮷野',
  '7',
  '숲 mina 커트',
];
const MISSING = ['숲푸', 'inami', 'minim', '숲 펌'];

async function assertFound({ctx, stranger}, count, {isRare}) {
  assert.equal(await areWordsRare(ctx.db, readCriteria({q: '푸른숲'})), isRare);
  for (const q of [...FINDING, ...MISSING]) {
    const {total} = await stranger.get(
      `/designers?${new URLSearchParams({q})}`,
    );
    assert.equal(total, FINDING.includes(q) ? count : 0, q);
  }
}

const openSalon = () => world.make.designer({profile: {salonName: SALON}});

// Rare words go through the keyword index, and common ones do not.
test('a word finds the same salons whether few or many have it', async t => {
  await world.make.designer();
  await openSalon();
  await assertFound(world, 1, {isRare: true});

  await Promise.all(Array.from({length: 5}, openSalon));
  const withNewSample = await startWorld({databaseUrl: world.databaseUrl});
  t.after(withNewSample.close);
  await assertFound(withNewSample, 6, {isRare: false});
});

test('a rare word is found in its ward, city and province, and in no other', async () => {
  await world.make.designer({
    regionCode: '41111',
    profile: {salonName: 'Quill'},
  });
  const totals = {41111: 1, 41110: 1, 41: 1, 41113: 0, 41130: 0, 11: 0};
  for (const [regionCode, expected] of Object.entries(totals)) {
    const {total} = await world.stranger.get(
      `/designers?q=quill&regionCode=${regionCode}`,
    );
    assert.equal(total, expected, regionCode);
  }
});
