import {useState} from 'react';
import {useAccount} from '../../hooks/useAccount.js';
import {useDevice} from '../../hooks/useDevice.js';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {AreaSheet} from './AreaSheet.jsx';
import {NO_FILTERS} from './filters.js';

// Her position lives only in this state: it is sent with a search and never stored.
export function useFilters() {
  const {t} = useWords();
  const open = useOverlays();
  const feedback = useFeedback();
  const {findPosition} = useDevice();
  const {regionCode: home} = useAccount();
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    q: '',
    regionCode: home,
    lat: null,
    lng: null,
    sort: 'rating',
  });
  const change = changes => setFilters(current => ({...current, ...changes}));

  const searchAnywhere = () =>
    change({
      regionCode: null,
      lat: null,
      lng: null,
      sort: filters.sort === 'distance' ? 'rating' : filters.sort,
    });

  async function searchNearMe(more) {
    const position = await findPosition();
    if (position) {
      change({...position, regionCode: null, ...more});
    } else {
      feedback.say(t('search.noPosition'));
    }
    return position !== null;
  }

  const chooseArea = more =>
    open(AreaSheet, {
      value: filters.regionCode,
      onNearMe: () => searchNearMe(more),
      onAnywhere: searchAnywhere,
      onPick: regionCode => change({regionCode, ...more}),
    });

  async function sortBy(sort) {
    const hasOrigin = filters.regionCode !== null || filters.lat !== null;
    if (sort !== 'distance' || hasOrigin) {
      change({sort});
    } else if (!(await searchNearMe({sort}))) {
      chooseArea({sort});
    }
  }

  return {filters, change, chooseArea, searchAnywhere, sortBy};
}
