import {Screen} from '../../components/layout/Screen.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {useBlockOption} from '../../components/trust/useBlockOption.js';
import {useAccount} from '../../hooks/useAccount.js';
import {useWithKeptItem} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {useBookingQuery} from '../../queries/bookings.js';
import {CustomerView} from './CustomerView.jsx';
import {DesignerView} from './DesignerView.jsx';

export function AppointmentScreen({
  route: {
    params: {id},
  },
}) {
  const {t} = useWords();
  const isCustomer = useAccount().role === 'customer';
  const query = useWithKeptItem(
    useBookingQuery({id}),
    id,
    'upcomingAppointments',
    'pastAppointments',
  );
  const booking = shownDataOf(query);
  const blockOption = useBlockOption(
    ...(isCustomer
      ? [booking?.designerId, booking?.designer?.displayName]
      : [booking?.customerId, booking?.customerName]),
  );
  const title = t('appointment.title');
  return (
    <Screen
      title={title}
      actions={<MoreButton title={title} options={[blockOption]} />}>
      <Loaded query={query} skeleton="paragraphs">
        {() =>
          isCustomer ? (
            <CustomerView booking={booking} />
          ) : (
            <DesignerView booking={booking} />
          )
        }
      </Loaded>
    </Screen>
  );
}
