import {namesOf} from '@gyeol/domain/booking';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {BookAgainButton} from '../../components/bookings/BookAgainButton.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {Chevron} from '../../components/Icon.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Text} from '../../components/Text.jsx';
import {useAppointments} from '../../hooks/useKept.js';
import {useNow} from '../../hooks/useNow.js';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useNextVisitQuery} from '../../queries/bookings.js';

function Teaser({photoUrl, overline, title, line, onPress, children}) {
  return (
    <Wash>
      <Row>
        <Tap onPress={onPress} style={styles.summary}>
          <Photo url={photoUrl} icon="cut-outline" width={54} size="thumb" />
          <Stack grow gap={1}>
            <Text kind="overline">{overline}</Text>
            <Text kind="name">{title}</Text>
            <Text kind="small" colour="body">
              {line}
            </Text>
          </Stack>
          {!children && <Chevron />}
        </Tap>
        {children}
      </Row>
    </Wash>
  );
}

function Appointment({
  booking: {id, status, startsAt, services, designer, look},
}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  return (
    <Teaser
      photoUrl={look?.imageUrl ?? designer?.photoUrl}
      overline={
        status === 'pending'
          ? t('booking.states.pending')
          : t('appointment.next')
      }
      title={format.dayTime(startsAt)}
      line={dotted([namesOf(services), designer?.displayName])}
      onPress={() => navigation.navigate('Appointment', {id})}
    />
  );
}

function DueVisit({record}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const {id, nextFreeAt, designerName: name} = record;
  return (
    <Teaser
      photoUrl={record.photoUrl ?? record.look?.imageUrl}
      overline={t('record.due', {date: format.shortDate(record.dueOn)})}
      title={namesOf(record.services)}
      line={
        nextFreeAt
          ? t('record.designerFree', {
              name,
              when: format.nearDayTime(nextFreeAt, now),
            })
          : record.salonName
      }
      onPress={() => navigation.navigate('Record', {id})}>
      {nextFreeAt && <BookAgainButton small visit={record} />}
    </Teaser>
  );
}

export function NextVisit() {
  const query = useNextVisitQuery();
  const now = useNow();
  // The copy on the device may be days old.
  const keptBooking = useAppointments('upcoming').data?.find(
    ({endsAt}) => new Date(endsAt) > now,
  );
  useRefetchOnFocus(query);
  const {booking = keptBooking, due} = query.data ?? {};
  if (booking) {
    return <Appointment booking={booking} />;
  }
  return due && <DueVisit record={due} />;
}

const styles = StyleSheet.create({
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
});
