import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import bob from '../../../assets/welcome/bob.webp';
import copper from '../../../assets/welcome/copper.webp';
import grey from '../../../assets/welcome/grey.webp';
import ombre from '../../../assets/welcome/ombre.webp';
import pink from '../../../assets/welcome/pink.webp';
import shadow from '../../../assets/welcome/shadow.webp';
import {Columns} from '../../components/layout/Columns.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {PHOTO_RATIO, radii} from '../../theme/index.js';

const COLUMNS = [
  {drop: 28, pictures: [grey, copper]},
  {drop: 0, pictures: [ombre, bob]},
  {drop: 42, pictures: [pink, shadow]},
];

// Below this height, a second row would push the form off the screen.
const ROOM_FOR_TWO_ROWS = 780;

export function Collage() {
  const rows = useSafeAreaFrame().height >= ROOM_FOR_TWO_ROWS ? 2 : 1;
  return (
    <Columns gap={8}>
      {COLUMNS.map(({drop, pictures}) => (
        <Stack key={drop} aria-hidden style={{marginTop: drop}}>
          {pictures.slice(0, rows).map(picture => (
            <View key={picture} style={styles.frame}>
              <Image
                source={picture}
                resizeMode="contain"
                style={styles.picture}
              />
            </View>
          ))}
        </Stack>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PHOTO_RATIO,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  picture: {width: '100%', height: '100%'},
});
