import {useScrap} from '../../hooks/useScrap.js';
import {useWords} from '../../hooks/useWords.js';
import {IconButton} from '../controls/IconButton.jsx';

export function FavouriteButton({designer: {id, displayName: name}}) {
  const {t} = useWords();
  const {isSaved, toggle} = useScrap('designer', id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      icon={isSaved ? 'heart' : 'heart-outline'}
      colour={isSaved ? 'caution' : 'ink'}
      label={t('designer.favourite', {name})}
      onPress={toggle}
    />
  );
}
