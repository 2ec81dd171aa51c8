import {useNavigation, useRoute} from '@react-navigation/native';

// Opens Booking, on the day that she searched for if she came from Search.
export function useBook(designerId) {
  const navigation = useNavigation();
  const {date} = useRoute().params;
  return choice =>
    navigation.navigate('Booking', {
      designerId,
      ...(date && {date}),
      ...choice,
    });
}
