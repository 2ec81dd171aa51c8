import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Facts} from '../../components/layout/Facts.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {VisitReview} from '../../components/works/VisitReview.jsx';
import {WorkShowcase} from '../../components/works/WorkShowcase.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr} from '../../i18n/phrases.js';
import {useAnswerPublicationMutation} from '../../queries/records.js';
import {useReviewQuery} from '../../queries/reviews.js';

function ConsentSheet({
  record: {publication, designerName: name, review, services},
  onClose,
}) {
  const {t} = useWords();
  const [answerPublication] = useAnswerPublicationMutation();
  const ownReview = useReviewQuery(
    {id: review?.id},
    {skip: !review || review.isGone},
  ).data;
  const service = services.find(({id}) => id === publication.work.serviceId);
  const answer = status =>
    answerPublication({id: publication.id, status}).unwrap().then(onClose);

  const footer =
    publication.status === 'asked' ? (
      <Footer>
        <Button
          kind="outline"
          label={t('record.refuse')}
          onPress={() => answer('refused')}
        />
        <Button label={t('record.agree')} onPress={() => answer('agreed')} />
      </Footer>
    ) : (
      <Footer above={<Hint text={t('record.withdrawHint')} />}>
        <Button
          kind="destructive"
          label={t('record.withdraw')}
          onPress={() => answer('refused')}
        />
      </Footer>
    );

  return (
    <Sheet title={publication.work.title} footer={footer} onClose={onClose}>
      <Banner icon="eye-outline" text={t('record.consentHint', {name})} />
      <WorkShowcase work={{...publication.work, isVerified: true}} />
      <Facts rows={[[t('work.service'), service.name]]} />
      {ownReview && <VisitReview review={ownReview} />}
    </Sheet>
  );
}

export function PublicationConsent({record}) {
  const {t} = useWords();
  const open = useOverlays();
  const status = record.publication?.status;
  return (
    ['asked', 'agreed'].includes(status) && (
      <Banner
        tone={status === 'asked' ? 'waiting' : 'brand'}
        icon="images-outline"
        text={t(`record.forCustomer.${status}`, {
          name: designerNameOr(t, record.designerName),
        })}
        onPress={() => open(ConsentSheet, {record})}
      />
    )
  );
}
