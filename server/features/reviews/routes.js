import {
  MOST_REVIEW_PHOTOS,
  RATINGS,
  REPLY_TEXT,
  REVIEW_KEYWORDS,
  REVIEW_SORTS,
  REVIEW_TEXT,
} from '@gyeol/domain/reviews';
import {z} from 'zod';
import {
  fields,
  flag,
  hairFilters,
  id,
  instant,
  setOf,
} from '../../http/inputs.js';
import {pageFields} from '../../http/paging.js';
import {route} from '../../http/route.js';
import {listReviews, readOwnReview} from './read-reviews.js';
import {replyToReview} from './reply.js';
import {readSummary} from './summary.js';
import {deleteReview, editReview, writeReview} from './write-review.js';

const draft = z.object({
  rating: z.literal(RATINGS),
  ...fields({text: REVIEW_TEXT}),
  photoIds: setOf(id, {max: MOST_REVIEW_PHOTOS}).default([]),
  keywords: setOf(z.enum(REVIEW_KEYWORDS), {
    max: REVIEW_KEYWORDS.length,
  }).default([]),
  showTraits: z.boolean().default(false),
});

export const routes = [
  route('GET /designers/:id/reviews', {
    summary: 'A designer’s reviews',
    access: 'anyone',
    query: z.object({
      ...pageFields([z.int32(), instant, id]),
      ...hairFilters,
      withPhotos: flag.optional(),
      sort: z.enum(REVIEW_SORTS).default('newest'),
    }),
    handle: (ctx, {req, params, query}) =>
      listReviews(ctx, req, params.id, query),
  }),
  route('GET /designers/:id/review-summary', {
    summary: 'Averages, bars, keyword counts and customers’ photos',
    access: 'anyone',
    handle: (ctx, {req, params}) => readSummary(ctx, req, params.id),
  }),
  route('POST /bookings/:id/review', {
    summary: 'Review my completed visit, once',
    access: 'customer',
    body: draft,
    status: 201,
    handle: (ctx, {user, params, body}) =>
      writeReview(ctx, user, params.id, body),
  }),
  route('GET /reviews/:id', {
    summary: 'A review by me or of me',
    access: 'member',
    handle: (ctx, {user, params}) => readOwnReview(ctx, user, params.id),
  }),
  route('PUT /reviews/:id', {
    summary: 'Edit my review, for 30 days',
    access: 'customer',
    body: draft,
    handle: (ctx, {user, params, body}) =>
      editReview(ctx, user, params.id, body),
  }),
  route('DELETE /reviews/:id', {
    summary: 'Delete my review for good',
    access: 'customer',
    status: 204,
    handle: (ctx, {user, params}) => deleteReview(ctx, user, params.id),
  }),
  route('PUT /reviews/:id/reply', {
    summary: 'Write or edit my one reply',
    access: 'designer',
    body: z.object(fields({text: REPLY_TEXT})),
    handle: (ctx, {user, params, body}) =>
      replyToReview(ctx, user, params.id, body.text),
  }),
];
