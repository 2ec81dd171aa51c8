import {useDispatch, useSelector} from 'react-redux';
import {savedApi} from '../queries/saved.js';
import {useDevice} from './useDevice.js';
import {useFeedback} from './useFeedback.js';

const {scraps, addScrap, removeScrap} = savedApi.endpoints;
const selectScraps = scraps.select();

// Selects one yes or no, so that a favourite redraws its heart and not the list.
export function useScrap(targetType, targetId) {
  const dispatch = useDispatch();
  const {haptics} = useDevice();
  const feedback = useFeedback();
  const isSaved = useSelector(state =>
    Boolean(
      selectScraps(state).data?.some(scrap => scrap.targetId === targetId),
    ),
  );

  function toggle() {
    haptics.tap();
    dispatch(
      (isSaved ? removeScrap : addScrap).initiate(
        {targetType, targetId},
        {track: false},
      ),
    )
      .unwrap()
      .catch(feedback.failed);
  }
  return {isSaved, toggle};
}
