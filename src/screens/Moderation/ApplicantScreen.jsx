import {regionName} from '@gyeol/domain/regions';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {Hint} from '../../components/Hint.jsx';
import {IconTile} from '../../components/IconTile.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Facts} from '../../components/layout/Facts.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {PhotoViewer} from '../../components/photos/PhotoViewer.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useFresh} from '../../hooks/useFresh.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {
  useApplicantQuery,
  useJudgeApplicantMutation,
} from '../../queries/moderation.js';
import {colours, radii} from '../../theme/index.js';
import {ReasonSheet} from './ReasonSheet.jsx';

// A document, so its frame is as wide as the screen allows.
function Licence({url}) {
  const {t} = useWords();
  const open = useOverlays();
  return (
    <Tap
      label={t('console.licence')}
      onPress={() => open(PhotoViewer, {photos: [{url}]})}
      style={styles.licence}>
      <Photo url={url} size="full" fills />
    </Tap>
  );
}

function Application({applicant}) {
  const {t, format, language} = useWords();
  const open = useOverlays();
  const finish = useSavedAndBack();
  const [judgeApplicant] = useJudgeApplicantMutation();
  const {id, displayName: name} = applicant;
  const judge = (verdict, reason) =>
    finish(judgeApplicant({id, verdict, reason}), t('moderation.decided'));
  const reject = () =>
    open(ReasonSheet, {
      title: t('moderation.questions.reject', {name}),
      label: t('moderation.reasonFor', {name}),
      usual: ['unreadable', 'otherName', 'noSalon'],
      action: t('moderation.reject'),
      isDestructive: true,
      onSubmit: reason => judge('reject', reason),
    });
  const approve = () =>
    open(ConfirmSheet, {
      title: t('moderation.questions.approve', {name}),
      body: t('moderation.effects.approve'),
      action: t('moderation.approve'),
      onConfirm: () => judge('approve'),
    });

  return (
    <>
      <Body gap={12}>
        <Wash>
          <Row gap={12}>
            <IconTile icon="shield-checkmark" tone="solid" />
            <Stack grow gap={0}>
              <Text kind="heading">{applicant.legalName}</Text>
              <Text kind="small" colour="body">
                {dotted([
                  t('moderation.verifiedName'),
                  t('moderation.born', {
                    date: format.date(applicant.birthDate),
                  }),
                ])}
              </Text>
            </Stack>
          </Row>
        </Wash>
        <Licence url={applicant.licencePhotoUrl} />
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
        <Button label={t('moderation.approve')} onPress={approve} />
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

const styles = StyleSheet.create({
  licence: {
    aspectRatio: 4 / 3,
    padding: 8,
    borderRadius: radii.card,
    backgroundColor: colours.ground,
  },
});
