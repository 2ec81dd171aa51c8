import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Pattern, Rect} from 'react-native-svg';
import {Tap} from '../../components/controls/Tap.jsx';
import {Text} from '../../components/Text.jsx';
import {colours, radii} from '../../theme/index.js';

export function ClosedTime({title, note, isShort, onPress}) {
  const Frame = onPress ? Tap : View;
  const pattern = useId().replace(/\W/g, '');
  return (
    <Frame onPress={onPress} style={styles.block}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={pattern}
            width={14}
            height={14}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)">
            <Rect width={7} height={14} fill={colours.hairline} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${pattern})`} />
      </Svg>
      <View style={[styles.words, isShort && styles.short]}>
        <Text kind="strong" colour="body" lines={1}>
          {title}
        </Text>
        <Text kind="small" colour="body" lines={1}>
          {note}
        </Text>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colours.ground,
  },
  words: {paddingHorizontal: 12, paddingVertical: 10},
  short: {paddingVertical: 3},
});
