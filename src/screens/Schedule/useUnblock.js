import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useUnblockTimeMutation} from '../../queries/schedule.js';
import {blockText} from './block-text.js';

export function useUnblock() {
  const {t, format} = useWords();
  const open = useOverlays();
  const [unblockTime] = useUnblockTimeMutation();
  return block =>
    open(ConfirmSheet, {
      title: t('schedule.reopenTitle'),
      body: dotted([
        t(`schedule.kinds.${block.kind}`),
        blockText(format, block),
        block.note,
      ]),
      action: t('schedule.reopen'),
      onConfirm: () => unblockTime({id: block.id}).unwrap(),
    });
}
