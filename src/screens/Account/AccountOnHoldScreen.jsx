import {TIME_TO_UNDO_DELETION} from '@gyeol/domain/accounts';
import {after} from '@gyeol/domain/korean-time';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus.js';
import {useWatching} from '../../hooks/useWatching.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useAccountQuery,
  useUndoDeletionMutation,
} from '../../queries/account.js';
import {MenuGroup, SignOutRow} from './MenuGroup.jsx';

export function AccountOnHoldScreen({navigation}) {
  const {t, format} = useWords();
  const {deletionRequestedAt, suspensionReason} = useAccount();
  // No socket is open to say that a suspension was lifted.
  useRefetchOnFocus(useAccountQuery(undefined, useWatching()));
  const [undoDeletion] = useUndoDeletionMutation();
  return (
    <Screen header={false}>
      <Body gap={0}>
        {deletionRequestedAt ? (
          <EmptyState
            icon="hourglass-outline"
            title={t('account.leaving')}
            text={t('account.leavingText', {
              when: format.dayTime(
                after(deletionRequestedAt, TIME_TO_UNDO_DELETION),
              ),
            })}
            action={{
              label: t('account.keep'),
              onPress: () => undoDeletion().unwrap(),
            }}
          />
        ) : (
          <EmptyState
            icon="ban-outline"
            title={t('account.suspended')}
            text={t('account.suspendedText')}>
            <Card filled gap={2}>
              <Text kind="overline">{t('moderation.reason')}</Text>
              <Text kind="lead">{suspensionReason}</Text>
            </Card>
          </EmptyState>
        )}
        <MenuGroup>
          <MenuRow
            icon="mail-outline"
            label={t('account.menu.Contact')}
            onPress={() => navigation.navigate('Contact')}
          />
          {!deletionRequestedAt && (
            <MenuRow
              icon="trash-outline"
              label={t('account.delete')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
          <SignOutRow />
        </MenuGroup>
      </Body>
    </Screen>
  );
}
