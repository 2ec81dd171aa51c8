import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {PRICE_BOUND} from '@gyeol/domain/search';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {useDebounce} from 'use-debounce';
import {useBookableDays} from '../../components/bookings/TimePicker.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {DayCalendar} from '../../components/controls/DayCalendar.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {Field} from '../../components/forms/Field.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {useDesignerCountQuery} from '../../queries/search.js';
import {CLEARED, NO_FILTERS, totalText} from './filters.js';
import {PriceRange} from './PriceRange.jsx';

const COUNTING_PAUSE = 250;

const MAXIMUM_PRICE = {
  ...PRICE_BOUND,
  read(typed, {priceMin}) {
    const result = PRICE_BOUND.read(typed);
    return result.value !== null &&
      result.value < PRICE_BOUND.read(priceMin ?? '').value
      ? {problem: {code: 'below_minimum'}}
      : result;
  },
};

function useLiveCount(filters, form) {
  const [draft] = useDebounce(JSON.stringify(form.cleanValues), COUNTING_PAUSE);
  const {currentData} = useDesignerCountQuery(
    {...filters, ...JSON.parse(draft), sort: null},
    {skip: draft === 'null'},
  );
  return form.cleanValues && currentData;
}

function showText(t, count) {
  if (count?.total > 0) {
    return t('search.show', {total: totalText(t, count)});
  }
  return count && !count.totalCapped
    ? t('search.showNone')
    : t('search.showResults');
}

// `only` names the one part to show, for a chip's own sheet.
export function FilterSheet({only, filters, onApply, onClose}) {
  const {t, format, language} = useWords();
  const {from, to} = useBookableDays();
  const {type, date, priceMin, priceMax} = filters;
  const written = price => (price === null ? null : format.number(price));
  const form = useForm({
    initial: {
      type,
      date,
      priceMin: written(priceMin),
      priceMax: written(priceMax),
    },
    rules: {priceMin: PRICE_BOUND, priceMax: MAXIMUM_PRICE},
    onSubmit(values) {
      onApply(values);
      onClose();
    },
  });
  const count = useLiveCount(filters, form);
  const shows = part => !only || only === part;
  const reset = () =>
    Object.keys(only ? CLEARED[only] : NO_FILTERS).forEach(name =>
      form.set(name, null),
    );

  const footer = (
    <Footer>
      <Row gap={20}>
        <Link
          icon="refresh"
          colour="ink"
          label={t('search.reset')}
          onPress={reset}
        />
        <Stack grow>
          <Button label={showText(t, count)} onPress={form.submit} />
        </Stack>
      </Row>
    </Footer>
  );

  return (
    <Sheet title={t('search.filter')} footer={footer} onClose={onClose}>
      {shows('type') && (
        <ChoiceField
          form={form}
          name="type"
          label={t('search.parts.type')}
          optional
          options={SERVICE_TYPES}
          labelOf={each => TYPE_NAMES[each][language]}
        />
      )}
      {shows('price') && <PriceRange form={form} />}
      {shows('date') && (
        <Field
          form={form}
          name="date"
          label={t('search.parts.date')}
          end={
            <Text>
              {form.values.date
                ? format.day(form.values.date)
                : t('search.anyDay')}
            </Text>
          }>
          <DayCalendar
            value={form.values.date}
            min={from}
            max={to}
            onChange={day =>
              form.set('date', day === form.values.date ? null : day)
            }
          />
        </Field>
      )}
    </Sheet>
  );
}
