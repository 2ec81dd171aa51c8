import {shortRegionName} from '@gyeol/domain/regions';
import {NEARBY_KM} from '@gyeol/domain/search';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {Chip} from '../../components/controls/Chip.jsx';
import {Rail} from '../../components/layout/Rail.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {CLEARED, hasPrice} from './filters.js';
import {FilterSheet} from './FilterSheet.jsx';

function priceText({t, format}, {priceMin, priceMax}) {
  if (priceMax === null) {
    return t('search.priceFrom', {price: format.won(priceMin)});
  }
  return priceMin === null
    ? t('search.priceUpTo', {price: format.won(priceMax)})
    : `${format.won(priceMin)}–${format.won(priceMax)}`;
}

export function FilterChips({search: {filters, change, chooseArea}}) {
  const words = useWords();
  const {t, format, language} = words;
  const open = useOverlays();
  const {regionCode, lat, type, date} = filters;
  const wideArea =
    lat === null ? t('search.anywhere') : t('search.within', {km: NEARBY_KM});
  const applied = {
    type: type && TYPE_NAMES[type][language],
    date: date && format.day(date),
    price: hasPrice(filters) && priceText(words, filters),
  };

  return (
    <Rail>
      <Chip
        isOn
        icon="location"
        label={regionCode ? shortRegionName(regionCode, language) : wideArea}
        onPress={chooseArea}
      />
      {Object.entries(applied).map(([part, label]) =>
        label ? (
          <Chip
            key={part}
            isOn
            label={label}
            fullLabel={t('search.removeFilter', {label})}
            endIcon="close"
            onPress={() => change(CLEARED[part])}
          />
        ) : (
          <Chip
            key={part}
            label={t(`search.parts.${part}`)}
            endIcon="chevron-down"
            onPress={() =>
              open(FilterSheet, {only: part, filters, onApply: change})
            }
          />
        ),
      )}
    </Rail>
  );
}
