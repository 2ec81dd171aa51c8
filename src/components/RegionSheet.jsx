import {LANGUAGES} from '@gyeol/domain/accounts';
import {
  DISTRICTS,
  PROVINCES,
  REGIONS,
  regionName,
  regionOf,
  shortRegionName,
} from '@gyeol/domain/regions';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useWords} from '../hooks/useWords.js';
import {GUTTER} from '../theme/index.js';
import {Choices} from './controls/Choices.jsx';
import {MenuRow} from './controls/MenuRow.jsx';
import {SearchBox} from './controls/SearchBox.jsx';
import {Stack} from './layout/Stack.jsx';
import {Sheet} from './overlays/Sheet.jsx';
import {EmptyState} from './states/EmptyState.jsx';

const squeezed = text =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s,-]/g, '');

const isNamedLike = typed => {
  const words = typed.split(/[\s,]+/).map(squeezed);
  return ({code}) =>
    words.every(word =>
      squeezed(
        LANGUAGES.map(language => regionName(code, language)).join('|'),
      ).includes(word),
    );
};

export function RegionSheet({value, onlyDistricts, header, onPick, onClose}) {
  const {t, language} = useWords();
  const [typed, setTyped] = useState('');
  const [province, setProvince] = useState(
    regionOf(value)?.provinceCode ?? PROVINCES[0].code,
  );
  const isSearching = typed.trim() !== '';
  const regions = (onlyDistricts ? DISTRICTS : REGIONS).filter(
    isSearching
      ? isNamedLike(typed)
      : region => region.provinceCode === province,
  );

  function renderRegion({item: {code, kind}}) {
    const name = regionName(code, language);
    const pick = () => {
      onPick(code);
      onClose();
    };
    return (
      <MenuRow
        label={kind === 'district' ? name : t('regions.allOf', {name})}
        endIcon={null}
        isChosen={code === value}
        onPress={pick}
      />
    );
  }

  return (
    <Sheet
      isTall
      title={onlyDistricts ? t('regions.choose') : t('regions.where')}
      onClose={onClose}>
      <Stack gutter>
        {header}
        <SearchBox
          value={typed}
          placeholder={t('regions.search')}
          onChangeText={setTyped}
          onClear={() => setTyped('')}
        />
        {!isSearching && (
          <Choices
            scrolls
            options={PROVINCES.map(({code}) => code)}
            value={province}
            labelOf={code => shortRegionName(code, language)}
            onChange={setProvince}
          />
        )}
      </Stack>
      <FlatList
        data={regions}
        renderItem={renderRegion}
        keyExtractor={({code}) => code}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="map-outline"
            title={t('regions.none')}
            text={t('regions.noneHint')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {paddingHorizontal: GUTTER, paddingBottom: GUTTER},
});
