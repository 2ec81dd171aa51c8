import {useNavigation} from '@react-navigation/native';
import {BookAgainButton} from '../../components/bookings/BookAgainButton.jsx';
import {BookingCard} from '../../components/bookings/BookingCard.jsx';
import {TabStrip} from '../../components/controls/TabStrip.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Divider} from '../../components/layout/Divider.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {ReviewButton} from '../../components/reviews/ReviewButton.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useAppointments} from '../../hooks/useKept.js';
import {useTabs} from '../../hooks/useTabs.js';
import {useWords} from '../../hooks/useWords.js';
import {openTab} from '../../navigation/links.js';

function UpcomingAppointment({item: booking}) {
  const {t, format} = useWords();
  return (
    <BookingCard item={booking}>
      <Divider />
      {booking.status === 'pending' ? (
        <Hint
          icon="hourglass-outline"
          text={t('appointment.answerBy', {
            when: format.dayTime(booking.respondBy),
          })}
        />
      ) : (
        <Hint
          icon="location-outline"
          text={booking.designer?.address ?? booking.salonName}
        />
      )}
    </BookingCard>
  );
}

function PastAppointment({item: booking}) {
  return (
    <BookingCard item={booking}>
      {booking.status === 'completed' && booking.designer && (
        <Columns gap={8}>
          {!booking.review && (
            <ReviewButton bookingId={booking.id} review={null} />
          )}
          <BookAgainButton small kind="tinted" visit={booking} />
        </Columns>
      )}
    </BookingCard>
  );
}

function AppointmentList({view}) {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <QueryList
      query={useAppointments(view)}
      Item={view === 'past' ? PastAppointment : UpcomingAppointment}
      skeleton="paragraphs"
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t(`appointment.none.${view}`)}
          text={t('appointment.noneHint')}
          action={{
            label: t('search.find'),
            onPress: () => openTab(navigation, 'Search'),
          }}
        />
      }
    />
  );
}

export function AppointmentsScreen() {
  const {t} = useWords();
  const tabs = useTabs(['upcoming', 'past']);
  return (
    <Screen isTab title={t('appointment.mine')}>
      <TabStrip {...tabs} labelOf={view => t(`appointment.views.${view}`)} />
      <AppointmentList key={tabs.value} view={tabs.value} />
    </Screen>
  );
}
