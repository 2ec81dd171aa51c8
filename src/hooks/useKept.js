import {useSelector} from 'react-redux';
import {bookingsApi} from '../queries/bookings.js';
import {hairProfileApi} from '../queries/hair-profile.js';
import {recordsApi} from '../queries/records.js';
import {savedApi} from '../queries/saved.js';

// A query whose last answer is on the device, and shows until a new one comes.
function useKept(endpoint) {
  const isCustomer = useSelector(
    state => state.session.user?.role === 'customer',
  );
  const {error, isFetching, refetch, fulfilledTimeStamp} = endpoint.useQuery(
    undefined,
    {skip: !isCustomer, refetchOnMountOrArgChange: 5},
  );
  const data = useSelector(state => state.offlineCopies[endpoint.name]);
  return {
    data,
    currentData: data,
    error,
    isFetching,
    refetch,
    fulfilledTimeStamp,
  };
}

export const useHairProfile = () =>
  useKept(hairProfileApi.endpoints.hairProfile);

export const useHairRecords = () => useKept(recordsApi.endpoints.hairRecords);

export const useSavedLookbook = () => useKept(savedApi.endpoints.lookbook);

export const useAppointments = view =>
  useKept(bookingsApi.endpoints[`${view}Appointments`]);

// One item's query, with the copy from a kept list until it answers.
export function useWithKeptItem(query, id, ...listNames) {
  const kept = useSelector(({offlineCopies}) =>
    listNames
      .flatMap(name => offlineCopies[name] ?? [])
      .find(item => item.id === id),
  );
  return {...query, currentData: query.currentData ?? kept};
}
