import {namesOf} from '@gyeol/domain/booking';
import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../../hooks/useAccount.js';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr, dotted, visitText} from '../../i18n/phrases.js';
import {Tap} from '../controls/Tap.jsx';
import {Chevron} from '../Icon.jsx';
import {Card} from '../layout/Card.jsx';
import {MediaRow} from '../layout/MediaRow.jsx';
import {StatusTag} from './StatusTag.jsx';

export function BookingCard({item: booking, children}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const isCustomer = useAccount().role === 'customer';
  const {id, designer, look, services} = booking;
  const who = isCustomer
    ? [designerNameOr(t, designer?.displayName), booking.salonName]
    : [booking.customerName, visitText(t, booking.visitNumber)];
  return (
    <Card
      role="article"
      aria-label={dotted([who[0], namesOf(services)])}
      gap={12}>
      <Tap onPress={() => navigation.navigate('Appointment', {id})}>
        <MediaRow
          photoUrl={look?.imageUrl ?? (isCustomer ? designer?.photoUrl : null)}
          icon="cut-outline"
          photoWidth={66}
          title={format.dayTime(booking.startsAt)}
          lines={[
            dotted([namesOf(services), format.won(booking.total)]),
            dotted(who),
          ]}
          end={<Chevron />}>
          <StatusTag status={booking.status} />
        </MediaRow>
      </Tap>
      {children}
    </Card>
  );
}
