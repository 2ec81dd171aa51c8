// Who someone is to a consultation decides all that they may see of it:
//   customer   she asked it
//   answering  its target, or a designer who has answered it
//   browsing   an approved designer, while it takes answers from all
import {isTakingAnswers} from '@gyeol/domain/consultations';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {given, prepared} from '../../db/prepared.js';
import {consultations} from '../../db/schema/consultations.js';
import {isVisibleDesignerId, isVisibleQuestion} from '../../db/visibility.js';
import {forbidden, found} from '../../http/problems.js';
import {isBlockedBetween} from '../accounts/blocks.js';

const read = prepared(db =>
  db
    .select({
      ...getTableColumns(consultations),
      customerName: sql`(select display_name from users where id = consultations.customer_id)`,
      designerName: sql`(select display_name from users where id = consultations.designer_id and deletion_requested_at is null)`,
      isVisible: isVisibleQuestion,
      isBlocked: isBlockedBetween(
        sql`consultations.customer_id`,
        given('userId'),
      ),
      isViewerFindable: isVisibleDesignerId(given('userId')),
      isUnread: sql`(select is_unread from thread_members where consultation_id = consultations.id and user_id = ${given('userId')})`,
    })
    .from(consultations)
    .where(eq(consultations.id, given('consultationId'))),
);

function standingOf(user, consultation) {
  if (consultation.customerId === user.id) {
    return 'customer';
  }
  if (user.verificationStatus !== 'approved' || !consultation.isVisible) {
    return null;
  }
  const isMember = consultation.isUnread !== null;
  if (isMember) {
    return 'answering';
  }
  return isTakingAnswers(consultation) && !consultation.isBlocked
    ? 'browsing'
    : null;
}

export async function findStanding(db, user, consultationId) {
  const {isViewerFindable, ...consultation} = found(
    await read(db, {consultationId, userId: user.id}),
  );
  return {
    consultation,
    isViewerFindable,
    standing: standingOf(user, consultation),
  };
}

export const IN_THE_THREAD = ['customer', 'answering'];

export async function enterAs(standings, db, user, consultationId) {
  const view = await findStanding(db, user, consultationId);
  if (!standings.includes(view.standing)) {
    throw forbidden('consultation_private');
  }
  return view;
}

export const seesReference = ({standing}) => IN_THE_THREAD.includes(standing);

// A designer whose profile is hidden cannot answer, so she has no need to look.
export const seesOwnPhotos = view =>
  seesReference(view) ||
  (view.standing === 'browsing' &&
    view.consultation.isByAdult &&
    view.isViewerFindable);
