import {REASON} from '@gyeol/domain/booking';
import {regionName} from '@gyeol/domain/regions';
import {Button} from '../../components/controls/Button.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Facts} from '../../components/layout/Facts.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {PromptSheet} from '../../components/overlays/PromptSheet.jsx';
import {OpenablePhoto} from '../../components/photos/OpenablePhoto.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useFresh} from '../../hooks/useFresh.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useApplicantQuery,
  useJudgeApplicantMutation,
} from '../../queries/moderation.js';

function Application({applicant}) {
  const {t, format, language} = useWords();
  const open = useOverlays();
  const finish = useSavedAndBack();
  const [judgeApplicant] = useJudgeApplicantMutation();
  const {id, displayName: name} = applicant;
  const judge = (verdict, reason) =>
    finish(judgeApplicant({id, verdict, reason}), t('moderation.decided'));
  const reject = () =>
    open(PromptSheet, {
      title: t('moderation.reject'),
      label: t('appointment.reasonFor', {name}),
      rule: REASON,
      action: t('moderation.reject'),
      isDestructive: true,
      onSubmit: reason => judge('reject', reason),
    });

  return (
    <>
      <Body>
        <Columns gap={12}>
          <OpenablePhoto
            urls={[applicant.licencePhotoUrl]}
            label={t('console.licence')}
          />
          <Stack gap={2} align="flex-start">
            <Tag icon="shield-checkmark" label={t('moderation.verifiedName')} />
            <Text kind="title">{applicant.legalName}</Text>
            <Text>{format.date(applicant.birthDate)}</Text>
          </Stack>
        </Columns>
        <Hint text={t('moderation.checkLicence')} />
        <Card>
          <Facts
            rows={[
              [t('account.displayName'), name],
              [t('console.salonName'), applicant.salonName],
              [
                t('regions.district'),
                regionName(applicant.regionCode, language),
              ],
              [t('console.address'), applicant.address],
              [t('console.phone'), format.phone(applicant.phone)],
            ]}
          />
        </Card>
      </Body>
      <Footer>
        <Button
          kind="caution"
          label={t('moderation.reject')}
          onPress={reject}
        />
        <Button
          label={t('moderation.approve')}
          onPress={() => judge('approve')}
        />
      </Footer>
    </>
  );
}

export function ApplicantScreen({route: {params}}) {
  const {t} = useWords();
  return (
    <Screen title={t('console.verification')}>
      <Loaded
        query={useFresh(useApplicantQuery({id: params.id}))}
        skeleton="page">
        {applicant => <Application applicant={applicant} />}
      </Loaded>
    </Screen>
  );
}
