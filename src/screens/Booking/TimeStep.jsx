import {totalOf} from '@gyeol/domain/booking';
import {Banner} from '../../components/Banner.jsx';
import {
  TimePicker,
  isOffered,
  useBookableDays,
} from '../../components/bookings/TimePicker.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useFreeTimesQuery} from '../../queries/bookings.js';
import {PriceNotes} from './PriceNotes.jsx';
import {spanText} from './span-text.js';
import {useAroundOwnVisits} from './useAroundOwnVisits.js';
import {VisitCard} from './VisitCard.jsx';

export function TimeStep({designer, draft}) {
  const {t, format, explain} = useWords();
  const {form, services, look, near, chooseTime, setStep} = draft;
  const {startsAt} = form.values;
  const designersTimes = useFreeTimesQuery({
    designerId: designer.id,
    serviceIds: services.map(({id}) => id).join(),
    ...useBookableDays(),
  });
  const query = useAroundOwnVisits(designersTimes, {services});
  const hasTime = isOffered(query, startsAt);

  return (
    <>
      <Body gap={12}>
        <VisitCard
          designer={designer}
          services={services}
          look={look}
          onChange={() => setStep('services')}
        />
        <PriceNotes draft={draft} />
        <TimePicker
          query={query}
          chosen={hasTime ? [startsAt] : []}
          near={startsAt ?? near}
          onPick={chooseTime}
          onDayChange={() => chooseTime(null)}
        />
        <Hint text={t('booking.changeRule')} />
      </Body>
      <Footer
        above={
          form.failure && (
            <Banner
              role="alert"
              tone="caution"
              icon="alert-circle-outline"
              text={explain(form.failure)}
            />
          )
        }
        figure={format.won(totalOf(services))}
        note={
          hasTime
            ? spanText(format, startsAt, services)
            : t('booking.noTimeYet')
        }>
        <Button
          label={t('common.continue')}
          disabled={!hasTime}
          onPress={() => setStep('summary')}
        />
      </Footer>
    </>
  );
}
