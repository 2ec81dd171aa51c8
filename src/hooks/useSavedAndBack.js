import {useNavigation} from '@react-navigation/native';
import {useFeedback} from './useFeedback.js';
import {useWords} from './useWords.js';

// What most forms do once saved: say so, and go back.
export function useSavedAndBack() {
  const {t} = useWords();
  const navigation = useNavigation();
  const feedback = useFeedback();
  return async (request, message = t('common.saved')) => {
    await request.unwrap();
    feedback.succeeded(message);
    navigation.goBack();
  };
}
