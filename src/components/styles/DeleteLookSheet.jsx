import {useWords} from '../../hooks/useWords.js';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';

export function DeleteLookSheet(props) {
  const {t} = useWords();
  return (
    <ConfirmSheet
      title={t('myStyle.deleteLook')}
      body={t('myStyle.deleteLookBody')}
      action={t('common.delete')}
      isDestructive
      {...props}
    />
  );
}
