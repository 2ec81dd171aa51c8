import {Text as NativeText, StyleSheet} from 'react-native';
import {LARGEST_TEXT_SCALE, colours, textStyles} from '../theme/index.js';

export function Text({
  kind = 'body',
  colour,
  centred,
  struck,
  grow,
  shrink,
  lines,
  style,
  ...props
}) {
  return (
    <NativeText
      numberOfLines={lines}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        textStyles[kind],
        colour && {color: colours[colour]},
        centred && styles.centred,
        struck && styles.struck,
        grow && styles.grow,
        shrink && styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
  struck: {textDecorationLine: 'line-through'},
  grow: {flex: 1},
  shrink: {flexShrink: 1},
});
