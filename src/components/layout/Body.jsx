import {ScrollView, StyleSheet} from 'react-native';
import {GUTTER} from '../../theme/index.js';

export function Body({gap = 20, children, ...props}) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {gap}]}
      {...props}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 24,
  },
});
