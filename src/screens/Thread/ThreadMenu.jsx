import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {useBlockOption} from '../../components/trust/useBlockOption.js';
import {useReportOption} from '../../components/trust/useReportOption.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useCloseThreadMutation,
  useSetThreadPublicMutation,
} from '../../queries/consultations.js';

export function ThreadMenu({
  thread: {id, standing, status, isPublic, customerId, customerName},
}) {
  const {t} = useWords();
  const open = useOverlays();
  const [closeThread] = useCloseThreadMutation();
  const [setPublic] = useSetThreadPublicMutation();
  const designerOptions = [
    useReportOption('consultation', id),
    useBlockOption(customerId, customerName),
  ];
  const flipPublic = () => setPublic({id, isPublic: !isPublic}).unwrap();

  const customerOptions = [
    isPublic
      ? {
          icon: 'lock-closed-outline',
          label: t('consult.makePrivate'),
          onPress: flipPublic,
        }
      : {
          icon: 'bulb-outline',
          label: t('consult.makePublic'),
          onPress: () =>
            open(ConfirmSheet, {
              title: t('consult.makePublic'),
              body: t('consult.publicNote'),
              action: t('consult.publish'),
              onConfirm: flipPublic,
            }),
        },
    status !== 'closed' && {
      icon: 'checkmark-done-outline',
      label: t('consult.close'),
      onPress: () =>
        open(ConfirmSheet, {
          title: t('consult.closeTitle'),
          body: t('consult.closeBody'),
          action: t('consult.close'),
          onConfirm: () => closeThread({id}).unwrap(),
        }),
    },
  ];
  return (
    <MoreButton
      title={t('consult.one')}
      options={standing === 'customer' ? customerOptions : designerOptions}
    />
  );
}
