import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWords} from '../../hooks/useWords.js';
import {TOUCH_TARGET} from '../../theme/index.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {FullScreen} from '../overlays/FullScreen.jsx';
import {Text} from '../Text.jsx';
import {Photo} from './Photo.jsx';
import {Zoomable} from './Zoomable.jsx';

// `photos` is [{url, caption, note}].
export function PhotoViewer({photos, startAt = 0, onClose}) {
  const {t} = useWords();
  const [index, setIndex] = useState(startAt);
  const {url, caption, note} = photos[index];
  const turn = step =>
    setIndex(current =>
      Math.max(0, Math.min(photos.length - 1, current + step)),
    );

  return (
    <FullScreen
      title={t('photos.position', {place: index + 1, total: photos.length})}
      onClose={onClose}>
      <Zoomable key={index} onSwipe={turn}>
        <Photo url={url} size="full" fills />
      </Zoomable>
      <Row gutter style={styles.foot}>
        <View style={styles.arrow}>
          {index > 0 && (
            <IconButton
              icon="chevron-back"
              colour="white"
              label={t('photos.previous')}
              onPress={() => turn(-1)}
            />
          )}
        </View>
        <Stack grow gap={2}>
          {caption ? (
            <Text kind="heading" colour="white" centred>
              {caption}
            </Text>
          ) : null}
          {note ? (
            <Text kind="lead" colour="white" centred>
              {note}
            </Text>
          ) : null}
        </Stack>
        <View style={styles.arrow}>
          {index < photos.length - 1 && (
            <IconButton
              icon="chevron-forward"
              colour="white"
              label={t('photos.next')}
              onPress={() => turn(1)}
            />
          )}
        </View>
      </Row>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  foot: {minHeight: 88, paddingVertical: 12},
  arrow: {width: TOUCH_TARGET},
});
