import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalid, assertRefused} from '../support/client.js';
import {COLOUR, CUT, PERM, everyDay} from '../support/factories.js';
import {hideByReports, targetOf} from '../support/moderating.js';
import {storedText} from '../support/stored-text.js';
import {worldForFile} from '../support/world-for-file.js';

// Each test has a district of its own.
const world = await worldForFile();
const {make, stranger, at, day} = world;

const ask = (path, filters) =>
  stranger.get(`${path}?${new URLSearchParams(filters)}`);
const cards = async filters => (await ask('/designers', filters)).items;
const idsOf = list => list.map(({id}) => id);
const assertFinds = async (filters, designers) =>
  assert.deepEqual(
    idsOf(await cards(filters)),
    idsOf(designers),
    JSON.stringify(filters),
  );

test('a price range keeps those priced from within it, bounds included', async () => {
  const regionCode = '11110';
  const cheap = await make.designer({regionCode});
  const dear = await make.designer({
    regionCode,
    menu: [{...CUT, price: 80_000}],
  });
  const within = (priceMin, priceMax) => ({
    regionCode,
    priceMin,
    priceMax,
    sort: 'price',
  });
  await assertFinds(within('20,000', '₩50000'), [cheap]);
  await assertFinds(within(30_000, 80_000), [cheap, dear]);
  await assertFinds(within(30_001, 79_999), []);
  await assertFinds(within(30_001, ''), [dear]);
});

test('a cheap trim does not let a dear perm through', async () => {
  const regionCode = '11140';
  await make.designer({
    regionCode,
    menu: [
      {...CUT, price: 15_000},
      {...PERM, price: 280_000},
    ],
  });
  await assertFinds({regionCode, type: 'perm', priceMax: 100_000}, []);
  await assertFinds({regionCode, type: 'care'}, []);
  assert.equal((await cards({regionCode, type: 'perm'}))[0].priceFrom, 280_000);
  assert.equal((await cards({regionCode}))[0].priceFrom, 15_000);
});

for (const verificationStatus of ['pending', 'rejected']) {
  test(`a ${verificationStatus} designer is not listed, shown or bookable`, async () => {
    const designer = await make.designer({
      regionCode: '11170',
      profile: {verificationStatus},
    });
    const customer = await make.customer();
    await assertFinds({regionCode: '11170'}, []);
    for (const attempt of [
      () => customer.get(`/designers/${designer.id}`),
      () => make.request(customer, designer),
      () => make.request(customer, designer, {startsAt: at(2, '14:00')}),
    ]) {
      await assertRefused(attempt(), 404, 'designer_unavailable');
    }
  });
}

test('equal ratings stand in order of count, and the unreviewed come last', async () => {
  const regionCode = '11200';
  const ranked = await Promise.all(
    [
      [5, 1],
      [4.86, 90],
      [4.94, 12],
      [1, 400],
      [0, 0],
    ].map(([ratingAvg, reviewCount]) =>
      make.designer({regionCode, profile: {ratingAvg, reviewCount}}),
    ),
  );
  await assertFinds({regionCode}, ranked);
});

test('keywords find names, salons, services and styles in either language', async () => {
  const regionCode = '11215';
  const colourist = await make.designer({
    regionCode,
    displayName: '김서연',
    menu: [COLOUR],
  });
  const permer = await make.designer({
    regionCode,
    menu: [{...PERM, name: '디지털파마'}],
    profile: {salonName: 'Café Moon'},
  });
  const cutter = await make.designer({regionCode});
  await make.work(cutter, {styleTags: ['hush-cut']});
  for (const [found, spellings] of [
    [
      [colourist],
      [
        '염색',
        'colour',
        'COLOR',
        '컬러',
        '서연',
        '염ㅅ',
        '염색'.normalize('NFD'),
      ],
    ],
    [
      [permer],
      ['펌', '파마', 'perm', 'digital perm', '디지털 펌', 'cafe', 'ＭＯＯＮ'],
    ],
    [
      [cutter],
      ['허쉬컷', '허쉬 컷', '허시커트', 'hush cut', 'Hushcut', '#hush-cut'],
    ],
    [[], ['서연 펌', '%', "' & !:*", '\\', '💇']],
  ]) {
    for (const q of spellings) {
      await assertFinds({regionCode, q}, found);
    }
  }
});

test('a card has four works, those that match the search first', async () => {
  const regionCode = '11230';
  const designer = await make.designer({regionCode});
  const titles = ['Amber', 'Birch', 'Cedar', 'Fern', 'Elm'];
  for (const title of titles) {
    await make.work(designer, {title});
  }
  for (const q of titles) {
    const [{works}] = await cards({regionCode, q});
    assert.deepEqual([works.length, works[0].title], [4, q]);
  }
});

