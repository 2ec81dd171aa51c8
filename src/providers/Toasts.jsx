import {useCallback, useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../components/Text.jsx';
import {ToastContext} from '../hooks/useToast.js';
import {GUTTER, colours, radii} from '../theme/index.js';

const SHOWN_FOR = 3500;
// Clear of the tab bar and of a screen's bottom action.
const HEIGHT_ABOVE_BARS = 116;

const Toast = ({message, place}) => (
  <View role="alert" aria-live="polite" style={[styles.toast, place]}>
    <Text kind="label" colour="white" centred>
      {message}
    </Text>
  </View>
);

export function Toasts({children}) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const show = useCallback(
    message => setToast({message, isAtTop: Keyboard.isVisible()}),
    [],
  );
  useEffect(() => {
    const timer = setTimeout(() => setToast(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);
  const place = toast?.isAtTop
    ? {top: insets.top + 8}
    : {bottom: insets.bottom + HEIGHT_ABOVE_BARS};

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast message={toast.message} place={place} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    maxWidth: 296,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colours.ink,
  },
});
