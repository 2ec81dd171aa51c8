import {api} from './api.js';
import {pages, read, write} from './endpoints.js';

const UNREAD = {type: 'Notice', id: 'unread'};

export const {
  useNoticesInfiniteQuery,
  useUnreadNoticesQuery,
  useMarkNoticesReadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    notices: build.infiniteQuery(pages('/notices', 'Notice')),
    unreadNotices: build.query(read('/notices/unread', UNREAD)),
    markNoticesRead: build.mutation(write('POST /notices/read', UNREAD)),
  }),
});
