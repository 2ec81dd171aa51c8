import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/index.js';

export function Stack({
  gap = 8,
  rowGap = gap,
  align,
  grow,
  gutter,
  style,
  ...props
}) {
  return (
    <View
      style={[
        {columnGap: gap, rowGap, alignItems: align},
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
