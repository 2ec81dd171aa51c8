import {api} from './api.js';
import {pages, write} from './endpoints.js';

export const {
  useOwnTicketsInfiniteQuery,
  useOpenTicketMutation,
  useReportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    ownTickets: build.infiniteQuery(pages('/tickets', 'Ticket')),
    openTicket: build.mutation(write('POST /tickets', 'Ticket')),
    report: build.mutation(
      write(
        'POST /reports',
        'Review',
        'Work',
        'Designer',
        'Consultation',
        'Search',
      ),
    ),
  }),
});
