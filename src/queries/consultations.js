import {api} from './api.js';
import {pages, read, write} from './endpoints.js';

const UNREAD = {type: 'Consultation', id: 'unread'};

export const {
  useInboxInfiniteQuery,
  useUnreadThreadsQuery,
  useOpenConsultationsInfiniteQuery,
  useThreadQuery,
  useAdviceListInfiniteQuery,
  useAdviceQuery,
  useAskMutation,
  useMarkThreadReadMutation,
  useCloseThreadMutation,
  useSetThreadPublicMutation,
  useAnswerMutation,
  useSendMessageMutation,
  useRequestPreviewMutation,
  useSuggestBookingMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    inbox: build.infiniteQuery(pages('/consultations', 'Consultation', UNREAD)),
    unreadThreads: build.query(read('/consultations/unread', UNREAD)),
    openConsultations: build.infiniteQuery(
      pages('/consultations/open', 'Consultation'),
    ),
    thread: build.query(read('/consultations/:id', 'Consultation')),
    adviceList: build.infiniteQuery(pages('/advice', 'Consultation')),
    advice: build.query(read('/advice/:id', 'Consultation')),
    ask: build.mutation(write('POST /consultations', 'Consultation')),
    markThreadRead: build.mutation({
      ...write('POST /consultations/:id/read', UNREAD, 'Notice'),
      onQueryStarted({id}, {dispatch}) {
        dispatch(
          api.util.updateQueryData('thread', {id}, thread => {
            thread.isUnread = false;
          }),
        );
      },
    }),
    closeThread: build.mutation(
      write('POST /consultations/:id/close', 'Consultation'),
    ),
    setThreadPublic: build.mutation(
      write('PUT /consultations/:id/public', 'Consultation'),
    ),
    answer: build.mutation(
      write('POST /consultations/:id/answers', 'Consultation', 'Booking'),
    ),
    sendMessage: build.mutation(
      write('POST /answers/:answerId/messages', 'Consultation'),
    ),
    requestPreview: build.mutation(
      write('POST /answers/:id/preview', 'Consultation'),
    ),
    suggestBooking: build.mutation(
      write('POST /answers/:id/suggestions', 'Consultation', 'Booking'),
    ),
  }),
});
