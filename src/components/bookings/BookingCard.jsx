import {isLive, namesOf} from '@gyeol/domain/booking';
import {dayOf, daysBetween} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../../hooks/useAccount.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr, dotted, visitText} from '../../i18n/phrases.js';
import {Tap} from '../controls/Tap.jsx';
import {Chevron} from '../Icon.jsx';
import {Card} from '../layout/Card.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Photo} from '../photos/Photo.jsx';
import {Text} from '../Text.jsx';
import {StatusTag} from './StatusTag.jsx';
import {lengthText, visitDayText} from './visit-text.js';

function Countdown({startsAt}) {
  const {t, format} = useWords();
  const now = useNow();
  const count = daysBetween(dayOf(now), dayOf(startsAt));
  return (
    count >= 0 && (
      <Text kind="overline">
        {count > 1
          ? t('appointment.inDays', {count})
          : format.nearDay(startsAt, now)}
      </Text>
    )
  );
}

export function BookingCard({item: booking, children}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const isCustomer = useAccount().role === 'customer';
  const {id, designer, look, services, startsAt} = booking;
  const when = isLive(booking)
    ? format.dayTime(startsAt)
    : visitDayText(format, startsAt, now);
  const who = isCustomer
    ? [designerNameOr(t, designer?.displayName), booking.salonName]
    : [booking.customerName, visitText(t, booking.visitNumber)];
  const photoUrl = look?.imageUrl ?? (isCustomer && designer?.photoUrl);
  return (
    <Card
      role="article"
      aria-label={dotted([who[0], namesOf(services)])}
      gap={12}>
      <Tap onPress={() => navigation.navigate('Appointment', {id})}>
        <Row gap={12}>
          <Stack grow>
            <Row wrap>
              <StatusTag status={booking.status} />
              {booking.status === 'confirmed' && (
                <Countdown startsAt={startsAt} />
              )}
            </Row>
            <Stack gap={2}>
              <Text kind="name">{when}</Text>
              <Text kind="label" lines={2}>
                {dotted(who)}
              </Text>
              <Text colour="quiet" lines={2}>
                {dotted([
                  namesOf(services),
                  !isCustomer && lengthText(format, services),
                  format.won(booking.total),
                ])}
              </Text>
            </Stack>
          </Stack>
          {photoUrl ? (
            <Photo url={photoUrl} width={isCustomer ? 72 : 60} size="thumb" />
          ) : (
            <Chevron />
          )}
        </Row>
      </Tap>
      {children}
    </Card>
  );
}
