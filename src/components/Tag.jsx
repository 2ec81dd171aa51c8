import {StyleSheet} from 'react-native';
import {colours, radii, tones} from '../theme/index.js';
import {Icon} from './Icon.jsx';
import {Row} from './layout/Row.jsx';
import {Text} from './Text.jsx';

export function Tag({label, icon, tone = 'brand', bold, style}) {
  const {ground, text} = tones[tone];
  return (
    <Row
      gap={4}
      style={[styles.tag, {backgroundColor: colours[ground]}, style]}>
      {icon && <Icon name={icon} size={13} colour={text} />}
      <Text kind={bold ? 'smallStrong' : 'tag'} colour={text} shrink>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});
