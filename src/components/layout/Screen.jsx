import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colours} from '../../theme/index.js';
import {OfflineBanner} from '../states/OfflineBanner.jsx';
import {Header} from './Header.jsx';

// The frame of every screen. Its children are a Body or a list, then a Footer.
export function Screen({title, isTab, onBack, actions, header, children}) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.screen}>
      <View style={[styles.screen, safeArea]}>
        <OfflineBanner />
        {header ?? (
          <Header title={title} isTab={isTab} onBack={onBack}>
            {actions}
          </Header>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colours.white},
});
