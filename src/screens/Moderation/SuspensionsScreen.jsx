import {REASON} from '@gyeol/domain/booking';
import {Button} from '../../components/controls/Button.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {PromptSheet} from '../../components/overlays/PromptSheet.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {
  useLiftSuspensionMutation,
  useSuspensionsInfiniteQuery,
} from '../../queries/moderation.js';

function Suspension({
  item: {id, displayName, role, suspendedAt, suspensionReason},
}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const [liftSuspension] = useLiftSuspensionMutation();
  const action = t('moderation.lift');
  const lift = () =>
    open(PromptSheet, {
      title: displayName,
      label: t('moderation.reason'),
      rule: REASON,
      action,
      onSubmit: reason => liftSuspension({id, reason}).unwrap(),
    });
  return (
    <Card role="article" aria-label={displayName}>
      <Section
        title={displayName}
        note={dotted([
          t(`account.roles.${role}`),
          format.dayTime(suspendedAt),
        ])}>
        <Text>{suspensionReason}</Text>
      </Section>
      <Button small kind="tinted" label={action} onPress={lift} />
    </Card>
  );
}

export function SuspensionsScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('account.menu.Suspensions')}>
      <QueryList
        query={useSuspensionsInfiniteQuery()}
        Item={Suspension}
        skeleton="paragraphs"
        empty={
          <EmptyState
            icon="people-outline"
            title={t('moderation.noSuspensions')}
            text={t('moderation.noSuspensionsHint')}
          />
        }
      />
    </Screen>
  );
}
