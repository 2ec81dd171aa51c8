import {useDevice} from '../../hooks/useDevice.js';
import {useSavedLook} from '../../hooks/useLookbook.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {DeleteLookSheet} from './DeleteLookSheet.jsx';

export const lookOfStyle = ({id, title, titleKo, imageUrl}) => ({
  styleId: id,
  title,
  titleKo,
  imageUrl,
});

export function useLookToggle(look) {
  const {t} = useWords();
  const open = useOverlays();
  const {haptics} = useDevice();
  const {item, save, remove} = useSavedLook(look);

  function toggle() {
    haptics.tap();
    if (!item) {
      save();
    } else if (item.note) {
      open(DeleteLookSheet, {onConfirm: remove});
    } else {
      remove();
    }
  }
  const savedLabel = item?.isPending
    ? t('myStyle.savedPending')
    : t('myStyle.saved');
  return {
    isSaved: Boolean(item),
    icon: item ? 'bookmark' : 'bookmark-outline',
    label: item ? savedLabel : t('myStyle.save'),
    toggle,
  };
}
