import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

const FRESH_FOR = 5000;

// Tabs stay mounted, so coming back to one must ask again by itself.
export function useRefetchOnFocus({refetch, error, fulfilledTimeStamp}) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (error || Date.now() - fulfilledTimeStamp > FRESH_FOR) {
          refetch();
        }
      }),
    [navigation, refetch, error, fulfilledTimeStamp],
  );
}
