import {regionOf, shortRegionName} from '@gyeol/domain/regions';
import {Button} from '../../components/controls/Button.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useLooserSearchesQuery} from '../../queries/search.js';
import {CLEARED, NO_FILTERS, totalText} from './filters.js';

export function NoResults({search: {filters, change, searchAnywhere}}) {
  const {t, language} = useWords();
  const {currentData, error} = useLooserSearchesQuery({...filters, sort: null});
  const ways = error ? [] : currentData?.items;
  const provinceCode = regionOf(filters.regionCode)?.provinceCode;
  const loosen = filter =>
    filter === 'area'
      ? searchAnywhere()
      : change(CLEARED[filter] ?? {regionCode: provinceCode});

  function startOver() {
    change({...NO_FILTERS, q: ''});
    searchAnywhere();
  }

  return (
    <EmptyState
      icon="search-outline"
      title={t('search.none')}
      text={
        ways &&
        (ways.length > 0 ? t('search.loosenHint') : t('search.noMatchHint'))
      }>
      {ways?.map(way => (
        <Button
          key={way.filter}
          small
          kind="tinted"
          label={dotted([
            t(`search.loosen.${way.filter}`, {
              province: provinceCode && shortRegionName(provinceCode, language),
            }),
            totalText(t, way),
          ])}
          onPress={() => loosen(way.filter)}
        />
      ))}
      {ways?.length === 0 && (
        <Button
          small
          kind="tinted"
          label={t('search.startOver')}
          onPress={startOver}
        />
      )}
    </EmptyState>
  );
}
