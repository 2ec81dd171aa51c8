import {StyleSheet, View} from 'react-native';
import {colours} from '../../theme/index.js';

export function Divider() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: {height: 1, backgroundColor: colours.hairline},
});
