import {TARGET_NAMES} from '@gyeol/domain/reports';
import {Screen} from '../../components/layout/Screen.jsx';
import {TimelineItem} from '../../components/layout/TimelineItem.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useModerationLogInfiniteQuery} from '../../queries/moderation.js';

function LogEntry({
  item: {action, moderatorName, userName, targetType, reason, createdAt},
}) {
  const {t, format, language} = useWords();
  return (
    <TimelineItem when={dotted([format.dayTime(createdAt), moderatorName])}>
      <Text kind="strong">
        {dotted([
          t(`moderation.actions.${action}`),
          TARGET_NAMES[targetType]?.[language],
          userName,
        ])}
      </Text>
      {reason ? <Text>{reason}</Text> : null}
    </TimelineItem>
  );
}

export function ModerationLogScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('account.menu.ModerationLog')}>
      <QueryList
        query={useModerationLogInfiniteQuery()}
        Item={LogEntry}
        gap={0}
        skeleton="paragraphs"
        empty={
          <EmptyState
            icon="reader-outline"
            title={t('moderation.noLog')}
            text={t('moderation.noLogHint')}
          />
        }
      />
    </Screen>
  );
}
