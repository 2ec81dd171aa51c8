import {api} from './api.js';
import {pages, read, wholeList, write} from './endpoints.js';

const SHOWS_BOOKINGS = ['Booking', 'Designer', 'Search', 'Consultation'];

export const bookingsApi = api.injectEndpoints({
  endpoints: build => ({
    upcomingAppointments: build.query(
      wholeList('/bookings?view=upcoming', 'Booking'),
    ),
    pastAppointments: build.query(wholeList('/bookings?view=past', 'Booking')),
    designerBookings: build.infiniteQuery(pages('/bookings', 'Booking')),
    booking: build.query(read('/bookings/:id', 'Booking')),
    nextVisit: build.query(read('/me/next-visit', 'Booking', 'Record')),
    freeTimes: build.query(
      read('/designers/:designerId/free-times', 'Booking'),
    ),
    timesToMoveTo: build.query(
      read('/bookings/:bookingId/free-times', 'Booking'),
    ),
    requestBooking: build.mutation(write('POST /bookings', ...SHOWS_BOOKINGS)),
    changeBooking: build.mutation(
      write('POST /bookings/:id/:action', ...SHOWS_BOOKINGS),
    ),
    setSharing: build.mutation(write('PUT /bookings/:id/sharing', 'Booking')),
  }),
});

export const {
  useDesignerBookingsInfiniteQuery,
  useBookingQuery,
  useNextVisitQuery,
  useFreeTimesQuery,
  useTimesToMoveToQuery,
  useRequestBookingMutation,
  useChangeBookingMutation,
  useSetSharingMutation,
} = bookingsApi;
