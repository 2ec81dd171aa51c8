import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import {useFeedback} from '../hooks/useFeedback.js';

export function useNoticeToasts() {
  const feedback = useFeedback();
  const navigation = useNavigation();
  const notice = useSelector(state => state.connection.latestNotice);

  const show = useEffectEvent(({title, subjectId}) => {
    const isOnScreen =
      subjectId && navigation.getState().routes.at(-1).params?.id === subjectId;
    if (title && !isOnScreen) {
      feedback.say(title);
    }
  });
  useEffect(() => {
    if (notice) {
      show(notice);
    }
  }, [notice]);
}
