import {MOST_SUGGESTED_TIMES} from '@gyeol/domain/consultations';
import {PRICE} from '@gyeol/domain/designers';
import {
  TimePicker,
  isOffered,
  useBookableDays,
} from '../../components/bookings/TimePicker.jsx';
import {Chip} from '../../components/controls/Chip.jsx';
import {toggled} from '../../components/controls/Choices.jsx';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {Field} from '../../components/forms/Field.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Waiting} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useFeedback} from '../../hooks/useFeedback.js';
import {mustBe} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useFreeTimesQuery} from '../../queries/bookings.js';
import {useOwnProfileQuery} from '../../queries/designers.js';

export const BLANK_SUGGESTION = {serviceId: null, price: '', times: []};

export const SUGGESTION_RULES = {
  serviceId: mustBe(Boolean, 'choose_one'),
  price: PRICE,
  times: mustBe(times => times.length > 0, 'choose_one'),
};

export function SuggestionFields({form}) {
  const {t, format} = useWords();
  const feedback = useFeedback();
  const {id: designerId} = useAccount();
  const profile = useOwnProfileQuery();
  const menu = profile.data?.services;
  const {serviceId, times} = form.values;
  const query = useFreeTimesQuery(
    {designerId, serviceIds: serviceId, ...useBookableDays()},
    {skip: !serviceId},
  );
  const serviceOf = id => menu.find(service => service.id === id);

  function chooseService(id) {
    form.set('serviceId', id);
    form.set('price', format.number(serviceOf(id).price));
    form.set('times', []);
  }

  function toggleTime(time) {
    const next = toggled(times, time).sort();
    if (next.length > MOST_SUGGESTED_TIMES) {
      feedback.say(t('fields.too_many', {max: MOST_SUGGESTED_TIMES}));
    } else {
      form.set('times', next);
    }
  }

  if (!menu) {
    return <Waiting inline query={profile} skeleton="chips" />;
  }
  const hasGone = time =>
    query.isSuccess && !query.isFetching && !isOffered(query, time);
  return (
    <>
      <ChoiceField
        form={form}
        name="serviceId"
        label={t('consult.service')}
        hint={menu.length === 0 && t('consult.noServices')}
        options={menu.map(({id}) => id)}
        labelOf={id => serviceOf(id).name}
        onChange={chooseService}
        scrolls
      />
      {serviceId && (
        <>
          <TextField form={form} name="price" label={t('console.price')} />
          <Hint icon="time-outline" text={t('consult.timesHint')} />
          <TimePicker query={query} chosen={times} onPick={toggleTime} />
          <Field
            form={form}
            name="times"
            label={t('consult.times')}
            end={
              <Text kind="small">{`${times.length}/${MOST_SUGGESTED_TIMES}`}</Text>
            }>
            <Row wrap>
              {times.map(time => (
                <Chip
                  key={time}
                  isOn={!hasGone(time)}
                  icon={hasGone(time) && 'alert-circle'}
                  label={dotted([
                    format.dayTime(time),
                    hasGone(time) && t('consult.timeGone'),
                  ])}
                  endIcon="close"
                  onPress={() => toggleTime(time)}
                />
              ))}
            </Row>
          </Field>
        </>
      )}
    </>
  );
}
