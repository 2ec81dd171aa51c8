import assert from 'node:assert/strict';
import {test} from 'node:test';
import {TARGET_TYPES} from '@gyeol/domain/reports';
import {assertInvalid, assertRefused} from '../support/client.js';
import {QUESTION, say, startExchange} from '../support/consulting.js';
import {isListedAt, itemsAt, noticeKindsOf} from '../support/looking.js';
import {
  SALON_DETAILS,
  applyForApproval,
  casePath,
  decide,
  hideByReports,
  report,
  targetOf,
} from '../support/moderating.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile();
const {make, stranger} = world;
const moderator = await make.moderator();

// One of everything that can be reported, each with its author and where it shows.
async function stage({isPublic = true} = {}) {
  const {customer, designer, question, reply} = await startExchange(world, {
    draft: {isPublic},
  });
  const message = await say(designer, reply, 'Pay me in cash');
  const work = await make.work(designer);
  const visit = await make.visit(customer, designer);
  const review = await customer.post(`/bookings/${visit.id}/review`, {
    rating: 1,
    text: 'Too short',
  });
  await designer.put(`/reviews/${review.id}/reply`, {text: 'It will grow'});

  const profile = `/designers/${designer.id}`;
  const thread = `/consultations/${question.id}`;
  const advice = `/advice/${question.id}`;
  const things = {};
  for (const [type, thing, author, words, paths] of [
    [
      'consultation',
      question,
      customer,
      QUESTION,
      [thread, advice, '/consultations'],
    ],
    ['answer', reply, designer, 'A soft one would.', [thread, advice]],
    ['message', message, designer, 'Pay me in cash', [thread]],
    ['review', review, customer, 'Too short', [`${profile}/reviews`]],
    [
      'reply',
      review,
      designer,
      'It will grow',
      [`${profile}/reviews`, `/reviews/${review.id}`],
    ],
    [
      'work',
      work,
      designer,
      work.title,
      [`${profile}/portfolio`, `/works/${work.id}`],
    ],
    [
      'designer',
      designer,
      designer,
      designer.displayName,
      [profile, '/designers?limit=50'],
    ],
  ]) {
    const viewer = author === customer ? designer : customer;
    const showsAt = async path =>
      JSON.stringify((await viewer.send('GET', path)).body).includes(
        `"${words}"`,
      );
    things[type] = {
      target: targetOf(type, thing),
      author,
      viewer,
      words,
      async assertShown(expected) {
        for (const path of paths) {
          assert.equal(await showsAt(path), expected, `${type} at ${path}`);
        }
      },
    };
  }
  return {customer, designer, question, things};
}

const latestNoticeOf = async person => (await noticeKindsOf(person))[0];

// Only two people see a message, so it never gathers three reports.
for (const type of TARGET_TYPES.filter(name => name !== 'message')) {
  test(`three reports hide the ${type} everywhere, and dismissing restores it`, async () => {
    const {target, author, viewer, assertShown} = (await stage()).things[type];
    await report(viewer, target);
    await assertRefused(report(viewer, target), 409, 'already_reported');
    await assertRefused(report(author, target), 409, 'own_content');
    await report(await make.customer(), target);
    await assertShown(true);

    await report(await make.customer(), target);
    await assertShown(false);
    assert.equal(await latestNoticeOf(author), 'content_hidden');
    await assertRefused(
      report(await make.customer(), target),
      404,
      'not_found',
    );

    await decide(moderator, target, 'dismiss');
    await assertShown(true);
    assert.equal(await latestNoticeOf(author), 'content_restored');
    await assertRefused(report(viewer, target), 409, 'report_was_dismissed');
  });
}

