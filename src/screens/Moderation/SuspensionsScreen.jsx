import {Button} from '../../components/controls/Button.jsx';
import {IconRow} from '../../components/IconTile.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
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
import {ReasonSheet} from './ReasonSheet.jsx';

function Suspension({
  item: {id, displayName, role, suspendedAt, suspensionReason},
}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const [liftSuspension] = useLiftSuspensionMutation();
  const action = t('moderation.lift');
  const lift = () =>
    open(ReasonSheet, {
      title: t('moderation.questions.lift', {name: displayName}),
      usual: ['appeal', 'mistake'],
      action,
      onSubmit: reason => liftSuspension({id, reason}).unwrap(),
    });
  return (
    <Card gap={10} role="article" aria-label={displayName}>
      <IconRow
        icon="ban-outline"
        tone="caution"
        title={displayName}
        note={dotted([t(`account.roles.${role}`), format.dayTime(suspendedAt)])}
      />
      <Text colour="ink">{suspensionReason}</Text>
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
