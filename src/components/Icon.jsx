import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {colours} from '../theme/index.js';

export function Icon({name, size = 22, colour = 'ink'}) {
  return (
    <Ionicons name={name} size={size} color={colours[colour]} aria-hidden />
  );
}

export function Chevron() {
  return <Icon name="chevron-forward" size={18} colour="quiet" />;
}
