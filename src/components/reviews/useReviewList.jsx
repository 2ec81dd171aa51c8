import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {REVIEW_SORTS} from '@gyeol/domain/reviews';
import {useState} from 'react';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useReviewSummaryQuery,
  useReviewsInfiniteQuery,
} from '../../queries/reviews.js';
import {Chip} from '../controls/Chip.jsx';
import {useHairLikeMine} from '../hair/useHairLikeMine.jsx';
import {Rail} from '../layout/Rail.jsx';
import {MenuSheet} from '../overlays/MenuSheet.jsx';
import {EmptyState} from '../states/EmptyState.jsx';
import {Waiting} from '../states/Loaded.jsx';
import {TypeChips} from '../TypeChips.jsx';
import {ReviewCard} from './ReviewCard.jsx';
import {ReviewSummary} from './ReviewSummary.jsx';

// The props of a QueryList that shows a designer's reviews.
export function useReviewList({id, displayName}, {skip = false} = {}) {
  const {t} = useWords();
  const open = useOverlays();
  const [sort, setSort] = useState('newest');
  const [type, setType] = useState(null);
  const [withPhotos, setWithPhotos] = useState(false);
  const hairLikeMine = useHairLikeMine();
  const summaryQuery = useReviewSummaryQuery({id}, {skip});
  const summary = summaryQuery.currentData;
  const query = useReviewsInfiniteQuery(
    {id, sort, type, withPhotos, ...hairLikeMine.filters},
    {skip},
  );

  const chooseSort = () =>
    open(MenuSheet, {
      title: t('search.sort'),
      options: REVIEW_SORTS.map(option => ({
        label: t(`reviews.sorts.${option}`),
        isChosen: option === sort,
        onPress: () => setSort(option),
      })),
    });

  function showAll() {
    setType(null);
    setWithPhotos(false);
    hairLikeMine.clear();
  }

  const header = summary?.reviewCount > 0 && (
    <>
      <ReviewSummary summary={summary} />
      <Rail>
        <Chip
          label={t(`reviews.sorts.${sort}`)}
          endIcon="chevron-down"
          onPress={chooseSort}
        />
        {hairLikeMine.chip}
        <Chip
          role="checkbox"
          label={t('reviews.withPhotos')}
          isOn={withPhotos}
          onPress={() => setWithPhotos(!withPhotos)}
        />
        <TypeChips
          types={SERVICE_TYPES.filter(each => summary.byType[each])}
          value={type}
          onChange={setType}
        />
      </Rail>
    </>
  );

  const empty =
    type || withPhotos || hairLikeMine.isOn ? (
      <EmptyState
        icon="funnel-outline"
        title={t('reviews.noMatch')}
        action={{kind: 'tinted', label: t('common.showAll'), onPress: showAll}}
      />
    ) : (
      <EmptyState
        icon="star-outline"
        title={t('reviews.none')}
        text={t('reviews.noneHint')}
      />
    );

  return {
    query: {
      ...query,
      refetch: () => Promise.all([query.refetch(), summaryQuery.refetch()]),
    },
    Item: ReviewCard,
    itemProps: {designerName: displayName},
    header:
      !summary && query.currentData ? (
        <Waiting inline query={summaryQuery} skeleton="paragraph" />
      ) : (
        header
      ),
    empty,
    skeleton: 'paragraphs',
  };
}
