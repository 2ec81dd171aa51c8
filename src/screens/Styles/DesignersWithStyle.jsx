import {regionOf} from '@gyeol/domain/regions';
import {STYLE_NAMES, TYPE_NAMES} from '@gyeol/domain/style-terms';
import {useNavigation} from '@react-navigation/native';
import {DesignerCard} from '../../components/designers/DesignerCard.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useWords} from '../../hooks/useWords.js';
import {openTab} from '../../navigation/links.js';
import {useSuggestedDesignersQuery} from '../../queries/search.js';

// Those in her province with such a work, nearest to her district first.
export function DesignersWithStyle({
  style: {
    styleTags: [tag],
    category,
  },
}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const {lat, lng, provinceCode} = regionOf(useAccount().regionCode) ?? {};
  const q = (STYLE_NAMES[tag] ?? TYPE_NAMES[category])[language];
  const query = useSuggestedDesignersQuery({
    q,
    lat,
    lng,
    regionCode: provinceCode,
    sort: 'distance',
  });
  return (
    <Section
      large
      title={t('styles.nearYou')}
      action={{
        label: t('tabs.Search'),
        onPress: () => openTab(navigation, 'Search', {q}),
      }}>
      <Loaded inline query={query} skeleton="row">
        {({items}) =>
          items.length > 0 ? (
            items.map(designer => (
              <DesignerCard key={designer.id} item={designer} />
            ))
          ) : (
            <Text colour="quiet">{t('styles.nobodyNear')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
