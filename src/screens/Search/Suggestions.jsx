import {keywordsOf, matchesWords, queryWords} from '@gyeol/domain/keywords';
import {KEYWORD} from '@gyeol/domain/search';
import {STYLE_NAMES, TYPE_NAMES} from '@gyeol/domain/style-terms';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useDebounce} from 'use-debounce';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {DesignerLink} from '../../components/designers/DesignerLink.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {PopularTerms} from '../../components/PopularTerms.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useSuggestedDesignersQuery} from '../../queries/search.js';
import {searchesCleared} from '../../store/recent-searches.js';

const TYPING_PAUSE = 250;
const MOST_TERMS = 5;

const TERMS = Object.values({...TYPE_NAMES, ...STYLE_NAMES}).map(names => ({
  names,
  keywords: keywordsOf(Object.values(names)),
}));

function Starters({onPick}) {
  const {t} = useWords();
  const dispatch = useDispatch();
  const recent = useSelector(state => state.recentSearches);
  return (
    <>
      <PopularTerms hasTitle onPick={onPick} />
      {recent.length > 0 && (
        <Section
          title={t('search.recent')}
          action={{
            label: t('search.clearRecent'),
            onPress: () => dispatch(searchesCleared()),
          }}>
          <View>
            {recent.map(term => (
              <MenuRow
                key={term}
                icon="time-outline"
                label={term}
                endIcon={null}
                onPress={() => onPick(term)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

function Matches({typed, onPick}) {
  const {t, language} = useWords();
  const [q] = useDebounce(typed, TYPING_PAUSE);
  const designers =
    useSuggestedDesignersQuery({q}, {skip: Boolean(KEYWORD.read(q).problem)})
      .data?.items ?? [];
  const words = queryWords(typed);
  const terms = TERMS.filter(
    ({keywords}) => words.length > 0 && matchesWords(keywords, words),
  )
    .slice(0, MOST_TERMS)
    .map(({names}) => names[language]);
  return (
    <>
      <View>
        <MenuRow
          icon="search-outline"
          label={t('search.searchFor', {typed})}
          endIcon={null}
          onPress={() => onPick(typed)}
        />
        {terms.map(term => (
          <MenuRow
            key={term}
            icon="pricetag-outline"
            label={term}
            endIcon={null}
            onPress={() => onPick(term)}
          />
        ))}
      </View>
      {designers.length > 0 && (
        <Section title={t('search.designers')}>
          {designers.map(designer => (
            <DesignerLink key={designer.id} designer={designer} />
          ))}
        </Section>
      )}
    </>
  );
}

export function Suggestions({typed, onPick}) {
  return (
    <Body gap={12}>
      {typed ? (
        <Matches typed={typed} onPick={onPick} />
      ) : (
        <Starters onPick={onPick} />
      )}
    </Body>
  );
}
