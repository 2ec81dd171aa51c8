import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Tap} from '../../components/controls/Tap.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {PhotoMark} from '../../components/photos/OnPhoto.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';

export function VideoCategories({query}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  return (
    <Loaded inline query={query} skeleton="rail">
      {({items}) => (
        <Columns gap={8}>
          {SERVICE_TYPES.map(category => (
            <Tap
              key={category}
              label={t('styles.videosOf', {
                type: TYPE_NAMES[category][language],
              })}
              onPress={() =>
                navigation.navigate('StyleList', {list: 'videos', category})
              }>
              <Stack gap={4}>
                <Photo
                  url={items.find(item => item.category === category)?.imageUrl}
                  size="thumb">
                  <View style={styles.corner}>
                    <PhotoMark icon="play" />
                  </View>
                </Photo>
                <Text kind="label" centred>
                  {TYPE_NAMES[category][language]}
                </Text>
              </Stack>
            </Tap>
          ))}
        </Columns>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  // On a picture this small, the mark's usual place would touch the face.
  corner: {position: 'absolute', left: 0, right: -3, bottom: -5},
});
