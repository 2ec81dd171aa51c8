import {titleOf} from '@gyeol/domain/styles';
import {useWords} from '../../hooks/useWords.js';
import {IconButton} from '../controls/IconButton.jsx';
import {useLookToggle} from './useLookToggle.js';

export function SaveLookButton({look, ...props}) {
  const {t, language} = useWords();
  const {isSaved, icon, toggle} = useLookToggle(look);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      icon={icon}
      colour={isSaved ? 'brand' : 'ink'}
      label={t('myStyle.saveNamed', {title: titleOf(look, language)})}
      onPress={toggle}
      {...props}
    />
  );
}