test('a moderator reads each kind in context and removes it, which is told and logged', async () => {
  const {things} = await stage();
  for (const [type, context] of [
    ['message', 'A soft one would.'],
    ['answer', QUESTION],
    ['consultation'],
    ['reply', 'Too short'],
    ['review', 'Cut'],
    ['work'],
    ['designer'],
  ]) {
    const {target, author, viewer, words, assertShown} = things[type];
    await report(viewer, target, {reason: 'fraud', note: 'Look at this'});
    const {
      content,
      reports,
      author: judged,
    } = await moderator.get(casePath(target));
    assert.ok(content.text.includes(words), type);
    assert.deepEqual(
      [content.context, reports[0].note, judged.id],
      [context, 'Look at this', author.id],
    );

    await decide(moderator, target, 'remove', 'Against the rules');
    await assertShown(false);
    assert.equal(await latestNoticeOf(author), 'content_removed');
    const [entry] = await itemsAt(moderator, '/moderation/log');
    assert.deepEqual(
      [
        entry.action,
        entry.targetType,
        entry.moderatorId,
        entry.userId,
        entry.reason,
      ],
      ['remove', type, moderator.id, author.id, 'Against the rules'],
    );
    await assertRefused(decide(moderator, target, 'dismiss'), 404, 'not_found');
  }
});

test('one can report only what one can see, for one of the set reasons', async () => {
  const {things, designer} = await stage({isPublic: false});
  const outsider = await make.customer();
  const pending = await make.designer({
    profile: {verificationStatus: 'pending'},
  });
  for (const target of [
    things.consultation.target,
    things.answer.target,
    things.message.target,
    targetOf('designer', pending),
    targetOf('work', await make.work(pending)),
    targetOf('review', designer),
  ]) {
    await assertRefused(report(outsider, target), 404, 'not_found');
  }
  await assertRefused(
    report(await make.designer(), things.answer.target),
    404,
    'not_found',
  );
  await assertInvalid(
    report(outsider, things.work.target, {reason: 'ugly'}),
    'reason',
  );
});

test('a hidden review counts in the rating until it is removed', async () => {
  const {things, designer} = await stage();
  const figures = async () => {
    const summary = await stranger.get(
      `/designers/${designer.id}/review-summary`,
    );
    const cards = await itemsAt(stranger, '/designers?limit=50');
    const card = cards.find(({id}) => id === designer.id);
    return [card.ratingAvg, summary.reviewCount, summary.hiddenCount];
  };
  await hideByReports(world, things.review.target);
  assert.deepEqual(await figures(), [1, 1, 1]);
  await decide(moderator, things.review.target, 'remove');
  assert.deepEqual(await figures(), [0, 0, 0]);
});

test('a changed thing can be reported again, and a report keeps the words it was about', async () => {
  const {target, author, viewer} = (await stage()).things.review;
  const path = `/reviews/${target.targetId}`;
  await report(viewer, target);
  await decide(moderator, target, 'dismiss');
  await author.put(path, {rating: 1, text: 'A crook'});
  await report(viewer, target);

  await author.delete(path);
  const {content, reports} = await moderator.get(casePath(target));
  assert.deepEqual([content, reports[0].quote], [null, 'A crook']);
  await decide(moderator, target, 'remove');
});

test('a hidden designer takes no new booking, and keeps those she has', async () => {
  const [customer, designer] = [await make.customer(), await make.designer()];
  const book = time =>
    make.request(customer, designer, {startsAt: world.at(2, time)});
  const {id} = await book('12:00');
  await hideByReports(world, targetOf('designer', designer));
  await assertRefused(book('15:00'), 404, 'designer_unavailable');
  assert.equal(
    (await designer.post(`/bookings/${id}/confirm`)).status,
    'confirmed',
  );
});

test('a removed profile loses its photo and bio, and returns through approval', async () => {
  const designer = await make.designer();
  const {photoUrl} = await designer.put('/me/designer', {
    ...SALON_DETAILS,
    bio: 'Cash only',
    photoId: (await designer.upload()).id,
  });
  const target = targetOf('designer', designer);
  await report(await make.customer(), target);
  await decide(moderator, target, 'remove', 'Misleading bio');

  const own = await designer.get('/me/designer');
  assert.deepEqual(
    [own.verificationStatus, own.rejectionReason],
    ['rejected', 'Misleading bio'],
  );
  await assertRefused(stranger.get(photoUrl), 404, 'not_found');

  await applyForApproval(designer);
  await moderator.post(`/moderation/designers/${designer.id}/approve`);
  assert.equal((await stranger.get(`/designers/${designer.id}`)).bio, '');
  assert.ok(await isListedAt(stranger, '/designers?limit=50', designer));
});
