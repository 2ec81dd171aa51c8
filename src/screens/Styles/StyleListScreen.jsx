import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {Rail} from '../../components/layout/Rail.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {ProfilePrompt} from '../../components/styles/ProfilePrompt.jsx';
import {StyleTile} from '../../components/styles/StyleTile.jsx';
import {Text} from '../../components/Text.jsx';
import {AllChip, TypeChips} from '../../components/TypeChips.jsx';
import {useHairProfile} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {traitsText} from '../../i18n/phrases.js';
import {openTab} from '../../navigation/links.js';
import {
  useRecommendedStylesInfiniteQuery,
  useStylesInfiniteQuery,
} from '../../queries/styles.js';

export function StyleListScreen({navigation, route: {params}}) {
  const {t} = useWords();
  const list = ['recommended', 'videos'].includes(params?.list)
    ? params.list
    : 'trending';
  const category = SERVICE_TYPES.find(type => type === params?.category);
  const isPersonal = list === 'recommended';
  const opensVideo = list === 'videos';
  const recommended = useRecommendedStylesInfiniteQuery(
    {},
    {skip: !isPersonal},
  );
  const listed = useStylesInfiniteQuery(
    {category, withVideo: opensVideo || undefined},
    {skip: isPersonal},
  );
  const traits = traitsText(t, useHairProfile().data);
  const choose = next => navigation.setParams({category: next ?? undefined});

  return (
    <Screen title={t(`styles.lists.${list}`)}>
      <QueryList
        query={isPersonal ? recommended : listed}
        Item={StyleTile}
        itemProps={{opensVideo}}
        columns={2}
        skeleton="pairs"
        header={
          isPersonal ? (
            traits ? (
              <Text colour="quiet">{traits}</Text>
            ) : (
              <ProfilePrompt />
            )
          ) : (
            <Rail>
              <AllChip isOn={!category} onPress={choose} />
              <TypeChips value={category} onChange={choose} />
            </Rail>
          )
        }
        empty={
          <EmptyState
            icon="color-palette-outline"
            title={t('styles.none')}
            action={{
              label: t('search.find'),
              onPress: () => openTab(navigation, 'Search'),
            }}
          />
        }
      />
    </Screen>
  );
}
