import {accountChanged} from '../store/session.js';
import {api} from './api.js';
import {read, wholeList, write} from './endpoints.js';

const updatesAccount = {
  // Whoever sent the request shows its failure.
  onQueryStarted: (values, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => dispatch(accountChanged(data)),
      () => {},
    ),
};

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    account: build.query({...read('/me', 'Account'), ...updatesAccount}),
    editAccount: build.mutation({
      ...write('PATCH /me', 'Designer'),
      ...updatesAccount,
    }),
    deletionEffects: build.query(read('/me/deletion', 'Booking')),
    requestDeletion: build.mutation(write('POST /me/deletion')),
    undoDeletion: build.mutation({
      ...write('DELETE /me/deletion'),
      ...updatesAccount,
    }),
    blockedPeople: build.query(wholeList('/me/blocks', 'Block')),
    block: build.mutation(write('PUT /me/blocks/:id', 'Block', 'Consultation')),
    unblock: build.mutation(
      write('DELETE /me/blocks/:id', 'Block', 'Consultation'),
    ),
    attribute: build.mutation({
      ...write('POST /attributions'),
      extraOptions: {isAnonymous: true},
    }),
  }),
});

export const {
  useEditAccountMutation,
  useDeletionEffectsQuery,
  useRequestDeletionMutation,
  useUndoDeletionMutation,
  useBlockedPeopleQuery,
  useBlockMutation,
  useUnblockMutation,
  useAttributeMutation,
} = accountApi;
