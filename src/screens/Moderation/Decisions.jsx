import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Text} from '../../components/Text.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {useDecideCaseMutation} from '../../queries/moderation.js';
import {ReasonSheet} from './ReasonSheet.jsx';

const BREACHES = ['abuse', 'spam', 'fraud', 'explicit'];

const USUAL_REASONS = {
  dismiss: ['withinRules', 'noEvidence'],
  remove: BREACHES,
  suspend: BREACHES,
};

function Effects({decision, reportCase: {targetType, author}}) {
  const {t} = useWords();
  const count = author?.futureBookings;
  return (
    <>
      <Text>
        {targetType === 'designer' && decision !== 'dismiss'
          ? t(`moderation.profileEffects.${decision}`)
          : t(`moderation.effects.${decision}`)}
      </Text>
      {decision === 'suspend' && (
        <Banner
          tone={count ? 'caution' : 'quiet'}
          icon="calendar-outline"
          text={
            count
              ? t('account.willCancel', {count})
              : t('moderation.noBookings')
          }
        />
      )}
    </>
  );
}

export function Decisions({reportCase}) {
  const {t} = useWords();
  const open = useOverlays();
  const finish = useSavedAndBack();
  const [decideCase] = useDecideCaseMutation();
  const {targetType, targetId, author} = reportCase;
  const decisions = [
    'dismiss',
    'remove',
    author && !author.suspendedAt && 'suspend',
  ].filter(Boolean);

  const decide = decision =>
    open(ReasonSheet, {
      title: t(`moderation.questions.${decision}`, {name: author?.displayName}),
      children: <Effects decision={decision} reportCase={reportCase} />,
      usual: USUAL_REASONS[decision],
      action: t(`moderation.decisions.${decision}`),
      isDestructive: decision !== 'dismiss',
      onSubmit: reason =>
        finish(
          decideCase({targetType, targetId, decision, reason}),
          t('moderation.decided'),
        ),
    });
  return (
    <Footer>
      {decisions.map(decision => (
        <Button
          key={decision}
          kind={decision === 'dismiss' ? 'outline' : 'caution'}
          label={t(`moderation.decisions.${decision}`)}
          onPress={() => decide(decision)}
        />
      ))}
    </Footer>
  );
}
