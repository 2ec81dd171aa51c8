import {accountChanged, selectUser} from '../store/session.js';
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
    // A switch moves at once, so that a second tap builds on the first.
    changeSettings: build.mutation({
      ...write('PATCH /me'),
      onQueryStarted(changes, {dispatch, getState, queryFulfilled}) {
        const before = selectUser(getState());
        const undoing = Object.keys(changes).map(name => [name, before[name]]);
        const apply = values =>
          dispatch(accountChanged({...values, id: before.id}));
        apply(changes);
        queryFulfilled.catch(() => apply(Object.fromEntries(undoing)));
      },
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
  useAccountQuery,
  useEditAccountMutation,
  useChangeSettingsMutation,
  useDeletionEffectsQuery,
  useRequestDeletionMutation,
  useUndoDeletionMutation,
  useBlockedPeopleQuery,
  useBlockMutation,
  useUnblockMutation,
  useAttributeMutation,
} = accountApi;
