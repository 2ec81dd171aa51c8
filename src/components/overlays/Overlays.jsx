import {Portal} from '@gorhom/portal';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {OverlayContext} from '../../hooks/useOverlays.js';

let openedCount = 0;

// Holds one screen's sheets and viewers, which close when the screen is left.
export function Overlays({children}) {
  const [overlays, setOverlays] = useState([]);

  const open = useCallback((Overlay, props) => {
    const key = ++openedCount;
    const onClose = () =>
      setOverlays(shown => shown.filter(overlay => overlay.key !== key));
    Keyboard.dismiss();
    setOverlays(shown => [
      ...shown,
      {key, Overlay, props: {...props, onClose}},
    ]);
  }, []);

  useFocusEffect(useCallback(() => () => setOverlays([]), []));

  const closeTop = overlays.at(-1)?.props.onClose;

  return (
    <OverlayContext value={open}>
      <View
        collapsable={false}
        style={styles.screen}
        aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.length > 0 && (
        <Portal>
          <OverlayContext value={open}>
            {overlays.map(({key, Overlay, props}) => (
              <View
                key={key}
                style={StyleSheet.absoluteFill}
                aria-hidden={props.onClose !== closeTop}>
                <Overlay {...props} />
              </View>
            ))}
          </OverlayContext>
        </Portal>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
