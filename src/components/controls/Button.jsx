import {ActivityIndicator, StyleSheet} from 'react-native';
import {useBusy} from '../../hooks/useBusy.js';
import {TOUCH_TARGET, colours, radii} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Text} from '../Text.jsx';
import {Tap} from './Tap.jsx';

const KINDS = {
  main: {ground: 'action', edge: 'action', text: 'ink'},
  outline: {ground: 'white', edge: 'ink', text: 'ink'},
  tinted: {ground: 'brandTint', edge: 'brandTint', text: 'brand'},
  caution: {ground: 'white', edge: 'line', text: 'caution'},
  destructive: {ground: 'caution', edge: 'caution', text: 'white'},
  disabled: {ground: 'hairline', edge: 'hairline', text: 'quiet'},
};

// While the promise from `onPress` runs, it shows progress and ignores taps.
export function Button({
  label,
  fullLabel = label,
  icon,
  kind = 'main',
  small,
  disabled,
  onPress,
}) {
  const [press, isBusy] = useBusy(onPress);
  const {ground, edge, text} = KINDS[disabled ? 'disabled' : kind];
  return (
    <Tap
      label={fullLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={press}
      style={[
        styles.button,
        small && styles.small,
        {backgroundColor: colours[ground], borderColor: colours[edge]},
      ]}>
      {isBusy ? (
        <ActivityIndicator color={colours[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} colour={text} />
      )}
      <Text kind={small ? 'strong' : 'name'} colour={text} centred shrink>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: {minHeight: TOUCH_TARGET, paddingHorizontal: 12},
});
