import {selectUser} from '../store/session.js';
import {api} from './api.js';
import {NEVER_KEPT, read, write} from './endpoints.js';
import {OFFLINE} from './problems.js';

export const ALLERGIES_ENTRY = 'allergies';

// The offline copy of her allergy note lives in the keychain, and nowhere else.
async function readAllergies(
  values,
  {extra: {keychain}, getState},
  options,
  baseQuery,
) {
  const ownerId = selectUser(getState())?.id;
  const {data, error} = await baseQuery({url: '/me/allergies'});
  if (data) {
    await keychain
      .set(ALLERGIES_ENTRY, JSON.stringify({ownerId, data}))
      .catch(() => null);
    return {data};
  }
  const kept =
    error === OFFLINE
      ? JSON.parse(await keychain.get(ALLERGIES_ENTRY).catch(() => null))
      : null;
  return kept && kept.ownerId === ownerId ? {data: kept.data} : {error};
}

export const hairProfileApi = api.injectEndpoints({
  endpoints: build => ({
    hairProfile: build.query(read('/me/hair-profile', 'HairProfile')),
    saveHairProfile: build.mutation(
      write('PUT /me/hair-profile', 'HairProfile', 'Style'),
    ),
    allergies: build.query({
      queryFn: readAllergies,
      providesTags: ['HairProfile'],
    }),
    saveAllergies: build.mutation(write('PUT /me/allergies', 'HairProfile')),
    addTreatment: build.mutation(write('POST /me/treatments', 'HairProfile')),
    deleteTreatment: build.mutation(
      write('DELETE /me/treatments/:id', 'HairProfile'),
    ),
    profileViews: build.query(read('/bookings/:id/profile-views', 'Booking')),
    brief: build.query({
      ...read('/bookings/:id/hair-profile', 'Booking'),
      ...NEVER_KEPT,
    }),
    cautions: build.query({
      ...read('/schedule/days/:date/cautions', 'Booking'),
      ...NEVER_KEPT,
    }),
  }),
});

export const {
  useSaveHairProfileMutation,
  useAllergiesQuery,
  useSaveAllergiesMutation,
  useAddTreatmentMutation,
  useDeleteTreatmentMutation,
  useProfileViewsQuery,
  useBriefQuery,
  useCautionsQuery,
} = hairProfileApi;
