import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useWords} from '../../hooks/useWords.js';
import {openTab} from '../../navigation/links.js';
import {useOwnProfileQuery} from '../../queries/designers.js';
import {useHoursQuery} from '../../queries/schedule.js';

const LOOKS = {
  unsent: ['brand', 'ribbon-outline'],
  pending: ['waiting', 'time-outline'],
  rejected: ['caution', 'alert-circle-outline'],
};

function Task({isDone, ...row}) {
  const {t} = useWords();
  return (
    <MenuRow
      icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
      colour={isDone ? 'brand' : 'ink'}
      value={isDone && t('console.done')}
      {...row}
    />
  );
}

// Takes the diary's place until a moderator has approved her.
export function VerificationStatus() {
  const {t} = useWords();
  const navigation = useNavigation();
  const week = useHoursQuery().data?.week;

  return (
    <Loaded query={useOwnProfileQuery()} skeleton="paragraphs">
      {profile => {
        const waitingState = profile.submittedAt ? 'pending' : 'unsent';
        const state =
          profile.verificationStatus === 'rejected' ? 'rejected' : waitingState;
        const [tone, icon] = LOOKS[state];
        return (
          <Body>
            <Banner
              tone={tone}
              icon={icon}
              title={t(`console.standing.${state}`)}
              text={
                state === 'rejected'
                  ? profile.rejectionReason
                  : t(`console.standingNotes.${state}`)
              }
            />
            <Button
              kind={state === 'pending' ? 'outline' : 'main'}
              label={t(`console.standingActions.${state}`)}
              onPress={() => navigation.navigate('Verification')}
            />
            <Section
              large
              title={t('console.getReady')}
              note={t('console.getReadyNote')}>
              <Card gap={0}>
                <Task
                  label={t('console.tasks.services')}
                  isDone={profile.services.length > 0}
                  onPress={() =>
                    openTab(navigation, 'Portfolio', {tab: 'services'})
                  }
                />
                <Task
                  label={t('console.tasks.hours')}
                  isDone={week?.some(day => day.length > 0)}
                  onPress={() => navigation.navigate('Hours')}
                />
                <Task
                  label={t('console.tasks.works')}
                  isDone={profile.workCount > 0}
                  onPress={() =>
                    openTab(navigation, 'Portfolio', {tab: 'works'})
                  }
                />
                <Task
                  label={t('console.tasks.profile')}
                  isDone={Boolean(profile.photoUrl && profile.bio)}
                  onPress={() => navigation.navigate('EditProfile')}
                />
              </Card>
            </Section>
          </Body>
        );
      }}
    </Loaded>
  );
}
