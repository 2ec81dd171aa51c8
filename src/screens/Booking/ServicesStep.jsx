import {
  MOST_SERVICES_A_VISIT,
  minutesOf,
  totalOf,
  typesOf,
} from '@gyeol/domain/booking';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {toggled} from '../../components/controls/Choices.jsx';
import {OptionCard} from '../../components/controls/OptionCard.jsx';
import {DesignerRow} from '../../components/designers/DesignerLink.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useWords} from '../../hooks/useWords.js';

export function ServicesStep({
  designer,
  draft: {services, hasLostService, chooseServices, setStep},
}) {
  const {t, format, language, explain} = useWords();
  const feedback = useFeedback();
  const chosenIds = services.map(({id}) => id);
  const hasChoice = services.length > 0;

  function toggle(id) {
    const next = toggled(chosenIds, id);
    if (next.length > MOST_SERVICES_A_VISIT) {
      feedback.say(t('booking.tooManyServices'));
    } else {
      chooseServices(next);
    }
  }

  function goOn() {
    if (hasLostService) {
      chooseServices(chosenIds);
    }
    setStep('time');
  }

  return (
    <>
      <Body>
        <DesignerRow designer={designer} />
        {hasLostService && (
          <Banner
            tone="waiting"
            text={explain({code: 'service_unavailable'})}
          />
        )}
        {typesOf(designer.services).map(type => (
          <Section key={type} title={TYPE_NAMES[type][language]}>
            {designer.services
              .filter(service => service.type === type)
              .map(({id, name, price, durationMin}) => (
                <OptionCard
                  key={id}
                  role="checkbox"
                  title={name}
                  note={format.duration(durationMin)}
                  figure={format.won(price)}
                  isOn={chosenIds.includes(id)}
                  onPress={() => toggle(id)}
                />
              ))}
          </Section>
        ))}
        {designer.services.length === 0 && (
          <EmptyState icon="list-outline" title={t('designer.noServices')} />
        )}
      </Body>
      <Footer
        figure={format.won(totalOf(services))}
        note={
          hasChoice
            ? format.duration(minutesOf(services))
            : t('booking.chooseHint')
        }>
        <Button
          label={t('common.continue')}
          disabled={!hasChoice}
          onPress={goOn}
        />
      </Footer>
    </>
  );
}
