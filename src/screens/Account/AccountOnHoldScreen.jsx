import {TIME_TO_UNDO_DELETION} from '@gyeol/domain/accounts';
import {after} from '@gyeol/domain/korean-time';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useSignOut} from '../../hooks/useSignOut.js';
import {useWords} from '../../hooks/useWords.js';
import {useUndoDeletionMutation} from '../../queries/account.js';

export function AccountOnHoldScreen({navigation}) {
  const {t, format} = useWords();
  const {deletionRequestedAt, suspensionReason} = useAccount();
  const signOut = useSignOut();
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
            text={suspensionReason}
          />
        )}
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
        <MenuRow
          icon="log-out-outline"
          label={t('account.signOut')}
          endIcon={null}
          onPress={signOut}
        />
      </Body>
    </Screen>
  );
}
