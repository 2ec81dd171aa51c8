import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {useNavigation} from '@react-navigation/native';
import {Tap} from '../../components/controls/Tap.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {PhotoMark} from '../../components/photos/OnPhoto.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useVideoCategoriesQuery} from '../../queries/styles.js';

export function VideoCategories() {
  const {t, language} = useWords();
  const navigation = useNavigation();
  return (
    <Loaded inline query={useVideoCategoriesQuery()} skeleton="rail">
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
                  <PhotoMark icon="play" />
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
