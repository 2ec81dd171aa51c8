import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET, colours, radii, tones} from '../theme/index.js';
import {Tap} from './controls/Tap.jsx';
import {Icon} from './Icon.jsx';
import {Stack} from './layout/Stack.jsx';
import {Text} from './Text.jsx';

export function Banner({
  icon = 'information-circle-outline',
  tone = 'brand',
  title,
  text,
  onPress,
  children,
  ...props
}) {
  const {ground, text: accent} = tones[tone];
  const Frame = onPress ? Tap : View;
  return (
    <Frame
      onPress={onPress}
      style={[styles.banner, {backgroundColor: colours[ground]}]}
      {...props}>
      <Icon name={icon} size={20} colour={accent} />
      <Stack grow gap={2}>
        {title ? <Text kind="strong">{title}</Text> : null}
        {text ? <Text colour={title ? 'body' : 'ink'}>{text}</Text> : null}
        {children}
      </Stack>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    minHeight: TOUCH_TARGET,
    borderRadius: radii.control,
  },
});
