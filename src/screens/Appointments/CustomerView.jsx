import {isLive} from '@gyeol/domain/booking';
import {toMillis} from '@gyeol/domain/korean-time';
import {Bill} from '../../components/bookings/Bill.jsx';
import {BookAgainButton} from '../../components/bookings/BookAgainButton.jsx';
import {SharingToggles} from '../../components/bookings/SharingToggles.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {DesignerLink} from '../../components/designers/DesignerLink.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Facts} from '../../components/layout/Facts.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {ReviewButton} from '../../components/reviews/ReviewButton.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr, dotted} from '../../i18n/phrases.js';
import {useSetSharingMutation} from '../../queries/bookings.js';
import {useProfileViewsQuery} from '../../queries/hair-profile.js';
import {Headline} from './Headline.jsx';
import {RecordButton} from './RecordButton.jsx';
import {StepsSoFar} from './StepsSoFar.jsx';
import {callSalon, useCustomerActions} from './useCustomerActions.js';
import {Wishes} from './Wishes.jsx';

function ProfileViews({booking: {id}}) {
  const {t, format} = useWords();
  const views = useProfileViewsQuery({id}).data?.items ?? [];
  return (
    views.length > 0 && (
      <Section title={t('appointment.whoLooked')}>
        <Facts
          rows={views.map(({designerName, viewedAt}) => [
            designerNameOr(t, designerName),
            format.dayTime(viewedAt),
          ])}
        />
      </Section>
    )
  );
}

function Salon({booking: {designer, designerId, salonName}}) {
  const {t, format} = useWords();
  return (
    <Stack>
      <DesignerLink designer={{...designer, id: designerId, salonName}} />
      <Row gap={12}>
        <Stack grow gap={0}>
          <Text>{designer.address}</Text>
          <Text kind="small">{format.phone(designer.phone)}</Text>
        </Stack>
        <Button
          small
          kind="tinted"
          icon="call-outline"
          label={t('appointment.call')}
          onPress={() => callSalon(designer.phone)}
        />
      </Row>
    </Stack>
  );
}

export function CustomerView({booking}) {
  const {t} = useWords();
  const now = useNow();
  const [setSharing] = useSetSharingMutation();
  const {move, cancel, cancelLabel} = useCustomerActions(booking);
  const {id, designer, status} = booking;
  const name = designerNameOr(t, designer?.displayName);
  const isAhead = isLive(booking) && now < toMillis(booking.endsAt);

  return (
    <>
      <Body>
        <Headline booking={booking} line={dotted([name, booking.salonName])} />
        {status === 'completed' && (
          <Stack>
            {designer && (
              <ReviewButton bookingId={id} review={booking.review} />
            )}
            <RecordButton recordId={booking.recordId} />
          </Stack>
        )}
        <Bill services={booking.services} />
        <Wishes booking={booking} />
        {designer && <Salon booking={booking} />}
        {isLive(booking) && (
          <SharingToggles
            designerName={name}
            sharing={booking}
            onChange={sharing => setSharing({id, ...sharing}).unwrap()}
          />
        )}
        <ProfileViews booking={booking} />
        <StepsSoFar steps={booking.steps} />
      </Body>
      {isAhead ? (
        <Footer
          above={
            status === 'confirmed' && <Hint text={t('booking.changeRule')} />
          }>
          <Button kind="caution" label={cancelLabel} onPress={cancel} />
          <Button
            kind="outline"
            label={t('booking.changeTime')}
            onPress={move}
          />
        </Footer>
      ) : (
        designer && (
          <Footer>
            <BookAgainButton visit={booking} />
          </Footer>
        )
      )}
    </>
  );
}
