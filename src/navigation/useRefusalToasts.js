import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import {useFeedback} from '../hooks/useFeedback.js';
import {useWords} from '../hooks/useWords.js';

// A queued save can be refused while she is on any screen.
export function useRefusalToasts() {
  const {t} = useWords();
  const feedback = useFeedback();
  const count = useSelector(state => state.lookbookQueue.refused.length);
  const show = useEffectEvent(() => feedback.say(t('myStyle.refusedToast')));
  useEffect(() => {
    if (count > 0) {
      show();
    }
  }, [count]);
}
