import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertInvalid, assertRefused} from '../support/client.js';
import {
  MINUTES_A_DAY,
  UNDER_19,
  colourVisit,
  countNotices,
  listed,
  statusOf,
} from '../support/visits.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger} = world;

const review = ({customer, booking}, draft) =>
  customer.post(`/bookings/${booking.id}/review`, {rating: 5, ...draft});

const summaryOf = ({id}) => stranger.get(`/designers/${id}/review-summary`);

async function assertRating(designer, wanted) {
  const {rows} = await world.ctx.db.$client.query(
    `select count(*)::int as "reviewCount", coalesce(avg(rating), 0)::float as "ratingAvg"
     from reviews where designer_id = $1 and deleted_at is null`,
    [designer.id],
  );
  const {items} = await stranger.get(
    `/designers?q=${designer.displayName}&regionCode=11440`,
  );
  for (const {reviewCount, ratingAvg} of [
    rows[0],
    items.find(card => card.id === designer.id),
    await stranger.get(`/designers/${designer.id}`),
    await summaryOf(designer),
  ]) {
    assert.deepEqual([reviewCount, ratingAvg], wanted);
  }
}

test('only the customer of a completed booking reviews it', async () => {
  const {customer, designer, booking} = await colourVisit(world);
  await assertRefused(
    review({customer, booking: await make.booking(customer, designer)}),
    409,
    'visit_not_completed',
  );
  await assertRefused(
    review({customer: await make.customer(), booking}),
    404,
    'not_found',
  );
  await assertRefused(review({customer: designer, booking}), 403, 'wrong_role');
});

test('racing reviews of one visit leave one review and one notice', async () => {
  const visit = await colourVisit(world);
  const results = await Promise.allSettled(
    Array.from({length: 6}, () => review(visit)),
  );
  assert.deepEqual(
    results.flatMap(({reason}) => reason?.problem.code ?? []),
    Array(5).fill('already_reviewed'),
  );
  await assertRating(visit.designer, [1, 5]);
  assert.equal(await countNotices(world, visit.designer, 'review_posted'), 1);
});

test('the rating equals the rows while writes, edits and deletions race', async () => {
  const designer = await make.designer();
  const visits = [];
  while (visits.length < 6) {
    visits.push(await colourVisit(world, {designer}));
  }
  const written = await Promise.all(
    [1, 2, 3, 4].map((rating, index) => review(visits[index], {rating})),
  );
  await assertRating(designer, [4, 2.5]);
  const change = (index, method, body) =>
    visits[index].customer.send(method, `/reviews/${written[index].id}`, body);
  await Promise.all([
    change(0, 'DELETE'),
    change(1, 'PUT', {rating: 1}),
    change(1, 'DELETE'),
    change(2, 'PUT', {rating: 4}),
    review(visits[4]),
    review(visits[5]),
  ]);
  await assertRating(designer, [4, 4.5]);
});

test('a review has 1 to 5 stars, 500 characters as people count them and 3 photos', async () => {
  const visit = await colourVisit(world);
  for (const rating of [0, 6, 4.5, '5', null]) {
    await assertInvalid(review(visit, {rating}), 'rating');
  }
  const photoIds = await Promise.all(
    [1, 2, 3, 4].map(async () => (await visit.customer.upload()).id),
  );
  const text = '👩‍👩‍👧'.repeat(250) + '결'.normalize('NFD').repeat(250);
  await assertInvalid(review(visit, {photoIds}), 'photoIds');
  await assertInvalid(review(visit, {text: `${text}!`}), 'text');
  await assertInvalid(review(visit, {keywords: ['cheap']}), 'keywords.0');
  const saved = await review(visit, {text, photoIds: photoIds.slice(1)});
  assert.deepEqual([saved.text, saved.photoUrls.length], [text.normalize(), 3]);
});

test('a customer under 19 reviews without photos', async () => {
  const customer = await make.customer(UNDER_19);
  const visit = await colourVisit(world, {customer});
  const draft = {rating: 5, photoIds: [(await customer.upload()).id]};
  await assertRefused(review(visit, draft), 403, 'adults_only');
  const {id} = await review(visit);
  await assertRefused(
    customer.put(`/reviews/${id}`, draft),
    403,
    'adults_only',
  );
});

