import {randomUUID} from 'node:crypto';
import {isAdult} from '@gyeol/domain/age';
import {namesOf, typesOf} from '@gyeol/domain/booking';
import {isReviewEditable} from '@gyeol/domain/reviews';
import {and, eq} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {hairProfiles} from '../../db/schema/hair-profiles.js';
import {reviews} from '../../db/schema/reviews.js';
import {explainViolations} from '../../db/violations.js';
import {conflict, forbidden, found} from '../../http/problems.js';
import {readOwnBooking} from '../bookings/read-bookings.js';
import {changeDesigner} from '../designers/change-designer.js';
import {discardPhotosOf, setPhotos} from '../media/attach-photos.js';
import {notify} from '../notices/notify.js';
import {isCounted, readOwnReview} from './read-reviews.js';
import {refreshSummary} from './summary.js';

export const NO_TRAITS = {
  length: null,
  thickness: null,
  volume: null,
  curl: null,
};

async function toRow(tx, now, customer, id, {showTraits, ...written}) {
  if (written.photoIds.length > 0 && !isAdult(customer.birthDate, now)) {
    throw forbidden('adults_only');
  }
  await setPhotos(tx, {
    uploaderId: customer.id,
    purpose: 'review',
    subjectId: id,
    ids: written.photoIds,
  });
  const [traits] = showTraits
    ? await tx
        .select(pick(hairProfiles, 'length thickness volume curl'))
        .from(hairProfiles)
        .where(eq(hairProfiles.userId, customer.id))
    : [];
  return {...written, ...NO_TRAITS, ...traits, id};
}

const changeReviews = (db, designerId, change) =>
  changeDesigner(db, designerId, async tx => {
    await change(tx);
    await refreshSummary(tx, designerId);
  });

const update = async (tx, id, changes) =>
  found(
    await tx
      .update(reviews)
      .set(changes)
      .where(and(eq(reviews.id, id), isCounted))
      .returning(),
  );

export async function writeReview(ctx, customer, bookingId, draft) {
  const {status, designerId, services, visitNumber} = await readOwnBooking(
    ctx,
    customer,
    bookingId,
  );
  if (status !== 'completed') {
    throw conflict('visit_not_completed');
  }
  const id = randomUUID();
  const now = ctx.clock.now();
  await changeReviews(ctx.db, designerId, async tx => {
    const visit = {
      bookingId,
      designerId,
      visitNumber,
      serviceNames: namesOf(services),
      serviceTypes: typesOf(services),
    };
    const row = {
      ...(await toRow(tx, now, customer, id, draft)),
      ...visit,
      customerId: customer.id,
      createdAt: now,
    };
    await explainViolations(tx.insert(reviews).values(row), {
      reviews_one_a_booking: () => conflict('already_reviewed'),
    });
    await notify(tx, now, {
      kind: 'review_posted',
      userId: designerId,
      actorId: customer.id,
      subjectId: id,
      details: {rating: draft.rating, services: visit.serviceNames},
    });
  });
  return readOwnReview(ctx, customer, id);
}

export async function editReview(ctx, customer, id, draft) {
  const review = await readOwnReview(ctx, customer, id);
  const now = ctx.clock.now();
  if (!isReviewEditable(review, now)) {
    throw conflict('review_is_final');
  }
  await changeReviews(ctx.db, review.designerId, async tx =>
    update(tx, id, {
      ...(await toRow(tx, now, customer, id, draft)),
      editedAt: now,
    }),
  );
  return readOwnReview(ctx, customer, id);
}

export async function deleteReview(ctx, customer, id) {
  const {designerId} = await readOwnReview(ctx, customer, id);
  await changeReviews(ctx.db, designerId, async tx => {
    await update(tx, id, {
      ...NO_TRAITS,
      text: '',
      reply: '',
      photoIds: [],
      keywords: [],
      deletedAt: ctx.clock.now(),
    });
    await discardPhotosOf(tx, [id]);
  });
}
