import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAIN_ACCOUNTS} from '../../dev/sample/main-accounts.js';
import {seedSampleData} from '../../dev/sample/seed.js';
import {dropDatabase} from '../../dev/server/databases.js';
import {loadStarterStyles} from '../../server/features/styles/load-starter-styles.js';
import {createClient} from '../support/client.js';
import {findBrokenRules} from '../support/sample-rules.js';
import {worldForFile} from '../support/world-for-file.js';
import {startWorld} from '../support/world.js';

// Resizing the styles' pictures is most of the work, so it is done only once.
const template = await startWorld();
await loadStarterStyles(template.ctx);
await template.close();
after(() => dropDatabase(template.databaseUrl));

async function seededWorld(handed) {
  const seeded = await worldForFile({...handed, copyOf: template.databaseUrl});
  await seedSampleData(seeded.ctx);
  return seeded;
}

const world = await seededWorld();

async function signIn({email}, {stranger, url} = world) {
  const {token} = await stranger.post('/dev/sign-in', {email});
  return createClient(url, token);
}

async function listAll(client, path, cursor) {
  const more = cursor
    ? `${path.includes('?') ? '&' : '?'}cursor=${cursor}`
    : '';
  const {items, nextCursor} = await client.get(`${path}${more}`);
  return nextCursor
    ? [...items, ...(await listAll(client, path, nextCursor))]
    : items;
}

async function assertNoneEmpty(client, paths) {
  for (const path of paths) {
    assert.ok((await client.get(path)).items.length > 0, `${path} is empty`);
  }
}

const kindsOf = (items, key) =>
  [...new Set(items.map(item => item[key]))].sort();

const jiwoo = await signIn(MAIN_ACCOUNTS.customer);
const seoyeon = await signIn(MAIN_ACCOUNTS.designer);
const moderator = await signIn(MAIN_ACCOUNTS.moderator);
const designers = await listAll(jiwoo, '/designers');

test('the stored rows keep the rules that the server keeps', async () => {
  assert.deepEqual(await findBrokenRules(world.ctx), []);
});

test('starting the server on fresh sample data sends no mail', async () => {
  await world.advance(0);
  assert.deepEqual(world.mailbox.list(), []);
});

test('forty designers can be found, with Seoyeon first of a dozen in Mapo-gu', async () => {
  const mapo = await listAll(jiwoo, '/designers?regionCode=11440');
  assert.equal(designers.length, 40);
  assert.equal(mapo.length, 12);
  const [{displayName, salonName, ratingAvg}] = mapo;
  assert.deepEqual(
    [displayName, salonName, ratingAvg],
    ['Seoyeon', 'Salon Onyu', 4.9],
  );
  await assertNoneEmpty(jiwoo, [
    '/designers?regionCode=26',
    '/designers?regionCode=41130',
    ...designers.map(({id}) => `/designers/${id}/portfolio`),
  ]);
});

test('ratings come from hundreds of reviews, with no text twice on a profile', async () => {
  const all = [];
  for (const {id, reviewCount} of designers) {
    const reviews = await listAll(jiwoo, `/designers/${id}/reviews?limit=50`);
    const {hiddenCount} = await jiwoo.get(`/designers/${id}/review-summary`);
    assert.equal(reviews.length + hiddenCount, reviewCount);
    assert.equal(kindsOf(reviews, 'text').length, reviews.length);
    all.push(...reviews);
  }
  assert.ok(all.length > 400);
  assert.deepEqual(kindsOf(all, 'rating'), [2, 3, 4, 5]);
  assert.ok(all.some(({text}) => /[가-힣]/.test(text)));
  assert.ok(designers.some(({reviewCount}) => reviewCount === 0));
});

test('every cover in Seoyeon’s portfolio loads, and some are Verified visits', async () => {
  const works = await listAll(jiwoo, `/designers/${designers[0].id}/portfolio`);
  assert.equal(works.length, 24);
  assert.deepEqual(kindsOf(works, 'isVerified'), [false, true]);
  for (const {imageUrl} of works) {
    assert.equal((await world.stranger.send('GET', imageUrl)).status, 200);
  }
});

test('no list opens empty for Jiwoo', async () => {
  const kindsAt = async (path, key) => kindsOf(await listAll(jiwoo, path), key);
  assert.deepEqual(await kindsAt('/bookings', 'status'), [
    'confirmed',
    'pending',
  ]);
  assert.deepEqual(await kindsAt('/bookings?view=past', 'status'), [
    'cancelled',
    'completed',
    'declined',
    'no_show',
  ]);
  assert.deepEqual(await kindsAt('/scraps', 'targetType'), [
    'consultation',
    'designer',
    'style',
  ]);
  assert.ok((await kindsAt('/notices', 'kind')).includes('publication_asked'));
  await assertNoneEmpty(jiwoo, [
    '/lookbook',
    '/advice',
    '/tickets',
    '/styles/recommended',
  ]);
});

