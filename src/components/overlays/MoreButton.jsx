import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {IconButton} from '../controls/IconButton.jsx';
import {MenuSheet} from './MenuSheet.jsx';

export function MoreButton({title, options, ...props}) {
  const {t} = useWords();
  const open = useOverlays();
  return (
    options.some(Boolean) && (
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreAbout', {title})}
        onPress={() => open(MenuSheet, {title, options})}
        {...props}
      />
    )
  );
}
