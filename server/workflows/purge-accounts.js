import {TIME_TO_UNDO_DELETION} from '@gyeol/domain/accounts';
import {before} from '@gyeol/domain/korean-time';
import {and, eq, lte} from 'drizzle-orm';
import {inTransaction} from '../db/connect.js';
import {users} from '../db/schema/accounts.js';
import {deleteAccount} from '../features/accounts/account.js';
import {annulBookings} from '../features/bookings/annul-bookings.js';
import {deleteAnswersOf} from '../features/consultations/answer.js';
import {dropOrphanedReferences} from '../features/consultations/references.js';
import {
  forgetPublicationsBy,
  takeDownWorksShowing,
} from '../features/hair-records/publish.js';
import {discardPhotosOwnedBy} from '../features/media/attach-photos.js';
import {forgetReportsOn} from '../features/moderation/forget-reports.js';
import {
  anonymiseReviews,
  deleteReviewsOf,
} from '../features/reviews/moderate-reviews.js';
import {forgetScrapsOf} from '../features/saved/scraps.js';
import {forgetSearchesFor} from '../features/styles/forget-searches.js';
import {queueJob} from '../jobs/queue.js';
import {lockDesignersOf} from './request-deletion.js';

const FAREWELL = {
  en: {
    subject: 'Your Gyeol account is deleted',
    text: 'Your account, its records and its photos are now deleted. Reviews that you wrote remain, without your name.',
  },
  ko: {
    subject: '[결] 계정이 삭제됐어요',
    text: '계정과 기록, 사진을 모두 삭제했어요. 작성한 리뷰는 이름 없이 남아요.',
  },
};

// Foreign keys remove the rest with the user's row. These steps are what they cannot do.
async function purge(tx, now, user) {
  const {id, email, language} = user;
  await lockDesignersOf(tx, id);
  await annulBookings(tx, now, id);
  await forgetReportsOn(tx, user);
  await takeDownWorksShowing(tx, id);
  await anonymiseReviews(tx, user);
  await deleteReviewsOf(tx, id);
  await deleteAnswersOf(tx, id);
  await forgetPublicationsBy(tx, id);
  await forgetScrapsOf(tx, id);
  await forgetSearchesFor(tx, user);
  await discardPhotosOwnedBy(tx, id);
  await dropOrphanedReferences(tx);
  await deleteAccount(tx, id);
  await queueJob(tx, 'mailFarewell', {email, language});
}

export async function purgeAccounts({db, clock, log}) {
  const now = clock.now();
  const isDue = lte(
    users.deletionRequestedAt,
    before(now, TIME_TO_UNDO_DELETION),
  );
  for (const {id} of await db.select({id: users.id}).from(users).where(isDue)) {
    await inTransaction(db, async tx => {
      // She may have undone it since the list was read.
      const [user] = await tx
        .select()
        .from(users)
        .where(and(eq(users.id, id), isDue))
        .for('update');
      if (user) {
        await purge(tx, now, user);
      }
    }).catch(err =>
      log.error(
        {err},
        'an account was not purged; it is tried again next minute',
      ),
    );
  }
}

// A job that kept failing would hold her address for good, so a mailbox that
// no longer exists ends it.
export const mailFarewell = ({mailer}, {email, language}) =>
  mailer.send({to: email, ...FAREWELL[language]}).catch(error => {
    if (!(error.command === 'RCPT TO' && error.responseCode >= 500)) {
      throw error;
    }
  });
