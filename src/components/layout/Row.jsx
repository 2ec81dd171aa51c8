import {StyleSheet} from 'react-native';
import {Stack} from './Stack.jsx';

export function Row({align = 'center', wrap, spread, style, ...props}) {
  return (
    <Stack
      align={align}
      rowGap={4}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
