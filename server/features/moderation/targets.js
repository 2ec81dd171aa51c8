// Everything that can be reported, behind one shape. For each kind:
//   find      {authorId, moderation, text, photoIds, ...}, or undefined once it is gone
//   isSeenBy  whether this person can see it, and so may report it
//   moderate  makes it visible, hidden or removed, given what `find` gave and the reason
// `designerId` names a designer whose search row the change touches, and
// `context` is what a moderator needs to read it by.
import {and, eq, isNull, ne, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {preparedQuery} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {
  answers,
  consultations,
  messages,
} from '../../db/schema/consultations.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {portfolioItems as works} from '../../db/schema/portfolio.js';
import {reviews} from '../../db/schema/reviews.js';
import {findAdvice} from '../consultations/lists.js';
import {
  moderateAnswer,
  moderateMessage,
  moderateQuestion,
} from '../consultations/moderate-posts.js';
import {findStanding} from '../consultations/standing.js';
import {setProfile} from '../designers/change-designer.js';
import {isFindable} from '../designers/profile-access.js';
import {setPhotos} from '../media/attach-photos.js';
import {moderateWork} from '../portfolio/edit-works.js';
import {moderateReply, moderateReview} from '../reviews/moderate-reviews.js';

const isOnOpenProfile = (db, user, {designerId}) =>
  designerId === user.id || isFindable(db, designerId);

const isInAdvice = async (db, consultationId, postId) =>
  (await findAdvice(db, consultationId))
    .flatMap(advice => [advice, ...advice.answers])
    .some(({id}) => id === postId);

// A removed profile goes back through verification, which is her way to return.
async function moderateProfile(tx, id, moderation, {reason}) {
  await setProfile(tx, id, {moderation});
  if (moderation === 'removed') {
    await setPhotos(tx, {purpose: 'avatar', subjectId: id, ids: []});
    await setProfile(tx, id, {
      bio: '',
      photoId: null,
      verificationStatus: 'rejected',
      rejectionReason: reason,
    });
  }
}

const isInExchange = (user, {customerId, answererId}) =>
  [customerId, answererId].includes(user.id);

const EXCHANGE = {
  consultationId: consultations.id,
  customerId: consultations.customerId,
  answererId: answers.designerId,
};
const isAnswerTo = eq(consultations.id, answers.consultationId);

const presentIds = (...ids) =>
  sql`array_remove(array[${sql.join(ids, sql`, `)}], null)`;

const KINDS = {
  designer: {
    find: preparedQuery((db, id) =>
      db
        .select({
          authorId: users.id,
          designerId: users.id,
          moderation: designerProfiles.moderation,
          text: sql`concat_ws(chr(10), display_name, salon_name, address, nullif(bio, ''))`,
          photoIds: presentIds(designerProfiles.photoId),
        })
        .from(designerProfiles)
        .innerJoin(users, eq(users.id, designerProfiles.userId))
        .where(eq(users.id, id)),
    ),
    isSeenBy: isOnOpenProfile,
    moderate: moderateProfile,
  },
  work: {
    find: preparedQuery((db, id) =>
      db
        .select({
          ...pick(works, 'designerId moderation'),
          authorId: works.designerId,
          text: sql`concat_ws(chr(10), title, nullif(caption, ''))`,
          photoIds: sql`photo_ids || ${presentIds(works.beforePhotoId)}`,
          showsSomeoneLeaving: sql`exists (
            select from bookings join users on users.id = customer_id
            where bookings.id = portfolio_items.verified_booking_id and deletion_requested_at is not null)`,
        })
        .from(works)
        .where(eq(works.id, id)),
    ),
    isSeenBy: isOnOpenProfile,
    moderate: (tx, id, moderation, {showsSomeoneLeaving}) =>
      moderateWork(
        tx,
        id,
        moderation === 'visible' && showsSomeoneLeaving
          ? 'withheld'
          : moderation,
      ),
  },
  review: {
    find: preparedQuery((db, id) =>
      db
        .select({
          ...pick(reviews, 'designerId moderation text photoIds rating'),
          authorId: reviews.customerId,
          context: reviews.serviceNames,
        })
        .from(reviews)
        .where(and(eq(reviews.id, id), isNull(reviews.deletedAt))),
    ),
    isSeenBy: isOnOpenProfile,
    moderate: moderateReview,
  },
  reply: {
    find: preparedQuery((db, id) =>
      db
        .select({
          authorId: reviews.designerId,
          designerId: reviews.designerId,
          moderation: reviews.replyModeration,
          reviewModeration: reviews.moderation,
          text: reviews.reply,
          context: reviews.text,
        })
        .from(reviews)
        .where(and(eq(reviews.id, id), ne(reviews.reply, ''))),
    ),
    isSeenBy: (db, user, reply) =>
      reply.reviewModeration === 'visible' && isOnOpenProfile(db, user, reply),
    moderate: moderateReply,
  },
  consultation: {
    find: preparedQuery((db, id) =>
      db
        .select({
          ...pick(consultations, 'id moderation'),
          authorId: consultations.customerId,
          text: consultations.question,
          signedPhotoIds: consultations.ownPhotoIds,
        })
        .from(consultations)
        .where(eq(consultations.id, id)),
    ),
    isSeenBy: async (db, user, {id}) =>
      (await findStanding(db, user, id)).standing !== null ||
      isInAdvice(db, id, id),
    moderate: moderateQuestion,
  },
  answer: {
    find: preparedQuery((db, id) =>
      db
        .select({
          ...EXCHANGE,
          ...pick(answers, 'id moderation text'),
          authorId: answers.designerId,
          signedPhotoIds: presentIds(answers.previewPhotoId),
          context: consultations.question,
        })
        .from(answers)
        .innerJoin(consultations, isAnswerTo)
        .where(eq(answers.id, id)),
    ),
    isSeenBy: (db, user, answer) =>
      isInExchange(user, answer) ||
      isInAdvice(db, answer.consultationId, answer.id),
    moderate: moderateAnswer,
  },
  message: {
    find: preparedQuery((db, id) =>
      db
        .select({
          ...EXCHANGE,
          ...pick(messages, 'moderation text'),
          authorId: messages.senderId,
          context: sql`coalesce((
            select text from messages earlier
            where earlier.answer_id = messages.answer_id and earlier.created_at < messages.created_at
            order by earlier.created_at desc limit 1), answers.text)`,
        })
        .from(messages)
        .innerJoin(answers, eq(answers.id, messages.answerId))
        .innerJoin(consultations, isAnswerTo)
        .where(eq(messages.id, id)),
    ),
    isSeenBy: (db, user, message) => isInExchange(user, message),
    moderate: moderateMessage,
  },
};

export const findTarget = async (db, {targetType, targetId}) =>
  (await KINDS[targetType].find(db, targetId))[0];

export const isSeenBy = (db, user, {targetType}, content) =>
  content?.moderation === 'visible' &&
  KINDS[targetType].isSeenBy(db, user, content);

export const applyModeration = (
  tx,
  {targetType, targetId},
  moderation,
  facts,
) => KINDS[targetType].moderate(tx, targetId, moderation, facts);
