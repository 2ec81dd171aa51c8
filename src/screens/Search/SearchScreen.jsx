import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Screen} from '../../components/layout/Screen.jsx';
import {useCountSearchMutation} from '../../queries/search.js';
import {searched} from '../../store/recent-searches.js';
import {NO_FILTERS} from './filters.js';
import {KeywordBar} from './KeywordBar.jsx';
import {Results} from './Results.jsx';
import {useFilters} from './useFilters.js';

export function SearchScreen({navigation, route}) {
  const dispatch = useDispatch();
  const search = useFilters();
  const [countSearch] = useCountSearchMutation();
  const [isTyping, setIsTyping] = useState(false);

  function submit(keyword) {
    setIsTyping(false);
    search.change({q: keyword});
    if (keyword) {
      dispatch(searched(keyword));
      countSearch({q: keyword});
    }
  }

  // Other screens and links hand over a keyword, or ask for the keyboard.
  const {q, typing} = route.params ?? {};
  const takeOver = useEffectEvent(() => {
    navigation.setParams({q: undefined, typing: undefined});
    if (q) {
      search.change(NO_FILTERS);
      submit(q);
    } else {
      setIsTyping(true);
    }
  });
  useEffect(() => {
    if (q || typing) {
      takeOver();
    }
  }, [q, typing]);

  return (
    <Screen isTab header={false}>
      <KeywordBar
        keyword={search.filters.q}
        isTyping={isTyping}
        onTyping={setIsTyping}
        onSubmit={submit}>
        <Results search={search} />
      </KeywordBar>
    </Screen>
  );
}
