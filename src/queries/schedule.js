import {api} from './api.js';
import {read, write} from './endpoints.js';

export const {
  useDayQuery,
  useHoursQuery,
  useSetHoursMutation,
  useBlockTimeMutation,
  useUnblockTimeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    day: build.query(read('/schedule/days/:date', 'Booking')),
    hours: build.query(read('/schedule/hours', 'Booking')),
    setHours: build.mutation(
      write('PUT /schedule/hours', 'Booking', 'Designer'),
    ),
    blockTime: build.mutation(write('POST /schedule/blocks', 'Booking')),
    unblockTime: build.mutation(
      write('DELETE /schedule/blocks/:id', 'Booking'),
    ),
  }),
});
