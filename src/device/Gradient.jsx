import LinearGradient from 'react-native-linear-gradient';

export function Gradient({colours, ...props}) {
  return <LinearGradient colors={colours} useAngle angle={110} {...props} />;
}
