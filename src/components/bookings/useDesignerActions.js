import {OPTIONAL_REASON, REASON, mayDo} from '@gyeol/domain/booking';
import {useNavigation} from '@react-navigation/native';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useNow} from '../../hooks/useNow.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useChangeBookingMutation} from '../../queries/bookings.js';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';
import {PromptSheet} from '../overlays/PromptSheet.jsx';

export function useDesignerActions(booking) {
  const {t} = useWords();
  const open = useOverlays();
  const feedback = useFeedback();
  const navigation = useNavigation();
  const [changeBooking] = useChangeBookingMutation();
  const now = useNow();
  const {id, status, customerName: name} = booking;
  const act = (action, reason) => changeBooking({id, action, reason}).unwrap();

  return {
    isDue:
      status === 'confirmed' && mayDo('complete', booking, 'designer', now),
    confirm: () =>
      act('confirm').then(() =>
        feedback.succeeded(t('appointment.confirmed', {name})),
      ),
    complete: () =>
      act('complete').then(({recordId}) =>
        navigation.navigate('RecordForm', {id: recordId}),
      ),
    decline: () =>
      open(PromptSheet, {
        title: t('appointment.declineTitle', {name}),
        label: t('appointment.optionalReason'),
        rule: OPTIONAL_REASON,
        action: t('appointment.decline'),
        isDestructive: true,
        onSubmit: reason => act('decline', reason),
      }),
    cancel: () =>
      open(PromptSheet, {
        title: t('appointment.cancelTitle'),
        label: t('appointment.reasonFor', {name}),
        rule: REASON,
        action: t('appointment.cancelAppointment'),
        isDestructive: true,
        onSubmit: reason => act('cancel', reason),
      }),
    markNoShow: () =>
      open(ConfirmSheet, {
        title: t('appointment.noShowTitle'),
        body: t('appointment.noShowBody', {name}),
        action: t('appointment.noShow'),
        isDestructive: true,
        onConfirm: () => act('no-show'),
      }),
  };
}
