import {useNavigation} from '@react-navigation/native';
import {BookingCard} from '../../components/bookings/BookingCard.jsx';
import {TabStrip} from '../../components/controls/TabStrip.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {ReviewButton} from '../../components/reviews/ReviewButton.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useAppointments} from '../../hooks/useKept.js';
import {useTabs} from '../../hooks/useTabs.js';
import {useWords} from '../../hooks/useWords.js';
import {openTab} from '../../navigation/links.js';

function PastAppointment({item: booking}) {
  const isToReview =
    booking.status === 'completed' && !booking.review && booking.designer;
  return (
    <BookingCard item={booking}>
      {isToReview && <ReviewButton bookingId={booking.id} review={null} />}
    </BookingCard>
  );
}

function AppointmentList({view}) {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <QueryList
      query={useAppointments(view)}
      Item={view === 'past' ? PastAppointment : BookingCard}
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
