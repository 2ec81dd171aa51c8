import {refusalOf} from '@gyeol/domain/booking';
import {useNavigation} from '@react-navigation/native';
import {Linking} from 'react-native';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useChangeBookingMutation} from '../../queries/bookings.js';

export const callSalon = phone => Linking.openURL(`tel:${phone}`);

export function useCustomerActions(booking) {
  const {t, format, explain} = useWords();
  const open = useOverlays();
  const navigation = useNavigation();
  const now = useNow();
  const [changeBooking] = useChangeBookingMutation();
  const {id, status, designer} = booking;

  function explainRule(code) {
    const phone = designer?.phone ?? '';
    open(ConfirmSheet, {
      title: t('appointment.tooLate'),
      body: `${explain({code})}\n\n${booking.salonName}\n${format.phone(phone)}`,
      action: t('appointment.callSalon'),
      onConfirm: () => callSalon(phone),
    });
  }

  const ifAllowed = (action, proceed) => () => {
    const refusal = refusalOf(action, booking, 'customer', now);
    return refusal ? explainRule(refusal) : proceed();
  };

  const isPending = status === 'pending';
  return {
    cancelLabel: isPending
      ? t('appointment.withdraw')
      : t('appointment.cancel'),
    move: ifAllowed('move', () => navigation.navigate('MoveBooking', {id})),
    cancel: ifAllowed('cancel', () =>
      open(ConfirmSheet, {
        title: isPending
          ? t('appointment.withdrawTitle')
          : t('appointment.cancelTitle'),
        body: t('appointment.cancelBody', {
          when: format.dayTime(booking.startsAt),
        }),
        action: isPending
          ? t('appointment.withdraw')
          : t('appointment.yesCancel'),
        dismissal: t('appointment.keep'),
        isDestructive: true,
        onConfirm: () => changeBooking({id, action: 'cancel'}).unwrap(),
      }),
    ),
  };
}
