import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET, colours, radii} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Tap} from './Tap.jsx';

// `onPhoto` sets it on a white disc in the corner of the picture that holds it.
export function IconButton({
  icon,
  colour,
  size = 24,
  onPhoto,
  children,
  ...props
}) {
  return (
    <Tap style={[styles.button, onPhoto && styles.corner]} {...props}>
      <View style={onPhoto && styles.disc}>
        <Icon
          name={icon}
          size={onPhoto ? 16 : size}
          colour={props.disabled ? 'line' : colour}
        />
      </View>
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: {position: 'absolute', right: 0, bottom: 0},
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.white,
  },
});
