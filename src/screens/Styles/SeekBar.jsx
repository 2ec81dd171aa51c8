import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {TOUCH_TARGET, colours} from '../../theme/index.js';

const clockText = seconds =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

const STEP_SECONDS = {increment: 2, decrement: -2};

export function SeekBar({position, duration, onSeek}) {
  const {t} = useWords();
  const width = useRef(1);
  const seekTo = seconds => onSeek(Math.max(0, Math.min(duration, seconds)));
  const follow = ({x}) => seekTo((x / width.current) * duration);
  const drag = usePanGesture({
    minDistance: 0,
    onBegin: follow,
    onUpdate: follow,
  });
  return (
    <>
      <GestureDetector gesture={drag}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t('styles.seek')}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(duration)}
          aria-valuenow={Math.floor(position)}
          accessibilityActions={Object.keys(STEP_SECONDS).map(name => ({name}))}
          onAccessibilityAction={({nativeEvent}) =>
            seekTo(position + STEP_SECONDS[nativeEvent.actionName])
          }
          onLayout={({nativeEvent}) =>
            (width.current = nativeEvent.layout.width)
          }
          style={styles.target}>
          <View style={styles.track}>
            <View
              style={[
                styles.played,
                {width: `${duration && (100 * position) / duration}%`},
              ]}>
              <View style={styles.thumb} />
            </View>
          </View>
        </View>
      </GestureDetector>
      <Text kind="small" style={styles.time}>
        {clockText(position)} / {clockText(duration)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  target: {flex: 1, height: TOUCH_TARGET, justifyContent: 'center'},
  track: {height: 4, borderRadius: 2, backgroundColor: colours.line},
  played: {height: 4, borderRadius: 2, backgroundColor: colours.brand},
  thumb: {
    position: 'absolute',
    top: -5,
    right: -7,
    width: 14,
    height: 14,
    borderRadius: 7,
    backgroundColor: colours.brand,
  },
  time: {minWidth: 76, textAlign: 'right'},
});