test('the profile sums up, sorts and filters reviews, with traits only by choice', async () => {
  const first = await colourVisit(world);
  const {customer, designer} = first;
  await customer.put('/me/hair-profile', {
    thickness: 'fine',
    curl: 'wavy',
    scalp: 'oily',
  });
  const cut = () =>
    colourVisit(world, {
      customer,
      designer,
      serviceIds: [designer.services[1].id],
    });
  const plain = await review(first, {rating: 3, keywords: ['gentle']});
  const withTraits = await review(await cut(), {
    showTraits: true,
    keywords: ['gentle', 'on_time'],
  });
  const {photoUrls} = await review(await cut(), {
    rating: 2,
    photoIds: [(await customer.upload()).id],
  });
  assert.deepEqual([plain.traits, plain.serviceNames], [null, 'Full colour']);
  assert.deepEqual(withTraits.traits, {
    length: null,
    thickness: 'fine',
    volume: null,
    curl: 'wavy',
  });
  assert.deepEqual(await summaryOf(designer), {
    reviewCount: 3,
    ratingAvg: 10 / 3,
    hiddenCount: 0,
    byRating: {1: 0, 2: 1, 3: 1, 4: 0, 5: 1},
    byType: {
      cut: {reviewCount: 2, ratingAvg: 3.5},
      colour: {reviewCount: 1, ratingAvg: 3},
    },
    byKeyword: {gentle: 2, on_time: 1},
    photoUrls,
  });
  for (const [query, visitNumbers] of [
    ['sort=newest', [3, 2, 1]],
    ['sort=highest', [2, 1, 3]],
    ['sort=lowest', [3, 1, 2]],
    ['withPhotos=true', [3]],
    ['withPhotos=false', [3, 2, 1]],
    ['type=colour', [1]],
    ['thickness=fine&curl=wavy', [2]],
  ]) {
    const path = `/designers/${designer.id}/reviews?${query}`;
    assert.deepEqual(
      await listed(stranger, path, 'visitNumber'),
      visitNumbers,
      query,
    );
  }
});

test('the designer has one editable reply, and cannot change the review', async () => {
  const visit = await colourVisit(world);
  const {customer, designer} = visit;
  const path = `/reviews/${(await review(visit)).id}`;
  await designer.put(`${path}/reply`, {text: 'Thanks'});
  await designer.put(`${path}/reply`, {text: 'Thank you'});
  await assertRefused(
    (await make.designer()).put(`${path}/reply`, {text: 'Hi'}),
    404,
    'not_found',
  );
  await assertRefused(designer.delete(path), 403, 'wrong_role');
  await assertRefused(designer.put(path, {rating: 5}), 403, 'wrong_role');
  await assertRefused((await make.customer()).delete(path), 404, 'not_found');
  assert.equal((await customer.get(path)).reply, 'Thank you');
  assert.equal(await countNotices(world, customer, 'review_replied'), 1);
});

test('she edits for 30 days, and deleting uses up the visit’s one review', async () => {
  const visit = await colourVisit(world);
  const {customer, designer} = visit;
  const draft = {rating: 2, photoIds: [(await customer.upload()).id]};
  const {id, photoUrls} = await review(visit, draft);
  await world.advance(30 * MINUTES_A_DAY - 5);
  assert.equal((await customer.put(`/reviews/${id}`, draft)).isEdited, true);
  await world.advance(6);
  await assertRefused(
    customer.put(`/reviews/${id}`, draft),
    409,
    'review_is_final',
  );
  await customer.delete(`/reviews/${id}`);
  await assertRating(designer, [0, 0]);
  assert.equal(await statusOf(stranger, photoUrls[0]), 404);
  await assertRefused(review(visit), 409, 'already_reviewed');
});

test('a review outlives its author without her name, in her text or the reply', async () => {
  const customer = await make.customer({
    displayName: 'An',
    legalName: 'An Minji',
  });
  const visit = await colourVisit(world, {customer});
  const {id} = await review(visit, {text: 'Another good cut. An Minji'});
  await visit.designer.put(`/reviews/${id}/reply`, {text: 'Any time, An!'});
  await customer.post('/me/deletion');
  await world.advance(30 * MINUTES_A_DAY);
  const {
    items: [kept],
  } = await stranger.get(`/designers/${visit.designer.id}/reviews`);
  assert.deepEqual(
    [kept.authorName, kept.text, kept.reply],
    [null, 'Another good cut. …', 'Any time, …!'],
  );
  await assertRating(visit.designer, [1, 5]);
});