test('a card follows her works as they are moved, hidden and deleted', async () => {
  const regionCode = '27140';
  const designer = await make.designer({regionCode});
  const assertShows = async works =>
    assert.deepEqual(idsOf((await cards({regionCode}))[0].works), idsOf(works));
  const older = await make.work(designer);
  const newer = await make.work(designer);
  await assertShows([newer, older]);
  await designer.post(`/works/${older.id}/move`, {to: 'first'});
  await assertShows([older, newer]);
  await hideByReports(world, targetOf('work', older));
  await assertShows([newer]);
  await designer.delete(`/works/${newer.id}`);
  await assertShows([]);
});

test('a day keeps those with room for the chosen type, and shows that time', async () => {
  const regionCode = '11260';
  const designer = await make.designer({
    regionCode,
    menu: [CUT, PERM],
    week: everyDay([600, 750]),
  });
  await make.request(await make.customer(), designer, {
    startsAt: at(1, '10:00'),
  });
  const nextFree = async filters =>
    (await cards({regionCode, ...filters}))[0]?.nextFreeAt;
  assert.equal(await nextFree({date: day(1), type: 'cut'}), at(1, '11:00'));
  assert.equal(await nextFree({date: day(1), type: 'perm'}), undefined);
  assert.equal(await nextFree({type: 'perm'}), at(2, '10:00'));
  assert.equal(await nextFree({date: day(-1)}), undefined);
  assert.equal(await nextFree({date: day(85)}), undefined);
  await designer.post('/schedule/blocks', {
    kind: 'day_off',
    startsAt: at(2, '00:00'),
    endsAt: at(30, '00:00'),
  });
  assert.equal(await nextFree({type: 'perm'}), at(30, '10:00'));
});

test('a city includes its wards, and distance is from the picked district', async () => {
  const [jangan, yeongtong] = await Promise.all(
    ['41111', '41117', '41131'].map((regionCode, index) =>
      make.designer({regionCode, profile: {ratingAvg: 5 - index}}),
    ),
  );
  await assertFinds({regionCode: '41110'}, [jangan, yeongtong]);
  assert.equal((await cards({regionCode: '41'})).length, 3);
  assert.equal((await cards({regionCode: '41111'}))[0].distanceKm, 0);
});

test('nearby means 10 km, and her position is neither stored nor logged', async () => {
  const here = {lat: 33.412345, lng: 126.554321};
  await Promise.all(
    [
      [33.43, 126.5543],
      [33.502, 126.5543],
      [33.503, 126.5543],
      [33.49, 126.65],
    ].map(([lat, lng]) =>
      make.designer({regionCode: '50110', profile: {lat, lng}}),
    ),
  );
  for (const sort of ['distance', 'rating', 'price']) {
    const found = await cards({...here, sort});
    assert.deepEqual(
      found.map(card => card.distanceKm).sort((a, b) => a - b),
      [2, 10],
    );
  }
  await assertInvalid(cards({...here, type: 'nails'}), 'type');
  assert.doesNotMatch(await storedText(world), /33\.412345|126\.554321/);
});

test('a search that finds nobody says which filter to loosen', async () => {
  await make.designer({regionCode: '26110', displayName: 'Zinnia'});
  const loosen = async filters =>
    (await ask('/search/looser', {q: 'zinnia', ...filters})).items.map(
      ({filter, total}) => [filter, total],
    );
  assert.deepEqual(await loosen({regionCode: '26110', priceMax: 9000}), [
    ['price', 1],
  ]);
  assert.deepEqual(await loosen({regionCode: '26140'}), [
    ['province', 1],
    ['area', 1],
  ]);
});

test('comparing gives cards in the order asked, with a price for each type', async () => {
  const ids = idsOf([
    await make.designer({menu: [CUT, PERM]}),
    await make.designer({menu: [COLOUR]}),
  ]);
  const {items} = await ask('/search/compare', {ids});
  assert.deepEqual(idsOf(items), ids);
  assert.deepEqual(items[0].prices, {
    cut: 30_000,
    perm: 150_000,
    colour: null,
    care: null,
  });
  const longAgo = await ask('/search/compare', {ids, date: '1960-01-01'});
  assert.equal(longAgo.items[0].nextFreeAt, null);
});

test('a bad filter is named', async () => {
  for (const [field, filters] of [
    ['priceMax', {priceMin: 2, priceMax: 1}],
    ['priceMin', {priceMin: 'cheap', priceMax: 5}],
    ['priceMax', {priceMax: -1}],
    ['regionCode', {regionCode: '99'}],
    ['lng', {lat: 37}],
    ['lat', {lat: 91, lng: 127}],
    ['date', {date: '2027-02-29'}],
    ['sort', {sort: 'distance'}],
    ['cursor', {cursor: 'nonsense'}],
    ['limit', {limit: 0}],
    ['q', {q: 'a\0'}],
  ]) {
    await assertInvalid(cards(filters), field);
  }
});
