import {StyleSheet, View} from 'react-native';
import {colours, radii} from '../../theme/index.js';
import {Tap} from '../controls/Tap.jsx';

export function Card({filled, gap = 8, onPress, style, ...props}) {
  const look = [styles.card, filled && styles.filled, {gap}, style];
  return onPress ? (
    <Tap onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  filled: {backgroundColor: colours.ground, borderColor: colours.ground},
});
