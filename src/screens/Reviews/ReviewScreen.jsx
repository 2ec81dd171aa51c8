import {Banner} from '../../components/Banner.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {ReviewCard} from '../../components/reviews/ReviewCard.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useReviewQuery} from '../../queries/reviews.js';

export function ReviewScreen({route: {params}}) {
  const {t} = useWords();
  return (
    <Screen title={t('reviews.one')}>
      <Loaded query={useReviewQuery({id: params.id})} skeleton="paragraph">
        {review => (
          <Body>
            {review.moderation !== 'visible' && (
              <Banner
                tone="waiting"
                icon="eye-off-outline"
                text={t('trust.states.hidden')}
              />
            )}
            <ReviewCard item={review} designerName={review.designerName} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
