import {StyleSheet} from 'react-native';
import {TOUCH_TARGET, colours} from '../../theme/index.js';
import {Row} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';
import {Tap} from './Tap.jsx';

export function TabStrip({tabs, value, labelOf, onChange}) {
  return (
    <Row gap={0} align="stretch" role="tablist" style={styles.strip}>
      {tabs.map(tab => (
        <Tap
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.chosen]}>
          <Text
            kind={tab === value ? 'name' : 'lead'}
            colour={tab === value ? 'ink' : 'quiet'}
            centred>
            {labelOf(tab)}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    borderBottomWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.white,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET + 2,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colours.clear,
  },
  chosen: {borderColor: colours.brand},
});
