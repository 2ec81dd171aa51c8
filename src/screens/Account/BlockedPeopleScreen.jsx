import {Button} from '../../components/controls/Button.jsx';
import {IconRow} from '../../components/IconTile.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {
  useBlockedPeopleQuery,
  useUnblockMutation,
} from '../../queries/account.js';

function BlockedPerson({item: {id, displayName, role, createdAt}}) {
  const {t, format} = useWords();
  const now = useNow();
  const [unblock] = useUnblockMutation();
  return (
    <Card>
      <IconRow
        icon="person-outline"
        tone="quiet"
        title={displayName}
        note={dotted([t(`account.roles.${role}`), format.ago(createdAt, now)])}
        end={
          <Button
            small
            kind="tinted"
            label={t('account.unblock')}
            fullLabel={t('trust.unblockNamed', {name: displayName})}
            onPress={() => unblock({id}).unwrap()}
          />
        }
      />
    </Card>
  );
}

export function BlockedPeopleScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('account.blocked')}>
      <QueryList
        query={useBlockedPeopleQuery()}
        Item={BlockedPerson}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('account.noneBlocked')}
            text={t('account.noneBlockedHint')}
          />
        }
      />
    </Screen>
  );
}
