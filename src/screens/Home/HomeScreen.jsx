import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {RefreshControl, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {searchBoxStyles} from '../../components/controls/SearchBox.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Logo} from '../../components/Logo.jsx';
import {NoticeBell} from '../../components/NoticeBell.jsx';
import {PopularTerms} from '../../components/PopularTerms.jsx';
import {Text} from '../../components/Text.jsx';
import {useBusy} from '../../hooks/useBusy.js';
import {useIsOffline} from '../../hooks/useIsOffline.js';
import {useWords} from '../../hooks/useWords.js';
import {api, refreshEverything} from '../../queries/api.js';
import {GUTTER} from '../../theme/index.js';
import {NextVisit} from './NextVisit.jsx';
import {StyleSections} from './StyleSections.jsx';

export function HomeScreen({navigation}) {
  const {t} = useWords();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const body = useRef(null);
  useScrollToTop(body);
  const [refresh, isRefreshing] = useBusy(() => {
    dispatch(refreshEverything());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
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
        ref={body}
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
          {!isOffline && (
            <PopularTerms onPick={q => navigation.navigate('Search', {q})} />
          )}
        </Stack>
        <NextVisit />
        <StyleSections />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 52, paddingTop: 4, paddingLeft: GUTTER, paddingRight: 8},
});
