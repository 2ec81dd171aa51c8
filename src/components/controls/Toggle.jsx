import {StyleSheet, View} from 'react-native';
import {useBusy} from '../../hooks/useBusy.js';
import {TOUCH_TARGET, colours, radii} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Text} from '../Text.jsx';
import {Tap} from './Tap.jsx';

export function Toggle({label, note, isOn, disabled, onChange}) {
  const [change] = useBusy(onChange);
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => change(!isOn)}
      style={styles.row}>
      <Stack grow gap={2}>
        <Text kind="label" colour={disabled ? 'quiet' : 'ink'}>
          {label}
        </Text>
        {note ? <Text kind="small">{note}</Text> : null}
      </Stack>
      <View
        style={[styles.track, isOn && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb}>
          {isOn && <Icon name="checkmark" size={14} colour="brand" />}
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: TOUCH_TARGET,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colours.line,
  },
  on: {alignItems: 'flex-end', backgroundColor: colours.brand},
  disabled: {opacity: 0.45},
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.white,
  },
});
