import {REASON, namesOf} from '@gyeol/domain/booking';
import {StatusTag} from '../../components/bookings/StatusTag.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {PromptSheet} from '../../components/overlays/PromptSheet.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {blockText} from './block-text.js';

function CollisionSheet({bookings, onSettle, onClose}) {
  const {t, format} = useWords();
  const open = useOverlays();
  const bookingIds = bookings.map(({id}) => id);
  const count = bookings.length;
  const settle = cancelReason =>
    onSettle({bookingIds, cancelReason}).then(onClose);
  const cancelLabel = t('schedule.cancelAll', {count});
  const cancelAll = () =>
    open(PromptSheet, {
      title: cancelLabel,
      label: t('schedule.oneReason'),
      rule: REASON,
      action: cancelLabel,
      isDestructive: true,
      onSubmit: settle,
    });

  const footer = (
    <Footer>
      <Stack>
        <Button label={t('schedule.keepBookings', {count})} onPress={settle} />
        <Button kind="caution" label={cancelLabel} onPress={cancelAll} />
      </Stack>
    </Footer>
  );
  return (
    <Sheet
      title={t('schedule.collision', {count})}
      footer={footer}
      onClose={onClose}>
      <Text>{t('schedule.collisionLead')}</Text>
      <Stack>
        {bookings.map(booking => (
          <Card key={booking.id} gap={2}>
            <Row spread wrap>
              <Text kind="strong" shrink>
                {blockText(format, booking)}
              </Text>
              <StatusTag status={booking.status} />
            </Row>
            <Text>
              {dotted([booking.customerName, namesOf(booking.services)])}
            </Text>
          </Card>
        ))}
      </Stack>
    </Sheet>
  );
}

// Saves a schedule edit. If it collides with bookings, she decides about them first.
export function useScheduleEdit(send, onSaved) {
  const open = useOverlays();
  return async function save(edit, collisions) {
    const {error} = await send({...edit, collisions});
    if (!error) {
      onSaved(edit);
    } else if (error.code === 'schedule_collision') {
      open(CollisionSheet, {
        bookings: error.bookings,
        onSettle: decision => save(edit, decision),
      });
    } else {
      throw error;
    }
  };
}
