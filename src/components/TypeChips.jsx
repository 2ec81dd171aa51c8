import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {useWords} from '../hooks/useWords.js';
import {Chip} from './controls/Chip.jsx';

// Chips to set in a Rail. Tapping the chosen one again clears it.
export function TypeChips({types = SERVICE_TYPES, value, onChange}) {
  const {language} = useWords();
  return types.map(type => (
    <Chip
      key={type}
      role="checkbox"
      label={TYPE_NAMES[type][language]}
      isOn={value === type}
      onPress={() => onChange(value === type ? null : type)}
    />
  ));
}

export function AllChip({isOn, onPress}) {
  const {t} = useWords();
  return (
    <Chip
      role="checkbox"
      label={t('common.all')}
      isOn={isOn}
      onPress={onPress}
    />
  );
}
