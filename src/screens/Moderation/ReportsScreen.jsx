import {toMillis} from '@gyeol/domain/korean-time';
import {REPORTS_TO_HIDE, TARGET_NAMES} from '@gyeol/domain/reports';
import {useNavigation} from '@react-navigation/native';
import {IconRow} from '../../components/IconTile.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {NoticeBell} from '../../components/NoticeBell.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {shownDataOf} from '../../components/states/Loaded.jsx';
import {QueryList, itemsOf} from '../../components/states/QueryList.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWatching} from '../../hooks/useWatching.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useReportQueueInfiniteQuery} from '../../queries/moderation.js';
import {HiddenTag, TimeLeftTag} from './CaseTags.jsx';
import {Summary, countOf} from './Summary.jsx';

const ICONS = {
  consultation: 'help-circle-outline',
  answer: 'chatbubbles-outline',
  message: 'chatbubble-outline',
  review: 'star-outline',
  reply: 'return-down-forward',
  work: 'image-outline',
  designer: 'person-outline',
};

const isHidden = ({reasons}) => reasons.length >= REPORTS_TO_HIDE;

function QueuedCase({item}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const {targetType, targetId, quote, authorName, reasons, dueAt} = item;
  return (
    <Card
      gap={10}
      onPress={() => navigation.navigate('ReportCase', {targetType, targetId})}>
      <IconRow
        icon={ICONS[targetType]}
        tone={isHidden(item) ? 'caution' : 'brand'}
        title={dotted([TARGET_NAMES[targetType][language], authorName])}
        note={t('moderation.reports', {count: reasons.length})}
        end={<TimeLeftTag dueAt={dueAt} />}
      />
      {quote ? (
        <Text colour="ink" lines={3}>
          {dotted(quote.split('\n'))}
        </Text>
      ) : null}
      <Row wrap gap={6}>
        {isHidden(item) && <HiddenTag />}
        {[...new Set(reasons)].map(reason => (
          <Tag
            key={reason}
            tone="quiet"
            icon="flag-outline"
            label={t(`trust.reasons.${reason}`)}
          />
        ))}
      </Row>
    </Card>
  );
}

function QueueSummary({cases, query}) {
  const {t, format} = useWords();
  const left = toMillis(cases[0].dueAt) - useNow();
  return (
    <Summary
      figures={[
        [t('moderation.toDecide'), countOf(cases, query)],
        [t('moderation.hiddenNow'), countOf(cases.filter(isHidden), query)],
        [
          t('moderation.nextDue'),
          left > 0 ? format.span(left) : t('moderation.now'),
        ],
      ]}
    />
  );
}

export function ReportsScreen() {
  const {t} = useWords();
  const query = useReportQueueInfiniteQuery(undefined, useWatching());
  const cases = itemsOf(shownDataOf(query)) ?? [];
  return (
    <Screen isTab title={t('tabs.Reports')} actions={<NoticeBell />}>
      <QueryList
        query={query}
        Item={QueuedCase}
        skeleton="paragraphs"
        header={
          cases.length > 0 && <QueueSummary cases={cases} query={query} />
        }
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
