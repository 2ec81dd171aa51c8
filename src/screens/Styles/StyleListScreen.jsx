import {Rail} from '../../components/layout/Rail.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {ProfilePrompt} from '../../components/styles/ProfilePrompt.jsx';
import {StyleTile} from '../../components/styles/StyleTile.jsx';
import {AllChip, TypeChips} from '../../components/TypeChips.jsx';
import {useWords} from '../../hooks/useWords.js';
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
  const category = params?.category;
  const isPersonal = list === 'recommended';
  const opensVideo = list === 'videos';
  const recommended = useRecommendedStylesInfiniteQuery(
    {},
    {skip: !isPersonal},
  );
  const listed = useStylesInfiniteQuery(
    {category, withVideo: opensVideo},
    {skip: isPersonal},
  );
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
            <ProfilePrompt />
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
