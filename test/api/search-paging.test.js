import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'drizzle-orm';
import {CUT, everyDay} from '../support/factories.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();

// Few ratings, prices and positions among many, so that ties cross every page.
const designers = await Promise.all(
  Array.from({length: 36}, async (_, index) => {
    const isOpen = index % 5 === 0;
    const {id} = await world.make.designer({
      menu: [{...CUT, price: 20_000 + (index % 4) * 5000}],
      week: isOpen ? everyDay([600, 1200]) : everyDay(),
      profile: {
        ratingAvg: 4 + (index % 2),
        reviewCount: 3,
        lat: 37.559 + (index % 3) / 70,
      },
    });
    return {id, isOpen};
  }),
);

async function readPages(filters) {
  const {items, nextCursor} = await world.stranger.get(
    `/designers?${new URLSearchParams(filters)}`,
  );
  return nextCursor
    ? [...items, ...(await readPages({...filters, cursor: nextCursor}))]
    : items;
}

const SORT_KEYS = {
  rating: card => -card.ratingAvg,
  price: card => card.priceFrom,
  distance: card => card.distanceKm,
};
const SEARCHES = {
  'in a district': {regionCode: '11440', limit: 5},
  'in a province, with a keyword': {regionCode: '11', q: '커트', limit: 6},
  nearby: {lat: 37.5501, lng: 126.9207, limit: 5},
  'on a day': {regionCode: '11440', date: world.day(2), limit: 2},
};
const sortedIds = list => list.map(({id}) => id).sort();

for (const [sort, keyOf] of Object.entries(SORT_KEYS)) {
  for (const [name, filters] of Object.entries(SEARCHES)) {
    test(`pages by ${sort} ${name} are in order, with no gap or repeat`, async () => {
      const cards = await readPages({...filters, sort});
      assert.deepEqual(
        sortedIds(cards),
        sortedIds(designers.filter(({isOpen}) => isOpen || !filters.date)),
      );
      assert.deepEqual(
        cards.map(keyOf),
        cards.map(keyOf).sort((a, b) => a - b),
      );
    });
  }

  test(`the first page by ${sort} counts everyone`, async () => {
    const {total, totalCapped} = await world.stranger.get(
      `/designers?regionCode=11440&sort=${sort}`,
    );
    assert.deepEqual([total, totalCapped], [designers.length, false]);
  });
}

// Copies have no weekly hours, so they are never free.
async function copyDesigner({id}, count) {
  for (const [table, key] of [
    ['users', 'id'],
    ['designer_profiles', 'user_id'],
    ['listings', 'id'],
    ['listing_cards', 'id'],
  ]) {
    const [rows, column] = [table, key].map(name => sql.identifier(name));
    await world.ctx.db.execute(sql`
      insert into ${rows} select copy.*
      from ${rows} original, generate_series(1, ${count}::int) number,
        json_populate_record(original, json_build_object(
          ${key}::text, md5(number::text), 'email', number, 'verification_id', number)) copy
      where original.${column} = ${id}`);
    await world.ctx.db.execute(sql`analyze ${rows}`);
  }
}

test('among 700 at one position, pages miss nobody and reach the one who is free', async () => {
  const regionCode = '26350';
  await copyDesigner(
    await world.make.designer({regionCode, week: everyDay()}),
    699,
  );
  const furthest = await world.make.designer({
    regionCode,
    profile: {lat: 35.23},
  });
  const filters = {lat: 35.17, lng: 129.15, sort: 'distance', limit: 50};

  const ids = sortedIds(await readPages(filters));
  assert.deepEqual([ids.length, new Set(ids).size], [701, 701]);
  assert.deepEqual(
    sortedIds(await readPages({...filters, date: world.day(2)})),
    [furthest.id],
  );
});
