import {useFeedback} from '../../hooks/useFeedback.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useBlockMutation} from '../../queries/account.js';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';

export function useBlockOption(id, name) {
  const {t} = useWords();
  const open = useOverlays();
  const feedback = useFeedback();
  const [block] = useBlockMutation();
  const label = t('trust.blockNamed', {name});
  const confirm = () =>
    open(ConfirmSheet, {
      title: label,
      body: t('trust.blockBody'),
      action: t('trust.block'),
      isDestructive: true,
      onConfirm: () =>
        block({id})
          .unwrap()
          .then(() => feedback.succeeded(t('trust.blocked', {name}))),
    });
  return (
    Boolean(id && name) && {
      icon: 'ban-outline',
      colour: 'caution',
      label,
      onPress: confirm,
    }
  );
}
