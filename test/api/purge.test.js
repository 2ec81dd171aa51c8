import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {eq, sql} from 'drizzle-orm';
import {mediaFolderOf} from '../../dev/settings.js';
import {media} from '../../server/db/schema/media.js';
import {assertRefused} from '../support/client.js';
import {instantPreview, threadOf} from '../support/consulting.js';
import {exerciseEverything} from '../support/exercise-everything.js';
import {itemsAt, mailSubjectsOf} from '../support/looking.js';
import {casePath, decide} from '../support/moderating.js';
import {worldForFile} from '../support/world-for-file.js';

const world = await worldForFile({preview: instantPreview()});
const {make, stranger} = world;
const {db} = world.ctx;
const moderator = await make.moderator();

// No row of these belongs to an account.
const IMPERSONAL_TABLES = [
  'ad_attributions',
  'sign_in_codes',
  'sign_up_denials',
  'sign_up_tickets',
  'socket_io_attachments',
];

async function readAllTables() {
  const {rows} = await db.execute(sql`
    select schemaname as schema, tablename as name,
      query_to_xml(format('select t::text from %I.%I t', schemaname, tablename), false, true, '')::text as content
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema') order by tablename`);
  return rows;
}

async function tablesNaming(person) {
  const traces = [
    'id',
    'email',
    'displayName',
    'legalName',
    'verificationId',
  ].map(name => person[name].toLowerCase());
  return (await readAllTables())
    .filter(({content}) =>
      traces.some(trace => content.toLowerCase().includes(trace)),
    )
    .map(({name}) => name);
}

const fileKeysWhere = async condition =>
  new Set(
    (await db.select().from(media).where(condition)).map(
      ({fileKey}) => fileKey,
    ),
  );

async function fileKeysOnDisk() {
  const names = await readdir(mediaFolderOf(world.databaseUrl), {
    recursive: true,
  });
  return new Set(names.flatMap(name => name.match(/[\da-f-]{36}/) ?? []));
}

async function cast(customerName, designerName) {
  const named = name => ({
    displayName: name,
    legalName: `Kim ${name}`,
    email: `${name.toLowerCase()}@test.example`,
  });
  const people = {
    moderator,
    bystander: await make.customer(),
    customer: await make.customer(named(customerName)),
    designer: await make.designer({
      ...named(designerName),
      profile: {verificationStatus: 'pending'},
    }),
  };
  return {...people, ...(await exerciseEverything(world, people))};
}

async function purgeAndFindNothing(person) {
  const herFiles = await fileKeysWhere(eq(media.ownerId, person.id));
  assert.ok(herFiles.size >= 5);
  assert.ok((await tablesNaming(person)).length >= 15);

  await person.post('/me/deletion');
  await world.advance(7 * 24 * 60);

  assert.deepEqual(await tablesNaming(person), []);
  const onDisk = await fileKeysOnDisk();
  assert.deepEqual(onDisk, await fileKeysWhere());
  assert.equal(
    (await mailSubjectsOf(world, person))[0],
    'Your Gyeol account is deleted',
  );
  // What she leaves in the queue can still be read and decided.
  for (const target of await itemsAt(moderator, '/moderation/reports')) {
    await moderator.get(casePath(target));
    await decide(moderator, target, 'dismiss');
  }
  return new Set([...herFiles].filter(key => onDisk.has(key)));
}

test('a purged customer is in no table or file, and her review stays unnamed', async () => {
  const {customer, designer, published} = await cast('Haneul', 'Seoyeon');
  const unused = (await readAllTables()).filter(
    ({schema, name, content}) =>
      schema === 'public' && !content && !IMPERSONAL_TABLES.includes(name),
  );
  assert.deepEqual(
    unused.map(({name}) => name),
    [],
    'exerciseEverything must leave a row in every table',
  );

  assert.deepEqual(await purgeAndFindNothing(customer), new Set());

  const profile = `/designers/${designer.id}`;
  const [review] = await itemsAt(stranger, `${profile}/reviews`);
  assert.deepEqual(
    [
      review.rating,
      review.text,
      review.authorName,
      review.photoUrls,
      review.traits,
    ],
    [4, 'Seoyeon listens. …', null, [], null],
  );
  const summary = await stranger.get(`${profile}/review-summary`);
  const [card] = await itemsAt(stranger, '/designers?q=Seoyeon');
  for (const {ratingAvg, reviewCount} of [
    summary,
    card,
    await stranger.get(profile),
  ]) {
    assert.deepEqual([ratingAvg, reviewCount], [4, 1]);
  }
  assert.deepEqual(summary.photoUrls, []);
  await assertRefused(designer.get(`/works/${published.id}`), 404, 'not_found');
});

test('a purged designer is in no table, and her customer keeps the record', async () => {
  const {customer, designer, booking, question, direct} = await cast(
    'Minji',
    'Doyun',
  );
  // Her one file that stays is the photo in her customer's record.
  assert.deepEqual(
    await purgeAndFindNothing(designer),
    await fileKeysWhere(eq(media.purpose, 'record')),
  );

  const [record] = await itemsAt(customer, '/hair-records');
  assert.deepEqual(
    [record.designerId, record.designerName, record.salonName, record.notes],
    [null, null, 'Salon Dal', 'Two fingers off'],
  );
  const past = await customer.get(`/bookings/${booking.id}`);
  assert.deepEqual([past.designer, past.salonName], [null, 'Salon Dal']);
  for (const path of [
    record.photoUrl,
    `/hair-records/${record.id}`,
    '/me/next-visit',
    '/notices',
    '/scraps',
  ]) {
    assert.equal((await customer.send('GET', path)).status, 200, path);
  }

  const reopened = await threadOf(customer, question);
  assert.deepEqual(
    [reopened.status, reopened.answerCount, reopened.answers],
    ['open', 0, []],
  );
  assert.equal((await threadOf(customer, direct)).status, 'closed');
  await assertRefused(
    threadOf(await make.designer(), direct),
    403,
    'consultation_private',
  );
});
