import {TARGET_NAMES} from '@gyeol/domain/reports';
import {IconRow} from '../../components/IconTile.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {TimelineItem} from '../../components/layout/TimelineItem.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useModerationLogInfiniteQuery} from '../../queries/moderation.js';

// Each is [icon, tone]. Every other action is on a style.
const LOOKS = {
  dismiss: ['checkmark-done-outline', 'quiet'],
  remove: ['trash-outline', 'caution'],
  suspend: ['ban-outline', 'caution'],
  lift: ['lock-open-outline', 'brand'],
  designer_approved: ['ribbon-outline', 'brand'],
  designer_rejected: ['ribbon-outline', 'caution'],
  ticket_replied: ['mail-open-outline', 'brand'],
};

function LogEntry({
  item: {action, moderatorName, userName, targetType, reason, createdAt},
}) {
  const {t, format, language} = useWords();
  const [icon, tone] = LOOKS[action] ?? ['color-palette-outline', 'quiet'];
  return (
    <TimelineItem when={dotted([format.dayTime(createdAt), moderatorName])}>
      <Card>
        <IconRow
          icon={icon}
          tone={tone}
          title={t(`moderation.actions.${action}`)}
          note={dotted([TARGET_NAMES[targetType]?.[language], userName])}
        />
        {reason ? <Text>{reason}</Text> : null}
      </Card>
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
