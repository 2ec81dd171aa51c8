import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {itemsOf} from '../../components/states/QueryList.jsx';
import {useCountViewMutation, useStyleQuery} from '../../queries/styles.js';

// A style that a list has already loaded opens at once, and offline too.
const findListed = (state, id) =>
  Object.values(state.api.queries)
    .filter(({endpointName}) =>
      ['styles', 'recommendedStyles'].includes(endpointName),
    )
    .flatMap(({data}) => itemsOf(data) ?? [])
    .find(style => style.id === id);

export function useStyle(id) {
  const query = useStyleQuery({id});
  const listed = useSelector(state => findListed(state, id));
  const [countView] = useCountViewMutation();
  useEffect(() => {
    countView({id});
  }, [countView, id]);
  return {...query, currentData: query.currentData ?? listed};
}
