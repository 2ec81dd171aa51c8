import {REPORTS_TO_HIDE, TARGET_NAMES} from '@gyeol/domain/reports';
import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {NoticeBell} from '../../components/NoticeBell.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useReportQueueInfiniteQuery} from '../../queries/moderation.js';
import {TimeLeftTag} from './TimeLeftTag.jsx';

function QueuedCase({
  item: {targetType, targetId, quote, authorName, reasons, dueAt},
}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('ReportCase', {targetType, targetId})}>
      <Row>
        <Text kind="strong" grow>
          {dotted([TARGET_NAMES[targetType][language], authorName])}
        </Text>
        <TimeLeftTag dueAt={dueAt} />
      </Row>
      {quote ? <Text lines={3}>{quote}</Text> : null}
      <Row wrap gap={6}>
        {reasons.length >= REPORTS_TO_HIDE && (
          <Tag tone="solid" icon="eye-off" label={t('work.hidden')} />
        )}
        <Text kind="small" shrink>
          {dotted([
            t('moderation.reports', {count: reasons.length}),
            ...[...new Set(reasons)].map(reason =>
              t(`trust.reasons.${reason}`),
            ),
          ])}
        </Text>
      </Row>
    </Card>
  );
}

export function ReportsScreen() {
  const {t} = useWords();
  return (
    <Screen isTab title={t('tabs.Reports')} actions={<NoticeBell />}>
      <QueryList
        query={useReportQueueInfiniteQuery()}
        Item={QueuedCase}
        skeleton="paragraphs"
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('moderation.noReports')}
            text={t('moderation.noReportsHint')}
          />
        }
      />
    </Screen>
  );
}
