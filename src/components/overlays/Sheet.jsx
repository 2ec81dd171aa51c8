import {useCallback, useEffect, useState} from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useHardwareBack} from '../../hooks/useHardwareBack.js';
import {useWords} from '../../hooks/useWords.js';
import {GUTTER, colours, radii} from '../../theme/index.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Body} from '../layout/Body.jsx';
import {Text} from '../Text.jsx';

const HIDDEN_BELOW = 400;
const DRAG_TO_CLOSE = 90;

// `isTall` fills the screen and leaves scrolling to a list inside it.
export function Sheet({title, isTall, footer, onClose, children}) {
  const {t} = useWords();
  const insets = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(HIDDEN_BELOW));
  const rise = useCallback(
    () =>
      Animated.timing(drop, {
        toValue: 0,
        duration: 200,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    [drop],
  );
  useEffect(rise, [rise]);
  useHardwareBack(onClose);

  const drag = usePanGesture({
    onUpdate: ({translationY}) => drop.setValue(Math.max(0, translationY)),
    onDeactivate({translationY}) {
      rise();
      if (translationY > DRAG_TO_CLOSE) {
        onClose();
      }
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, {paddingTop: insets.top + 32}]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.sheet,
          isTall && styles.tall,
          {paddingBottom: insets.bottom, transform: [{translateY: drop}]},
        ]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.top}>
            <View style={styles.handle} />
            <Text kind="heading" role="heading">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <View style={styles.close}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {isTall ? children : <Body gap={16}>{children}</Body>}
        {footer}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colours.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.white,
  },
  tall: {flexGrow: 1},
  top: {
    paddingTop: 26,
    paddingBottom: 8,
    paddingLeft: GUTTER,
    paddingRight: 52,
  },
  handle: {
    position: 'absolute',
    top: 8,
    left: '50%',
    marginLeft: -18,
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colours.line,
  },
  close: {position: 'absolute', top: 16, right: 6},
});
