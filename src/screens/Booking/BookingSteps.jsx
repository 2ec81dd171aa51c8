import {MOST_PENDING_REQUESTS} from '@gyeol/domain/booking';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useHardwareBack} from '../../hooks/useHardwareBack.js';
import {useAppointments} from '../../hooks/useKept.js';
import {useLeaveGuard} from '../../hooks/useLeaveGuard.js';
import {useWords} from '../../hooks/useWords.js';
import {openTab} from '../../navigation/links.js';
import {colours} from '../../theme/index.js';
import {ServicesStep} from './ServicesStep.jsx';
import {SummaryStep} from './SummaryStep.jsx';
import {TimeStep} from './TimeStep.jsx';
import {STEPS, useBookingDraft} from './useBookingDraft.js';

const STEP_VIEWS = {
  services: ServicesStep,
  time: TimeStep,
  summary: SummaryStep,
};

// Said at the start, so that she doesn't fill in a request that can't be sent.
function PendingLimit() {
  const {explain} = useWords();
  const navigation = useNavigation();
  const waiting = useAppointments('upcoming').data?.filter(
    ({status}) => status === 'pending',
  );
  return (
    waiting?.length >= MOST_PENDING_REQUESTS && (
      <Stack gutter>
        <Banner
          tone="waiting"
          text={explain({code: 'too_many_pending', max: MOST_PENDING_REQUESTS})}
          onPress={() => openTab(navigation, 'Bookings', {tab: 'upcoming'})}
        />
      </Stack>
    )
  );
}

export function BookingSteps({designer, params}) {
  const {t} = useWords();
  const draft = useBookingDraft(designer, params);
  const {form, step, firstStep, setStep} = draft;
  const place = STEPS.indexOf(step);
  const stepBack =
    place > STEPS.indexOf(firstStep)
      ? () => setStep(STEPS[place - 1])
      : undefined;
  const Step = STEP_VIEWS[step];
  useHardwareBack(useIsFocused() && stepBack);
  useLeaveGuard(form.values.note !== '' && !form.isSubmitting);

  return (
    <Screen
      title={t(`booking.steps.${step}`)}
      onBack={stepBack}
      actions={
        <Text kind="small" style={styles.place}>
          {t('booking.step', {place: place + 1, total: STEPS.length})}
        </Text>
      }>
      <View style={styles.track}>
        <View
          style={[
            styles.progress,
            {width: `${(100 * (place + 1)) / STEPS.length}%`},
          ]}
        />
      </View>
      {step !== 'summary' && <PendingLimit />}
      <Step designer={designer} draft={draft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: {paddingHorizontal: 10},
  track: {marginBottom: 6, backgroundColor: colours.hairline},
  progress: {height: 3, backgroundColor: colours.brand},
});
