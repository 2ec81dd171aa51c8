import {useNavigation} from '@react-navigation/native';
import {Section} from '../../components/layout/Section.jsx';
import {ProfilePrompt} from '../../components/styles/ProfilePrompt.jsx';
import {useIsOffline} from '../../hooks/useIsOffline.js';
import {useHairProfile} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {traitsText} from '../../i18n/phrases.js';
import {
  useRecommendedStylesInfiniteQuery,
  useStylesInfiniteQuery,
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
  const {data: profile} = useHairProfile();
  const recommended = useRecommendedStylesInfiniteQuery({});
  const trending = useStylesInfiniteQuery({});
  if (useIsOffline() && !trending.data) {
    return <OfflineShortcuts />;
  }
  return (
    <>
      <ListSection list="recommended" note={traitsText(t, profile)}>
        <ProfilePrompt />
        <StyleRail query={recommended} />
      </ListSection>
      <ListSection list="videos">
        <VideoCategories />
      </ListSection>
      <ListSection list="trending">
        <StyleRail query={trending} />
      </ListSection>
    </>
  );
}
