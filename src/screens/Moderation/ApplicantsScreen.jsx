import {useNavigation} from '@react-navigation/native';
import {Chevron} from '../../components/Icon.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Tag} from '../../components/Tag.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {placeOf} from '../../i18n/phrases.js';
import {useApplicantsInfiniteQuery} from '../../queries/moderation.js';

function WaitingDesigner({item: applicant}) {
  const {t, format, language} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card onPress={() => navigation.navigate('Applicant', {id: applicant.id})}>
      <MediaRow
        icon="ribbon-outline"
        title={`${applicant.displayName} (${applicant.legalName})`}
        lines={[placeOf(applicant, language)]}
        end={<Chevron />}>
        <Tag
          tone="waiting"
          icon="time-outline"
          label={t('moderation.sentAgo', {
            ago: format.ago(applicant.submittedAt, now),
          })}
        />
      </MediaRow>
    </Card>
  );
}

export function ApplicantsScreen() {
  const {t} = useWords();
  return (
    <Screen isTab title={t('tabs.Applicants')}>
      <QueryList
        query={useApplicantsInfiniteQuery()}
        Item={WaitingDesigner}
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
