// Bookings that go through the server's own steps, each at its own time.
import {minutesOf} from '@gyeol/domain/booking';
import {DAY, MINUTE, after, before, instantAt} from '@gyeol/domain/korean-time';
import {changeBooking} from '../../server/features/bookings/change-booking.js';
import {addDetails} from '../../server/features/hair-records/add-details.js';
import {replyToReview} from '../../server/features/reviews/reply.js';
import {writeReview} from '../../server/features/reviews/write-review.js';
import {bookVisit} from '../../server/workflows/book-visit.js';
import {completeService} from '../../server/workflows/complete-service.js';

function takeTime({diaries, day}, visit, {inDays, hour}) {
  if (!hour) {
    return diaries.takeNear(visit, day(inDays), {direction: Math.sign(inDays)});
  }
  const startsAt = instantAt(day(inDays), hour * 60);
  diaries.take({...visit, startsAt});
  return startsAt;
}

// A plan names people, services and a look by key. Without an `hour` it takes
// any free time, on the nearest day that has one.
export async function request(stage, plan) {
  const {people, now, random, day} = stage;
  const {note = '', isShared = true, askedAgo, inDays} = plan;
  const [customer, designer] = [people[plan.who], people[plan.with]];
  const services = plan.services.map(key => designer.menu[key]);
  const minutes = minutesOf(services);
  const startsAt = takeTime(stage, {designer, customer, minutes}, plan);
  const askedAt = askedAgo
    ? before(now, askedAgo)
    : before(
        inDays > 0 ? instantAt(day(), 15 * 60) : startsAt,
        random.integer(2, 5) * DAY + random.integer(0, 120) * MINUTE,
      );
  const booking = await bookVisit(stage.at(askedAt), {
    customerId: customer.id,
    designerId: designer.id,
    serviceIds: services.map(({id}) => id),
    startsAt,
    note,
    profileShared: isShared,
    recordsShared: isShared,
    portfolioItemId: designer.workIds[plan.look] ?? null,
    suggestionId: null,
    idempotencyKey: null,
  });
  return {
    id: booking.id,
    customer,
    designer,
    askedAt,
    startsAt,
    endsAt: new Date(booking.endsAt),
  };
}

export const answer = ({at}, {id, designer, askedAt}, step) =>
  changeBooking(at(after(askedAt, 25 * MINUTE)), designer, id, step);

export async function book(stage, plan) {
  const visit = await request(stage, plan);
  await answer(stage, visit, {action: 'confirm'});
  return visit;
}

// Gives the record's id.
export async function complete({at, photos}, {id, designer, endsAt}, details) {
  const {recordId} = await completeService(
    at(before(endsAt, 4 * MINUTE)),
    designer,
    id,
  );
  if (details) {
    const {look, ...written} = details;
    await addDetails(at(endsAt), designer, recordId, {
      productsUsed: '',
      nextVisitWeeks: null,
      ...written,
      photoIds: await photos.uploadAll(designer, look?.pictures ?? []),
      beforePhotoId: look?.before
        ? await photos.upload(designer, look.before)
        : null,
    });
  }
  return recordId;
}

// Gives the review's id.
export async function review(
  {at, photos},
  visit,
  {reply, pictures = [], delay = 90 * MINUTE, ...written},
) {
  const writtenAt = after(visit.endsAt, delay);
  const {id} = await writeReview(at(writtenAt), visit.customer, visit.id, {
    keywords: [],
    showTraits: true,
    ...written,
    photoIds: await photos.uploadAll(visit.customer, pictures),
  });
  if (reply) {
    await replyToReview(
      at(after(writtenAt, 50 * MINUTE)),
      visit.designer,
      id,
      reply,
    );
  }
  return id;
}

// A whole past visit: booked, completed and, if the plan says so, reviewed.
export async function attend(stage, plan) {
  const visit = await book(stage, plan);
  return {
    recordId: await complete(stage, visit, plan.details),
    reviewId: plan.review && (await review(stage, visit, plan.review)),
  };
}
