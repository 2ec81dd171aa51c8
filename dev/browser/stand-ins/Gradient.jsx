import {View} from 'react-native';

export function Gradient({colours, style, children}) {
  return (
    <View
      style={[style, {backgroundImage: `linear-gradient(110deg, ${colours})`}]}>
      {children}
    </View>
  );
}
