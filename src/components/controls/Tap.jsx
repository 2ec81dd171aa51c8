import {Pressable, StyleSheet} from 'react-native';

export function Tap({role = 'button', label, onPress, style, ...props}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
