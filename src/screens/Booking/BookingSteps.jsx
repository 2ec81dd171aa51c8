import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/layout/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {useHardwareBack} from '../../hooks/useHardwareBack.js';
import {useLeaveGuard} from '../../hooks/useLeaveGuard.js';
import {useWords} from '../../hooks/useWords.js';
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
      <Step designer={designer} draft={draft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: {paddingHorizontal: 10},
  track: {marginBottom: 4, backgroundColor: colours.hairline},
  progress: {height: 3, backgroundColor: colours.brand},
});
