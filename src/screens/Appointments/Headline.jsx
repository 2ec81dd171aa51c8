import {isLive} from '@gyeol/domain/booking';
import {Banner} from '../../components/Banner.jsx';
import {StatusTag} from '../../components/bookings/StatusTag.jsx';
import {visitDayText} from '../../components/bookings/visit-text.js';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';

export function Headline({booking, line}) {
  const {t, format} = useWords();
  const now = useNow();
  const {status, startsAt, endsAt, respondBy} = booking;
  const {action, reason} = booking.steps.at(-1);
  return (
    <Stack gap={12}>
      <Stack gap={4} align="flex-start">
        <StatusTag status={status} />
        <Text kind="title">
          {dotted([
            visitDayText(format, startsAt, now),
            isLive(booking)
              ? format.timeRange(startsAt, endsAt)
              : format.time(startsAt),
          ])}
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
      {['declined', 'cancelled'].includes(status) && (
        <Banner
          tone="quiet"
          title={t(`appointment.steps.${action}`)}
          text={reason && `“${reason}”`}
        />
      )}
    </Stack>
  );
}
