import {useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const MOST_ZOOM = 4;
const TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

const within = (limit, value) => Math.max(-limit, Math.min(limit, value));

// Pinch or double-tap to zoom. A drag moves a zoomed picture, and swipes a whole one.
export function Zoomable({onSwipe, children}) {
  const [scale] = useState(() => new Animated.Value(1));
  const [shift] = useState(() => new Animated.ValueXY());
  const rest = useRef({zoom: 1, x: 0, y: 0, width: 0, height: 0}).current;

  function settle(changes) {
    const {zoom, x, y, width, height} = {...rest, ...changes};
    rest.zoom = Math.max(1, Math.min(MOST_ZOOM, zoom));
    rest.x = within((width * (rest.zoom - 1)) / 2, x);
    rest.y = within((height * (rest.zoom - 1)) / 2, y);
    scale.setValue(rest.zoom);
    shift.setValue({x: rest.x, y: rest.y});
  }

  const pinch = usePinchGesture({
    onUpdate: event => scale.setValue(rest.zoom * event.scale),
    onDeactivate: event => settle({zoom: rest.zoom * event.scale}),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => settle({zoom: rest.zoom > 1 ? 1 : TAP_ZOOM}),
  });
  const drag = usePanGesture({
    maxPointers: 1,
    onUpdate: ({translationX, translationY}) =>
      shift.setValue({
        x: rest.x + translationX,
        y: rest.zoom > 1 ? rest.y + translationY : 0,
      }),
    onDeactivate({translationX, translationY}) {
      settle({x: rest.x + translationX, y: rest.y + translationY});
      if (rest.zoom === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    },
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, doubleTap, drag)}>
      <View
        collapsable={false}
        style={styles.window}
        onLayout={({nativeEvent: {layout}}) =>
          Object.assign(rest, {width: layout.width, height: layout.height})
        }>
        <Animated.View
          style={[
            styles.picture,
            {transform: [...shift.getTranslateTransform(), {scale}]},
          ]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1, overflow: 'hidden'},
  picture: {flex: 1, pointerEvents: 'none'},
});
