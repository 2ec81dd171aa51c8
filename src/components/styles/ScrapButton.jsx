import {useScrap} from '../../hooks/useScrap.js';
import {useWords} from '../../hooks/useWords.js';
import {Chip} from '../controls/Chip.jsx';

export function ScrapButton({targetType, targetId}) {
  const {t} = useWords();
  const {isSaved, toggle} = useScrap(targetType, targetId);
  return (
    <Chip
      role="checkbox"
      isOn={isSaved}
      icon={isSaved ? 'albums' : 'albums-outline'}
      label={t('myStyle.scrap')}
      onPress={toggle}
    />
  );
}
