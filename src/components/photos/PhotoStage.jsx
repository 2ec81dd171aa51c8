import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useWords} from '../../hooks/useWords.js';
import {colours, radii} from '../../theme/index.js';
import {Tap} from '../controls/Tap.jsx';
import {Columns} from '../layout/Columns.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {PhotoLabel, PhotoRibbon} from './OnPhoto.jsx';
import {OpenablePhoto} from './OpenablePhoto.jsx';
import {Photo} from './Photo.jsx';

// A narrower screen has no room for a ribbon and a label on one photo.
const ROOMY_WIDTH = 375;

// One large photo, beside its "before" if it has one, above the other angles.
export function PhotoStage({photoUrls, beforePhotoUrl, ribbon}) {
  const {t} = useWords();
  const {width, fontScale} = useWindowDimensions();
  const hasRoom = width / fontScale >= ROOMY_WIDTH;
  const [chosen, setChosen] = useState(0);
  const shown = Math.min(chosen, photoUrls.length - 1);
  const urls = [...photoUrls, beforePhotoUrl].filter(Boolean);
  return (
    <Stack>
      <Columns gap={6}>
        {beforePhotoUrl && (
          <OpenablePhoto
            urls={urls}
            index={urls.length - 1}
            beforeUrl={beforePhotoUrl}
            label={t('photos.before')}>
            <PhotoLabel label={t('photos.before')} />
          </OpenablePhoto>
        )}
        <OpenablePhoto
          urls={urls}
          index={shown}
          beforeUrl={beforePhotoUrl}
          size={beforePhotoUrl ? 'grid' : 'full'}
          label={t('photos.enlarge')}>
          {ribbon && <PhotoRibbon label={ribbon} />}
          {beforePhotoUrl && (!ribbon || hasRoom) && (
            <PhotoLabel label={t('photos.after')} />
          )}
        </OpenablePhoto>
      </Columns>
      {photoUrls.length > 1 && (
        <Row gap={2}>
          {photoUrls.map((url, index) => (
            <Tap
              key={url}
              role="radio"
              aria-checked={index === shown}
              label={t('photos.position', {
                place: index + 1,
                total: photoUrls.length,
              })}
              onPress={() => setChosen(index)}
              style={[styles.thumb, index === shown && styles.shown]}>
              <Photo url={url} width={44} size="thumb" />
            </Tap>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumb: {
    borderWidth: 2,
    borderRadius: radii.control + 2,
    borderColor: colours.clear,
  },
  shown: {borderColor: colours.brand},
});
