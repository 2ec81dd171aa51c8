import {StyleSheet} from 'react-native';
import {TOUCH_TARGET, colours, radii} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Row} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';
import {Tap} from './Tap.jsx';

// Without `onPress` it only shows. `solid` is for a grid of times.
export function Chip({
  label,
  fullLabel,
  rank,
  icon,
  endIcon,
  isOn = false,
  solid,
  disabled,
  role = 'button',
  onPress,
}) {
  const onColour = solid ? 'white' : 'brand';
  const colour = (disabled && 'quiet') || (isOn ? onColour : 'ink');
  const face = (
    <Row
      gap={4}
      style={[
        styles.chip,
        isOn && styles.on,
        solid && styles.wide,
        solid && isOn && styles.solid,
        disabled && styles.off,
      ]}>
      {rank ? (
        <Text kind="strong" colour="brand">
          {rank}
        </Text>
      ) : null}
      {icon && <Icon name={icon} size={15} colour={colour} />}
      <Text
        kind={isOn || solid ? 'label' : 'body'}
        colour={colour}
        struck={disabled}
        centred
        shrink>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={15} colour={colour} />}
    </Row>
  );
  return onPress ? (
    <Tap
      role={role}
      label={fullLabel ?? label}
      aria-checked={role === 'button' ? undefined : isOn}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      {face}
    </Tap>
  ) : (
    face
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center'},
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.line,
  },
  on: {borderColor: colours.brand, backgroundColor: colours.brandTint},
  wide: {minHeight: TOUCH_TARGET, paddingHorizontal: 2},
  solid: {backgroundColor: colours.brand},
  off: {borderColor: colours.ground, backgroundColor: colours.ground},
});
