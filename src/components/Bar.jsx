import {StyleSheet, View} from 'react-native';
import {useWords} from '../hooks/useWords.js';
import {colours} from '../theme/index.js';
import {Row} from './layout/Row.jsx';
import {Text} from './Text.jsx';

export function Bar({label, labelWidth, count, total}) {
  const {format} = useWords();
  return (
    <Row gap={10}>
      <Text kind="small" colour="ink" style={{width: labelWidth}}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${(100 * count) / total}%`}]} />
      </View>
      <Text kind="small" style={styles.count}>
        {format.number(count)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: colours.hairline,
  },
  fill: {height: 6, borderRadius: 3, backgroundColor: colours.brandBar},
  count: {minWidth: 34, textAlign: 'right'},
});
