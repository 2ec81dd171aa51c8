import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {PhotoLabel, PhotoMark} from '../../components/photos/OnPhoto.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useCatalogueInfiniteQuery} from '../../queries/moderation.js';

function CatalogueTile({item: style}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  return (
    <Tap onPress={() => navigation.navigate('EditStyle', {id: style.id})}>
      <Stack gap={6}>
        <Photo url={style.imageUrl}>
          {style.retiredAt ? (
            <PhotoLabel icon="eye-off" label={t('catalogue.retired')} />
          ) : (
            style.videoUrl && <PhotoMark icon="play" />
          )}
        </Photo>
        <Stack gap={0}>
          <Text kind="smallStrong" colour={style.retiredAt ? 'quiet' : 'ink'}>
            {titleOf(style, language)}
          </Text>
          <Text kind="small">{TYPE_NAMES[style.category][language]}</Text>
        </Stack>
      </Stack>
    </Tap>
  );
}

export function CatalogueScreen({navigation}) {
  const {t} = useWords();
  const adding = {
    label: t('catalogue.add'),
    onPress: () => navigation.navigate('EditStyle'),
  };
  return (
    <Screen
      isTab
      title={t('tabs.Catalogue')}
      actions={<IconButton icon="add" size={28} {...adding} />}>
      <QueryList
        query={useCatalogueInfiniteQuery()}
        Item={CatalogueTile}
        columns={3}
        gap={10}
        skeleton="grid"
        empty={
          <EmptyState
            icon="color-palette-outline"
            title={t('styles.none')}
            action={adding}
          />
        }
      />
    </Screen>
  );
}
