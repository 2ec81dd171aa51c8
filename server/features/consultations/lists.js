import {withoutNamesOf} from '@gyeol/domain/names';
import {regionOf} from '@gyeol/domain/regions';
import {and, between, eq, ne, not, notBetween, or, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {pagedList} from '../../db/paged-list.js';
import {given, preparedQuery, preparedRow} from '../../db/prepared.js';
import {
  consultations,
  isInOpenList,
  threadMembers,
} from '../../db/schema/consultations.js';
import {
  isReadableAdvice,
  isVisibleAnswer,
  isVisibleQuestion,
} from '../../db/visibility.js';
import {toPage} from '../../http/paging.js';
import {found} from '../../http/problems.js';
import {isBlockedBetween} from '../accounts/blocks.js';
import {namesOfAsker} from '../saved/subjects.js';

const SUMMARY = {
  ...pick(
    consultations,
    'id question status answerCount isOpenToAll regionCode createdAt',
  ),
  photoCount: sql`cardinality(own_photo_ids) + (reference_photo_id is not null)::int`,
  customerName: sql`(select display_name from users where id = consultations.customer_id)`,
};

const isInInbox = and(
  eq(threadMembers.userId, given('userId')),
  or(eq(consultations.customerId, given('userId')), isVisibleQuestion),
);
const isSameThread = eq(consultations.id, threadMembers.consultationId);

const readInbox = pagedList(
  db => ({
    query: db
      .select({
        ...SUMMARY,
        ...pick(threadMembers, 'isUnread activeAt'),
        designerName: sql`(select display_name from users where id = consultations.designer_id and deletion_requested_at is null)`,
      })
      .from(threadMembers)
      .innerJoin(consultations, isSameThread),
    where: isInInbox,
    columns: [threadMembers.activeAt, threadMembers.consultationId],
  }),
  {keyOf: thread => [thread.activeAt, thread.id]},
);

export const listInbox = ({db}, user, page) =>
  readInbox(db, {page, values: {userId: user.id}});

const readUnread = preparedRow({
  count: sql`(select count(*)::int from thread_members join consultations on ${isSameThread} where is_unread and ${isInInbox})`,
});

export const countUnreadThreads = ({db}, user) =>
  readUnread(db, {userId: user.id});

const {regionCode} = consultations;
const province = [given('firstDistrict'), given('lastDistrict')];

// The designer's district, then the rest of its province, then everywhere else.
export const CIRCLES = [
  eq(regionCode, given('regionCode')),
  and(between(regionCode, ...province), ne(regionCode, given('regionCode'))),
  notBetween(regionCode, ...province),
];

const readCircle = pagedList((db, {circle}) => ({
  query: db.select(SUMMARY).from(consultations),
  where: and(
    isInOpenList,
    CIRCLES[circle],
    isVisibleQuestion,
    not(isBlockedBetween(consultations.customerId, given('userId'))),
    sql`not exists (select from answers where consultation_id = consultations.id and designer_id = ${given('userId')})`,
  ),
  columns: [consultations.createdAt, consultations.id],
}));

export async function listOpen({db}, designer, {cursor = [0], limit}) {
  const {districtCodes} = regionOf(
    regionOf(designer.salonRegionCode).provinceCode,
  );
  const values = {
    userId: designer.id,
    regionCode: designer.salonRegionCode,
    firstDistrict: districtCodes[0],
    lastDistrict: districtCodes.at(-1),
  };
  const [firstCircle, ...lastSeen] = cursor;
  const rows = [];
  for (
    let circle = firstCircle;
    circle < CIRCLES.length && rows.length <= limit;
    circle++
  ) {
    const page = {
      limit: limit + 1 - rows.length,
      cursor:
        circle === firstCircle && lastSeen.length > 0 ? lastSeen : undefined,
    };
    const {items} = await readCircle(db, {
      page,
      values,
      shape: {circle},
      present: row => Object.assign(row, {circle}),
    });
    rows.push(...items);
  }
  return toPage(
    rows,
    {limit},
    {keyOf: row => [row.circle, row.createdAt, row.id]},
  );
}

// Words alone: no photo, preview, price or message is ever selected here.
const selectAdvice = db =>
  db
    .select({
      ...pick(SUMMARY, 'id question createdAt'),
      asker: namesOfAsker,
      answers: sql`(
        select coalesce(json_agg(json_build_object('id', id, 'text', text) order by created_at), '[]')
        from answers where consultation_id = consultations.id and ${isVisibleAnswer})`,
    })
    .from(consultations);

// Designers greet her by name, and she may sign her question.
const presentAdvice = ({asker, question, answers, ...advice}) => ({
  ...advice,
  question: withoutNamesOf(asker, question),
  answers: answers.map(({id, text}) => ({
    id,
    text: withoutNamesOf(asker, text),
  })),
});

const readAdvicePage = pagedList(db => ({
  query: selectAdvice(db),
  where: isReadableAdvice,
  columns: [consultations.createdAt, consultations.id],
}));

export const listAdvice = ({db}, page) =>
  readAdvicePage(db, {page, present: presentAdvice});

export const findAdvice = preparedQuery((db, id) =>
  selectAdvice(db).where(and(eq(consultations.id, id), isReadableAdvice)),
);

export const readAdvice = async ({db}, id) =>
  presentAdvice(found(await findAdvice(db, id)));
