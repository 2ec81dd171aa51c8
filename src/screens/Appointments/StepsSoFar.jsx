import {View} from 'react-native';
import {Section} from '../../components/layout/Section.jsx';
import {TimelineItem} from '../../components/layout/TimelineItem.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';

export function StepsSoFar({steps}) {
  const {t, format} = useWords();
  return (
    <Section title={t('appointment.soFar')}>
      <View>
        {steps.map(({action, at, startsAt}, index) => (
          <TimelineItem
            key={index}
            when={format.dayTime(at)}
            isLast={index === steps.length - 1}>
            <Text kind="label">
              {t(`appointment.steps.${action}`, {
                when: startsAt && format.dayTime(startsAt),
              })}
            </Text>
          </TimelineItem>
        ))}
      </View>
    </Section>
  );
}
