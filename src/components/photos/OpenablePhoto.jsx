import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {Tap} from '../controls/Tap.jsx';
import {Photo} from './Photo.jsx';
import {PhotoViewer} from './PhotoViewer.jsx';

// One of `urls`, which opens the viewer on all of them.
export function OpenablePhoto({urls, index = 0, beforeUrl, label, ...props}) {
  const {t} = useWords();
  const open = useOverlays();
  const captionOf = url =>
    beforeUrl && (url === beforeUrl ? t('photos.before') : t('photos.after'));
  const view = () =>
    open(PhotoViewer, {
      photos: urls.map(url => ({url, caption: captionOf(url)})),
      startAt: index,
    });
  return (
    <Tap
      label={
        label ?? t('photos.position', {place: index + 1, total: urls.length})
      }
      onPress={view}>
      <Photo url={urls[index]} {...props} />
    </Tap>
  );
}
