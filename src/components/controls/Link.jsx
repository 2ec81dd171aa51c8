import {StyleSheet} from 'react-native';
import {useBusy} from '../../hooks/useBusy.js';
import {TOUCH_TARGET} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Text} from '../Text.jsx';
import {Tap} from './Tap.jsx';

export function Link({
  label,
  fullLabel = label,
  icon,
  colour = 'brand',
  inHeader,
  onPress,
}) {
  const [press] = useBusy(onPress);
  return (
    <Tap
      label={fullLabel}
      onPress={press}
      style={[styles.link, inHeader && styles.inHeader]}>
      {icon && <Icon name={icon} size={16} colour={colour} />}
      <Text kind="label" colour={colour} shrink>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
  inHeader: {paddingHorizontal: 10},
});
