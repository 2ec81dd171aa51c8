import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useDevice} from '../../hooks/useDevice.js';
import {useWords} from '../../hooks/useWords.js';
import {PHOTO_RATIO, colours, radii} from '../../theme/index.js';
import {SeekBar} from './SeekBar.jsx';

export function Player({style, isMuted, onMute, onNext}) {
  const {t} = useWords();
  const {Video, apiUrl} = useDevice();
  const video = useRef(null);
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [duration, setDuration] = useState(0);
  const [position, setPosition] = useState(0);

  function seek(seconds) {
    if (duration > 0) {
      video.current.seek(seconds);
      setPosition(seconds);
    }
  }

  function fail() {
    setHasFailed(true);
    setDuration(0);
    setPosition(0);
  }

  return (
    <Stack gap={0}>
      <View style={styles.stage}>
        {hasFailed ? (
          <EmptyState
            icon="videocam-off-outline"
            title={t('styles.videoFailed')}
            action={{
              kind: 'outline',
              label: t('common.retry'),
              onPress: () => setHasFailed(false),
            }}
          />
        ) : (
          <>
            {position === 0 && <Photo url={style.imageUrl} fills />}
            <Video
              ref={video}
              uri={apiUrl + style.videoUrl}
              paused={isPaused || !isFocused || duration === 0}
              muted={isMuted}
              style={StyleSheet.absoluteFill}
              onLoad={loaded => setDuration(loaded.duration)}
              onProgress={({currentTime}) => setPosition(currentTime)}
              onError={fail}
            />
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={() => setIsPaused(!isPaused)}
            />
          </>
        )}
      </View>
      <Row gap={0} style={styles.controls}>
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? t('styles.play') : t('styles.pause')}
          disabled={hasFailed}
          onPress={() => setIsPaused(!isPaused)}
        />
        <SeekBar position={position} duration={duration} onSeek={seek} />
        <IconButton
          icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
          label={isMuted ? t('styles.unmute') : t('styles.mute')}
          onPress={() => onMute(!isMuted)}
        />
        <IconButton
          icon="play-skip-forward"
          size={20}
          label={t('styles.next')}
          disabled={!onNext}
          onPress={onNext}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stage: {
    aspectRatio: PHOTO_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colours.ground,
  },
  controls: {marginHorizontal: -10},
});
