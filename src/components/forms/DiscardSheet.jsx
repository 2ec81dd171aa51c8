import {useWords} from '../../hooks/useWords.js';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';

export function DiscardSheet({onDiscard, onClose}) {
  const {t} = useWords();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      action={t('common.discard')}
      dismissal={t('common.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
