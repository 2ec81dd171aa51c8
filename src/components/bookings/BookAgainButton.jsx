import {totalOf} from '@gyeol/domain/booking';
import {useNavigation} from '@react-navigation/native';
import {useWords} from '../../hooks/useWords.js';
import {Button} from '../controls/Button.jsx';

// `visit` is a booking or a hair record.
export function BookAgainButton({visit: {designerId, services}, ...props}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const book = () =>
    navigation.navigate('Booking', {
      designerId,
      serviceIds: services.map(({id}) => id).join(),
      lastTotal: totalOf(services),
    });
  return <Button label={t('booking.again')} onPress={book} {...props} />;
}
