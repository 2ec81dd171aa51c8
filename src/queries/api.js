import {createApi, fetchBaseQuery} from '@reduxjs/toolkit/query/react';
import {connectionChanged, requestLost} from '../store/connection.js';
import {selectToken, sessionLost} from '../store/session.js';
import {OFFLINE, isAccountHold, problemFrom} from './problems.js';

const CLOCK_TOLERANCE = 10_000;
const PING_PATIENCE = 8000;

const TAGS = [
  'Account',
  'Block',
  'Booking',
  'Consultation',
  'Designer',
  'HairProfile',
  'Lookbook',
  'Moderation',
  'Notice',
  'Record',
  'Review',
  'Scrap',
  'Search',
  'Style',
  'Ticket',
  'Work',
];

const send = fetchBaseQuery({timeout: 20_000});

function noteConnection({getState, dispatch}, problem, response) {
  const {connection} = getState();
  const wasAnswered = problem !== OFFLINE;
  if (wasAnswered !== connection.isServerReachable) {
    dispatch(
      wasAnswered
        ? connectionChanged({isServerReachable: true})
        : requestLost(),
    );
  }
  const clockOffset =
    Date.parse(response?.headers.get('X-Server-Time')) - Date.now();
  if (Math.abs(clockOffset - connection.clockOffset) > CLOCK_TOLERANCE) {
    dispatch(connectionChanged({clockOffset}));
  }
}

async function baseQuery(
  {url, headers, ...request},
  store,
  {isAnonymous} = {},
) {
  const token = selectToken(store.getState());
  const {data, error, meta} = await send(
    {
      ...request,
      url: store.extra.apiUrl + url,
      headers: {
        ...headers,
        ...(token && !isAnonymous && {Authorization: `Bearer ${token}`}),
      },
    },
    store,
    {},
  );
  // A late answer for whoever was signed in before must not reach the next person.
  if (token !== selectToken(store.getState()) || store.signal.aborted) {
    return {error: {status: 401, code: 'signed_out'}};
  }
  const problem = error && problemFrom(error.data);
  noteConnection(store, problem, meta?.response);
  if (token && problem?.code === 'signed_out') {
    store.dispatch(sessionLost());
  }
  if (problem && isAccountHold(problem)) {
    store.dispatch(api.util.invalidateTags(['Account']));
  }
  return problem ? {error: problem} : {data};
}

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  // A screen seen before paints from the cache while it asks again.
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 15 * 60,
  endpoints: build => ({
    ping: build.mutation({
      query: () => ({url: '/health', timeout: PING_PATIENCE}),
    }),
  }),
});

export const refreshEverything = ({except = []} = {}) =>
  api.util.invalidateTags(TAGS.filter(tag => !except.includes(tag)));
