import {ScrollView, StyleSheet} from 'react-native';
import {GUTTER} from '../../theme/index.js';

// Scrolls sideways, out to the screen's edges from inside the gutter.
export function Rail({children, ...props}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}
      {...props}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER},
  content: {gap: 8, paddingHorizontal: GUTTER},
});
