import {Rail} from '../layout/Rail.jsx';
import {Row} from '../layout/Row.jsx';
import {Chip} from './Chip.jsx';

export const toggled = (list, item) =>
  list.includes(item) ? list.filter(other => other !== item) : [...list, item];

// Chips for one choice, or for several when `value` is a list.
// An `optional` choice is cleared by tapping it again.
export function Choices({
  options,
  value,
  labelOf,
  optional,
  scrolls,
  onChange,
}) {
  const isMany = Array.isArray(value);
  const choose = option => (optional && option === value ? null : option);
  const chips = options.map(option => (
    <Chip
      key={String(option)}
      role={isMany ? 'checkbox' : 'radio'}
      label={labelOf(option)}
      isOn={isMany ? value.includes(option) : value === option}
      onPress={() => onChange(isMany ? toggled(value, option) : choose(option))}
    />
  ));
  return scrolls ? (
    <Rail>{chips}</Rail>
  ) : (
    <Row wrap rowGap={0}>
      {chips}
    </Row>
  );
}
