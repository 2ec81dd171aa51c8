import {useWords} from '../hooks/useWords.js';
import {usePopularTermsQuery} from '../queries/search.js';
import {Chip} from './controls/Chip.jsx';
import {Rail} from './layout/Rail.jsx';
import {Row} from './layout/Row.jsx';
import {Section} from './layout/Section.jsx';
import {Loaded} from './states/Loaded.jsx';

export function PopularTerms({hasTitle, onPick}) {
  const {t, language} = useWords();
  return (
    <Loaded inline query={usePopularTermsQuery()} skeleton="chips">
      {({items, isPopular}) => {
        const title = isPopular ? t('search.popular') : t('search.ideas');
        const chips = items.map(({[language]: term}, index) => (
          <Chip
            key={term}
            rank={isPopular && index + 1}
            label={term}
            onPress={() => onPick(term)}
          />
        ));
        return hasTitle ? (
          <Section title={title}>
            <Row wrap>{chips}</Row>
          </Section>
        ) : (
          <Rail role="group" aria-label={title}>
            {chips}
          </Rail>
        );
      }}
    </Loaded>
  );
}
