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
import {FlatList, ScrollView, StyleSheet} from 'react-native';
import {useWords} from '../hooks/useWords.js';
import {GUTTER, colours} from '../theme/index.js';
import {MenuRow} from './controls/MenuRow.jsx';
import {SearchBox} from './controls/SearchBox.jsx';
import {Tap} from './controls/Tap.jsx';
import {Row} from './layout/Row.jsx';
import {Stack} from './layout/Stack.jsx';
import {Sheet} from './overlays/Sheet.jsx';
import {EmptyState} from './states/EmptyState.jsx';
import {Text} from './Text.jsx';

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

// The whole province first, then by name, which puts a city just before its wards.
const byName = language => (one, other) =>
  (other.kind === 'province') - (one.kind === 'province') ||
  (one.name[language] < other.name[language] ? -1 : 1);

function Provinces({value, onChange}) {
  const {language} = useWords();
  return (
    <ScrollView
      role="tablist"
      keyboardShouldPersistTaps="handled"
      style={styles.provinces}>
      {PROVINCES.map(({code, name}) => (
        <Tap
          key={code}
          role="tab"
          aria-selected={code === value}
          onPress={() => onChange(code)}
          style={[styles.province, code === value && styles.openProvince]}>
          <Text
            kind={code === value ? 'strong' : 'body'}
            colour={code === value ? 'brand' : 'body'}>
            {name[language]}
          </Text>
        </Tap>
      ))}
    </ScrollView>
  );
}

export function RegionSheet({value, onlyDistricts, header, onPick, onClose}) {
  const {t, language} = useWords();
  const [typed, setTyped] = useState('');
  const [province, setProvince] = useState(
    regionOf(value)?.provinceCode ?? PROVINCES[0].code,
  );
  const isSearching = typed.trim() !== '';
  const regions = (onlyDistricts ? DISTRICTS : REGIONS)
    .filter(
      isSearching
        ? isNamedLike(typed)
        : region => region.provinceCode === province,
    )
    .sort(byName(language));

  function renderRegion({item: {code, kind}}) {
    const name = (isSearching ? regionName : shortRegionName)(code, language);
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
      </Stack>
      <Row grow gap={0} align="stretch" style={styles.panes}>
        {!isSearching && <Provinces value={province} onChange={setProvince} />}
        <FlatList
          key={province}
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
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panes: {marginTop: 12, borderTopWidth: 1, borderColor: colours.hairline},
  provinces: {
    flexGrow: 0,
    flexShrink: 0,
    width: '32%',
    backgroundColor: colours.ground,
  },
  province: {
    minHeight: 52,
    justifyContent: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  openProvince: {backgroundColor: colours.white},
  list: {flex: 1},
  content: {paddingHorizontal: GUTTER, paddingBottom: GUTTER},
});