test('Jiwoo has a detailed hair history and one visit still to review', async () => {
  const past = await listAll(jiwoo, '/bookings?view=past');
  const visits = past.filter(({status}) => status === 'completed');
  assert.equal(visits.filter(({review}) => !review).length, 1);
  const record = await jiwoo.get(`/hair-records/${visits[0].recordId}`);
  assert.equal(record.formulas.colour.shades, '7.43 + 8.34, 2 : 1');
  assert.equal(record.publication.status, 'asked');
  assert.equal((await jiwoo.send('GET', record.photoUrls[0])).status, 200);
  const {treatments} = await jiwoo.get('/me/hair-profile');
  assert.ok(kindsOf(treatments, 'type').includes('bleach'));
  assert.match((await jiwoo.get('/me/allergies')).text, /PPD/);
});

test('Jiwoo’s consultation has a preview, messages and times that are free', async () => {
  const [{id}] = await listAll(jiwoo, '/consultations');
  const [answer] = (await jiwoo.get(`/consultations/${id}`)).answers;
  assert.equal((await jiwoo.send('GET', answer.previewImageUrl)).status, 200);
  assert.equal(answer.messages.length, 2);
  assert.deepEqual(kindsOf(answer.suggestions[0].times, 'isFree'), [true]);
});

test('views, saves and searches give trends and popular terms', async () => {
  const {items, isPopular} = await jiwoo.get('/search/popular');
  assert.deepEqual([isPopular, items[0].en], [true, 'Hush cut']);
  assert.match((await jiwoo.get('/styles')).items[0].title, /^Hush cut/);
});

test('the moderator has work of every kind, Dahye’s licence included', async () => {
  const lists = [
    'reports',
    'suspensions',
    'log',
    'campaigns',
    'tickets?status=open',
    'tickets?status=replied',
  ];
  await assertNoneEmpty(
    moderator,
    lists.map(list => `/moderation/${list}`),
  );
  assert.ok(
    kindsOf(await listAll(moderator, '/notices'), 'kind').includes(
      'queue_hidden',
    ),
  );
  const waiting = await listAll(moderator, '/moderation/designers');
  assert.deepEqual(kindsOf(waiting, 'displayName'), ['Dahye', 'Eunsol']);
  const {licencePhotoUrl} = await moderator.get(
    `/moderation/designers/${waiting[0].id}`,
  );
  assert.equal((await moderator.send('GET', licencePhotoUrl)).status, 200);
});

test('approving Dahye puts her into search with her portfolio', async () => {
  const dahye = await signIn(MAIN_ACCOUNTS.pendingDesigner);
  await assertNoneEmpty(dahye, ['/notices', '/tickets', '/me/works']);
  const [{id}] = await listAll(moderator, '/moderation/designers');
  await moderator.post(`/moderation/designers/${id}/approve`);
  await assertNoneEmpty(jiwoo, [
    '/designers?q=Dalbit',
    `/designers/${id}/portfolio`,
  ]);
});

test('Seoyeon is in the middle of a full day, with a visit to complete', async () => {
  const today = `/schedule/days/${world.day()}`;
  await assertNoneEmpty(seoyeon, [
    `${today}/cautions`,
    '/bookings?view=pending',
    '/consultations',
    '/consultations/open',
    '/notices',
  ]);
  assert.equal((await seoyeon.get('/schedule/hours')).daysOff.length, 1);
  const {bookings, blocks} = await seoyeon.get(today);
  assert.deepEqual(
    bookings.map(({status}) => status),
    ['completed', 'confirmed', 'confirmed', 'confirmed'],
  );
  assert.deepEqual(kindsOf(blocks, 'kind'), ['phone_booking']);
  assert.ok(
    (await seoyeon.post(`/bookings/${bookings[1].id}/complete`)).recordId,
  );
});

test('seeded just after midnight on a Monday, she works that day and can complete last night’s visit', async () => {
  const night = await seededWorld({
    clock: {now: () => new Date('2027-03-01T00:05:00+09:00')},
  });
  assert.deepEqual(await findBrokenRules(night.ctx), []);
  const designer = await signIn(MAIN_ACCOUNTS.designer, night);
  const visitsOn = async day =>
    (await designer.get(`/schedule/days/${day}`)).bookings;
  assert.equal((await visitsOn(night.day())).length, 4);
  const {id} = (await visitsOn(night.day(-1))).at(-1);
  assert.ok((await designer.post(`/bookings/${id}/complete`)).recordId);
});
