import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Chevron} from '../../components/Icon.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Tag} from '../../components/Tag.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useCatalogueInfiniteQuery} from '../../queries/moderation.js';

function CatalogueRow({item: style}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('EditStyle', {id: style.id})}>
      <MediaRow
        photoUrl={style.imageUrl}
        title={titleOf(style, language)}
        lines={[
          dotted([
            TYPE_NAMES[style.category][language],
            t(`styles.genderFits.${style.genderFit}`),
            style.videoUrl && t('catalogue.video'),
          ]),
        ]}
        end={<Chevron />}>
        {style.retiredAt && <Tag tone="quiet" label={t('catalogue.retired')} />}
      </MediaRow>
    </Card>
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
        Item={CatalogueRow}
        gap={8}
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
