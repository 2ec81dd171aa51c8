import {StyleSheet} from 'react-native';
import {Stack} from './Stack.jsx';

export function Row({align = 'center', wrap, spread, style, ...props}) {
  return (
    <Stack
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap', rowGap: 4},
  spread: {justifyContent: 'space-between'},
});
