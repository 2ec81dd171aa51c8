import {regionName} from '@gyeol/domain/regions';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {RegionSheet} from '../RegionSheet.jsx';
import {Field} from './Field.jsx';
import {PickerBox} from './PickerBox.jsx';

export function DistrictField({form, label, hint}) {
  const {t, language} = useWords();
  const open = useOverlays();
  const {regionCode} = form.values;
  const pick = code => form.set('regionCode', code);
  return (
    <Field form={form} name="regionCode" label={label} hint={hint}>
      <PickerBox
        label={label}
        value={regionCode ? regionName(regionCode, language) : null}
        placeholder={t('regions.choose')}
        isWrong={Boolean(form.problemOf('regionCode'))}
        onPress={() =>
          open(RegionSheet, {
            value: regionCode,
            onlyDistricts: true,
            onPick: pick,
          })
        }
      />
    </Field>
  );
}
