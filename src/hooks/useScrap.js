import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {savedApi} from '../queries/saved.js';
import {useDevice} from './useDevice.js';
import {useFeedback} from './useFeedback.js';

const {scraps, setScrap} = savedApi.endpoints;
const selectScraps = scraps.select();

// Selects one yes or no, so that a favourite redraws its heart and not the list.
// A tap shows at once, and goes back if the server does not take it.
export function useScrap(targetType, targetId) {
  const dispatch = useDispatch();
  const {haptics} = useDevice();
  const feedback = useFeedback();
  const [unanswered, setUnanswered] = useState(null);
  const isListed = useSelector(state =>
    Boolean(
      selectScraps(state).data?.some(scrap => scrap.targetId === targetId),
    ),
  );
  const isSaved =
    unanswered?.targetId === targetId ? unanswered.isSaved : isListed;

  async function toggle() {
    const change = {targetType, targetId, isSaved: !isSaved};
    haptics.tap();
    setUnanswered(change);
    const {error} = await dispatch(setScrap.initiate(change, {track: false}));
    setUnanswered(latest => (latest === change ? null : latest));
    if (error) {
      feedback.failed(error);
    }
  }
  return {isSaved, toggle};
}
