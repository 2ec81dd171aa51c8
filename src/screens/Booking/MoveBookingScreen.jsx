import {Banner} from '../../components/Banner.jsx';
import {
  TimePicker,
  isOffered,
  useBookableDays,
} from '../../components/bookings/TimePicker.jsx';
import {SubmitFooter} from '../../components/forms/SubmitFooter.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {ErrorState} from '../../components/states/ErrorState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useBookingQuery,
  useChangeBookingMutation,
  useTimesToMoveToQuery,
} from '../../queries/bookings.js';
import {isPassing} from '../../queries/problems.js';
import {spanText} from './span-text.js';
import {useAroundOwnVisits} from './useAroundOwnVisits.js';
import {VisitCard} from './VisitCard.jsx';

function MoveForm({booking, designersTimes}) {
  const {t, format} = useWords();
  const finish = useSavedAndBack();
  const [changeBooking] = useChangeBookingMutation();
  const {id, designer, services, look} = booking;
  const times = useAroundOwnVisits(designersTimes, {services, movedId: id});
  const form = useForm({
    initial: {startsAt: null},
    onSubmit: values =>
      finish(
        changeBooking({...values, id, action: 'reschedule'}),
        t('booking.moved'),
      ),
  });
  const {startsAt} = form.values;
  const isFree = isOffered(times, startsAt);
  const wasRefused = form.failure && !isPassing(form.failure);
  const hasNewTime = isFree && startsAt !== booking.startsAt;

  return (
    <>
      <Body gap={12}>
        <VisitCard designer={designer} services={services} look={look} />
        <Banner
          tone="waiting"
          text={t(
            wasRefused ? 'booking.oldTimeStands' : 'booking.moveWarning',
            {
              when: format.dayTime(booking.startsAt),
              name: designer.displayName,
            },
          )}
        />
        <TimePicker
          query={times}
          chosen={isFree ? [startsAt] : []}
          near={booking.startsAt}
          onPick={time => form.set('startsAt', time)}
          onDayChange={() => form.set('startsAt', null)}
        />
      </Body>
      <SubmitFooter
        form={form}
        disabled={!hasNewTime}
        action={t('booking.requestMove')}
        figure={format.won(booking.total)}
        note={
          hasNewTime
            ? spanText(format, startsAt, services)
            : t('booking.pickAnother')
        }
      />
    </>
  );
}

export function MoveBookingScreen({
  route: {
    params: {id},
  },
}) {
  const {t} = useWords();
  const times = useTimesToMoveToQuery({bookingId: id, ...useBookableDays()});
  return (
    <Screen title={t('booking.changeTime')}>
      <Loaded query={useBookingQuery({id})} skeleton="calendar">
        {booking =>
          booking.designer ? (
            <MoveForm booking={booking} designersTimes={times} />
          ) : (
            <ErrorState problem={{status: 404, code: 'designer_unavailable'}} />
          )
        }
      </Loaded>
    </Screen>
  );
}
