import {toMillis} from '@gyeol/domain/korean-time';
import {useNavigation} from '@react-navigation/native';
import {Chevron} from '../../components/Icon.jsx';
import {IconRow} from '../../components/IconTile.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {shownDataOf} from '../../components/states/Loaded.jsx';
import {QueryList, itemsOf} from '../../components/states/QueryList.jsx';
import {Tag} from '../../components/Tag.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWatching} from '../../hooks/useWatching.js';
import {useWords} from '../../hooks/useWords.js';
import {placeOf} from '../../i18n/phrases.js';
import {useApplicantsInfiniteQuery} from '../../queries/moderation.js';
import {Summary, countOf} from './Summary.jsx';

function WaitingDesigner({item: applicant}) {
  const {t, format, language} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card
      gap={10}
      onPress={() => navigation.navigate('Applicant', {id: applicant.id})}>
      <IconRow
        icon="ribbon-outline"
        title={applicant.displayName}
        note={placeOf(applicant, language)}
        end={<Chevron />}
      />
      <Row wrap gap={6}>
        <Tag icon="shield-checkmark" label={applicant.legalName} />
        <Tag
          tone="waiting"
          icon="time-outline"
          label={t('moderation.sentAgo', {
            ago: format.ago(applicant.submittedAt, now),
          })}
        />
      </Row>
    </Card>
  );
}

export function ApplicantsScreen() {
  const {t, format} = useWords();
  const now = useNow();
  const query = useApplicantsInfiniteQuery(undefined, useWatching());
  const waiting = itemsOf(shownDataOf(query)) ?? [];
  return (
    <Screen isTab title={t('tabs.Applicants')}>
      <QueryList
        query={query}
        Item={WaitingDesigner}
        header={
          waiting.length > 0 && (
            <Summary
              figures={[
                [t('moderation.toCheck'), countOf(waiting, query)],
                [
                  t('moderation.longestWait'),
                  format.span(now - toMillis(waiting[0].submittedAt)),
                ],
              ]}
            />
          )
        }
        empty={
          <EmptyState
            icon="ribbon-outline"
            title={t('moderation.noApplicants')}
            text={t('moderation.noApplicantsHint')}
          />
        }
      />
    </Screen>
  );
}
