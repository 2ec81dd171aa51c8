import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastProvider} from 'react-native-toast-notifications';
import {Text} from '../components/Text.jsx';
import {GUTTER, colours, radii} from '../theme/index.js';

// Clear of the tab bar and of a screen's bottom action.
const HEIGHT_ABOVE_BARS = 116;

const renderToast = ({message}) => (
  <View role="alert" aria-live="polite" style={styles.toast}>
    <Text kind="label" colour="white" centred>
      {message}
    </Text>
  </View>
);

export function Toasts({children}) {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      duration={3000}
      offsetTop={insets.top + 8}
      offsetBottom={insets.bottom + HEIGHT_ABOVE_BARS}
      renderToast={renderToast}>
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 296,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colours.ink,
  },
});
