import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MUTABLE_TOPICS, NOTICES} from '@gyeol/domain/notices/index';
import {assertInvalid} from '../support/client.js';
import {answer, ask} from '../support/consulting.js';
import {mailSubjectsOf, noticeKindsOf} from '../support/looking.js';
import {hideByReports, targetOf} from '../support/moderating.js';
import {createRecordingPush} from '../support/recording-push.js';
import {worldForFile} from '../support/world-for-file.js';

const push = createRecordingPush();
const world = await worldForFile({createPush: () => push});
const {make} = world;
const designer = await make.designer({displayName: 'Bora'});

const ANSWERED = 'Bora answered your question';
const CONFIRMED = 'Bora confirmed your appointment';

const alertsOf = async person => ({
  mails: (await mailSubjectsOf(world, person)).sort(),
  banners: push.sent
    .flatMap(({userId, title}) => (userId === person.id && title) || [])
    .sort(),
});

for (const [outcome, settings, mails, banners = mails] of [
  ['everything reaches her by default', {}, [ANSWERED, CONFIRMED]],
  [
    'a muted topic sends no banner or mail',
    {mutedTopics: ['consultations']},
    [CONFIRMED],
  ],
  [
    'with email off, banners still show',
    {wantsEmail: false},
    [],
    [ANSWERED, CONFIRMED],
  ],
  [
    'alerts follow her language',
    {language: 'ko', mutedTopics: ['bookings']},
    ['Bora 디자이너가 답변했어요'],
  ],
]) {
  test(`${outcome}, and the inbox keeps every notice`, async () => {
    const customer = await make.customer();
    await customer.patch('/me', settings);
    await answer(designer, await ask(customer));
    await make.booking(customer, designer);
    assert.deepEqual(await alertsOf(customer), {mails, banners});
    assert.deepEqual(await noticeKindsOf(customer), [
      'booking_confirmed',
      'consultation_answered',
    ]);
  });
}

test('every notice has a switch, except those about the account itself', async () => {
  assert.deepEqual(
    new Set(Object.values(NOTICES).map(({topic}) => topic)),
    new Set([...MUTABLE_TOPICS, 'account']),
  );
  const quiet = await make.designer({mutedTopics: MUTABLE_TOPICS});
  await assertInvalid(
    quiet.patch('/me', {mutedTopics: ['account']}),
    'mutedTopics.0',
  );
  await hideByReports(world, targetOf('designer', quiet));
  assert.deepEqual((await alertsOf(quiet)).mails, [
    'Your profile is hidden for now',
  ]);
});

test('changing one setting keeps the others, and nothing else can be set', async () => {
  const customer = await make.customer();
  await customer.patch('/me', {adTrackingOptOut: true});
  const me = await customer.patch('/me', {
    wantsEmail: false,
    role: 'admin',
    legalName: 'Other',
  });
  assert.deepEqual(
    [me.adTrackingOptOut, me.wantsEmail, me.role, me.legalName],
    [true, false, 'customer', customer.legalName],
  );
});
