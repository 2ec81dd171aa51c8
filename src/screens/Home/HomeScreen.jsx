import {RefreshControl, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {searchBoxStyles} from '../../components/controls/SearchBox.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Logo} from '../../components/Logo.jsx';
import {NoticeBell} from '../../components/NoticeBell.jsx';
import {PopularTerms} from '../../components/PopularTerms.jsx';
import {ProfilePrompt} from '../../components/styles/ProfilePrompt.jsx';
import {Text} from '../../components/Text.jsx';
import {useBusy} from '../../hooks/useBusy.js';
import {useHairProfile} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {traitsText} from '../../i18n/phrases.js';
import {api, refreshEverything} from '../../queries/api.js';
import {
  useRecommendedStylesInfiniteQuery,
  useStylesInfiniteQuery,
} from '../../queries/styles.js';
import {GUTTER} from '../../theme/index.js';
import {NextVisit} from './NextVisit.jsx';
import {StyleRail} from './StyleRail.jsx';
import {VideoCategories} from './VideoCategories.jsx';

export function HomeScreen({navigation}) {
  const {t} = useWords();
  const dispatch = useDispatch();
  const {data: profile} = useHairProfile();
  const [refresh, isRefreshing] = useBusy(() => {
    dispatch(refreshEverything());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  });
  const seeAll = (list, title) => ({
    title,
    action: {
      label: t('styles.seeAll'),
      fullLabel: `${t('styles.seeAll')}: ${title}`,
      onPress: () => navigation.navigate('StyleList', {list}),
    },
  });

  const header = (
    <Row gap={0} style={styles.header}>
      <Stack grow>
        <Logo />
      </Stack>
      <NoticeBell />
      <IconButton
        icon="person-circle-outline"
        size={28}
        label={t('tabs.Account')}
        onPress={() => navigation.navigate('Account')}
      />
    </Row>
  );
  return (
    <Screen isTab header={header}>
      <Body
        gap={16}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
        }>
        <Stack gap={6}>
          <Tap onPress={() => navigation.navigate('Search', {typing: true})}>
            <Row style={searchBoxStyles.box}>
              <Icon name="search-outline" size={20} colour="quiet" />
              <Text kind="lead" colour="quiet">
                {t('search.placeholder')}
              </Text>
            </Row>
          </Tap>
          <PopularTerms onPick={q => navigation.navigate('Search', {q})} />
        </Stack>
        <NextVisit />
        <Section
          large
          note={traitsText(t, profile)}
          {...seeAll('recommended', t('styles.lists.recommended'))}>
          <ProfilePrompt />
          <StyleRail query={useRecommendedStylesInfiniteQuery({})} />
        </Section>
        <Section large {...seeAll('videos', t('styles.lists.videos'))}>
          <VideoCategories />
        </Section>
        <Section large {...seeAll('trending', t('styles.lists.trending'))}>
          <StyleRail query={useStylesInfiniteQuery({})} />
        </Section>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 52, paddingTop: 4, paddingLeft: GUTTER, paddingRight: 8},
});
