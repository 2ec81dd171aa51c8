import {api} from './api.js';
import {pages, read, write} from './endpoints.js';

const SHOWS_REVIEWS = [
  'Review',
  'Designer',
  'Search',
  'Work',
  'Booking',
  'Record',
];

export const {
  useReviewsInfiniteQuery,
  useReviewSummaryQuery,
  useReviewQuery,
  useWriteReviewMutation,
  useEditReviewMutation,
  useDeleteReviewMutation,
  useReplyToReviewMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    reviews: build.infiniteQuery(pages('/designers/:id/reviews', 'Review')),
    reviewSummary: build.query(read('/designers/:id/review-summary', 'Review')),
    review: build.query(read('/reviews/:id', 'Review')),
    writeReview: build.mutation(
      write('POST /bookings/:bookingId/review', ...SHOWS_REVIEWS),
    ),
    editReview: build.mutation(write('PUT /reviews/:id', ...SHOWS_REVIEWS)),
    deleteReview: build.mutation(
      write('DELETE /reviews/:id', ...SHOWS_REVIEWS),
    ),
    replyToReview: build.mutation(write('PUT /reviews/:id/reply', 'Review')),
  }),
});
