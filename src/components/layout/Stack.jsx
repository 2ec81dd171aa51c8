import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/index.js';

export function Stack({gap = 8, align, grow, gutter, style, ...props}) {
  return (
    <View
      style={[
        {gap, alignItems: align},
        grow && styles.grow,
        gutter && styles.gutter,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  gutter: {paddingHorizontal: GUTTER},
});
