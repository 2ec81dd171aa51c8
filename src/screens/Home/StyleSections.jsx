import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {Section} from '../../components/layout/Section.jsx';
import {ErrorState} from '../../components/states/ErrorState.jsx';
import {ProfilePrompt} from '../../components/styles/ProfilePrompt.jsx';
import {useIsOffline} from '../../hooks/useIsOffline.js';
import {useHairProfile} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {traitsText} from '../../i18n/phrases.js';
import {refreshEverything} from '../../queries/api.js';
import {
  useRecommendedStylesInfiniteQuery,
  useStylesInfiniteQuery,
  useVideoCategoriesQuery,
} from '../../queries/styles.js';
import {OfflineShortcuts} from './OfflineShortcuts.jsx';
import {StyleRail} from './StyleRail.jsx';
import {VideoCategories} from './VideoCategories.jsx';

function ListSection({list, ...props}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const title = t(`styles.lists.${list}`);
  const action = {
    label: t('styles.seeAll'),
    fullLabel: `${t('styles.seeAll')}: ${title}`,
    onPress: () => navigation.navigate('StyleList', {list}),
  };
  return <Section large title={title} action={action} {...props} />;
}

export function StyleSections() {
  const {t} = useWords();
  const dispatch = useDispatch();
  const {data: profile} = useHairProfile();
  const recommended = useRecommendedStylesInfiniteQuery({});
  const trending = useStylesInfiniteQuery({});
  const videos = useVideoCategoriesQuery();
  const queries = [recommended, videos, trending];
  if (useIsOffline() && !trending.data) {
    return <OfflineShortcuts />;
  }
  if (queries.every(({isError, data}) => isError && !data)) {
    return (
      <ErrorState
        problem={trending.error}
        onRetry={() => dispatch(refreshEverything())}
      />
    );
  }
  return (
    <>
      <ListSection list="recommended" note={traitsText(t, profile)}>
        <ProfilePrompt />
        <StyleRail query={recommended} />
      </ListSection>
      <ListSection list="videos">
        <VideoCategories query={videos} />
      </ListSection>
      <ListSection list="trending">
        <StyleRail query={trending} />
      </ListSection>
    </>
  );
}
