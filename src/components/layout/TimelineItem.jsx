import {StyleSheet, View} from 'react-native';
import {colours} from '../../theme/index.js';
import {Text} from '../Text.jsx';
import {Row} from './Row.jsx';
import {Stack} from './Stack.jsx';

export function TimelineItem({when, isLast, children}) {
  return (
    <Row gap={12} align="stretch">
      <Stack gap={4} align="center">
        <View style={styles.dot} />
        {!isLast && <View style={styles.line} />}
      </Stack>
      <Stack grow gap={4} style={styles.content}>
        <Text kind="small">{when}</Text>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 10,
    height: 10,
    marginTop: 4,
    borderRadius: 5,
    backgroundColor: colours.brand,
  },
  line: {flex: 1, width: 2, backgroundColor: colours.hairline},
  content: {paddingBottom: 12},
});
