import {useBusy} from '../hooks/useBusy.js';
import {useDevice} from '../hooks/useDevice.js';
import {useWords} from '../hooks/useWords.js';
import {IconButton} from './controls/IconButton.jsx';

export function ShareButton({lines}) {
  const {t} = useWords();
  const {share} = useDevice();
  const [send] = useBusy(() =>
    share({message: lines.filter(Boolean).join('\n')}),
  );
  return (
    <IconButton icon="share-outline" label={t('common.share')} onPress={send} />
  );
}
