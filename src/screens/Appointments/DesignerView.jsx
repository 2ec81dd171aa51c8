import {mayDo, namesOf} from '@gyeol/domain/booking';
import {Bill} from '../../components/bookings/Bill.jsx';
import {useDesignerActions} from '../../components/bookings/useDesignerActions.js';
import {Button} from '../../components/controls/Button.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted, visitText} from '../../i18n/phrases.js';
import {Brief} from './Brief.jsx';
import {Headline} from './Headline.jsx';
import {RecordButton} from './RecordButton.jsx';
import {StepsSoFar} from './StepsSoFar.jsx';
import {Wishes} from './Wishes.jsx';

export function DesignerView({booking}) {
  const {t} = useWords();
  const now = useNow();
  const {confirm, decline, cancel, complete, markNoShow} =
    useDesignerActions(booking);
  const may = action => mayDo(action, booking, 'designer', now);
  const buttons = [
    may('decline') && {
      kind: 'caution',
      label: t('appointment.decline'),
      onPress: decline,
    },
    may('confirm') && {label: t('appointment.confirm'), onPress: confirm},
    may('noShow') && {
      kind: 'caution',
      label: t('appointment.noShow'),
      onPress: markNoShow,
    },
    may('complete') && {label: t('appointment.complete'), onPress: complete},
  ].filter(Boolean);

  return (
    <>
      <Body>
        <Headline
          booking={booking}
          line={dotted([
            booking.customerName,
            visitText(t, booking.visitNumber),
            namesOf(booking.services),
          ])}
        />
        <RecordButton recordId={booking.recordId} />
        <Brief booking={booking}>
          <Wishes booking={booking} />
        </Brief>
        <Bill services={booking.services} />
        <StepsSoFar steps={booking.steps} />
        {booking.status === 'confirmed' && (
          <Button
            small
            kind="caution"
            label={t('appointment.cancelAppointment')}
            onPress={cancel}
          />
        )}
      </Body>
      {buttons.length > 0 && (
        <Footer>
          {buttons.map(button => (
            <Button key={button.label} {...button} />
          ))}
        </Footer>
      )}
    </>
  );
}
