import {StyleSheet} from 'react-native';
import {useDevice} from '../../hooks/useDevice.js';
import {gradients, radii} from '../../theme/index.js';

export function Wash({tone = 'tint', children}) {
  const {Gradient} = useDevice();
  return (
    <Gradient colours={gradients[tone]} style={styles.wash}>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  wash: {padding: 12, gap: 8, borderRadius: radii.card},
});
