import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {useState} from 'react';
import {useHairLikeMine} from '../../components/hair/useHairLikeMine.jsx';
import {Rail} from '../../components/layout/Rail.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {AllChip, TypeChips} from '../../components/TypeChips.jsx';
import {WORK_GRID} from '../../components/works/WorkTile.jsx';
import {useWords} from '../../hooks/useWords.js';
import {usePortfolioInfiniteQuery} from '../../queries/portfolio.js';

export function useWorkList({id, workCounts}) {
  const {t} = useWords();
  const [type, setType] = useState(null);
  const hairLikeMine = useHairLikeMine();
  const query = usePortfolioInfiniteQuery({id, type, ...hairLikeMine.filters});
  const types = SERVICE_TYPES.filter(each => workCounts[each]);

  function showAll() {
    setType(null);
    hairLikeMine.clear();
  }

  if (types.length === 0) {
    return {
      ...WORK_GRID,
      query,
      empty: (
        <EmptyState
          icon="images-outline"
          title={t('designer.noWorks')}
          text={t('designer.noWorksHint')}
        />
      ),
    };
  }
  return {
    ...WORK_GRID,
    query,
    header: (
      <Rail>
        <AllChip isOn={!type && !hairLikeMine.isOn} onPress={showAll} />
        {hairLikeMine.chip}
        <TypeChips types={types} value={type} onChange={setType} />
      </Rail>
    ),
    empty: (
      <EmptyState
        icon="funnel-outline"
        title={t('designer.noMatch')}
        action={{kind: 'tinted', label: t('common.showAll'), onPress: showAll}}
      />
    ),
  };
}
