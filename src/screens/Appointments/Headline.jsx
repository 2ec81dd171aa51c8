import {Banner} from '../../components/Banner.jsx';
import {StatusTag} from '../../components/bookings/StatusTag.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';

export function Headline({booking, line}) {
  const {t, format} = useWords();
  const {status, startsAt, endsAt, respondBy} = booking;
  return (
    <Stack gap={12}>
      <Stack gap={4} align="flex-start">
        <StatusTag status={status} />
        <Text kind="title">
          {dotted([format.day(startsAt), format.timeRange(startsAt, endsAt)])}
        </Text>
        <Text colour="quiet">{line}</Text>
      </Stack>
      {status === 'pending' && (
        <Banner
          tone="waiting"
          icon="hourglass-outline"
          text={t('appointment.deadline', {when: format.dayTime(respondBy)})}
        />
      )}
    </Stack>
  );
}
