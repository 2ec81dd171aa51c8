import {useDevice} from '../../hooks/useDevice.js';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useWords} from '../../hooks/useWords.js';
import {Toggle} from '../controls/Toggle.jsx';
import {DistrictField} from '../forms/DistrictField.jsx';
import {Field} from '../forms/Field.jsx';
import {TextField} from '../forms/TextField.jsx';

export const salonOf = ({salonName, regionCode, address, phone}) => ({
  salonName,
  regionCode,
  address,
  phone,
  position: null,
});

export function SalonFields({form}) {
  const {t} = useWords();
  const {findPosition} = useDevice();
  const feedback = useFeedback();

  async function locate(isWanted) {
    const position = isWanted ? await findPosition() : null;
    form.set('position', position);
    if (isWanted && !position) {
      feedback.say(t('console.noPosition'));
    }
  }

  return (
    <>
      <TextField form={form} name="salonName" label={t('console.salonName')} />
      <DistrictField form={form} label={t('regions.district')} />
      <TextField form={form} name="address" label={t('console.address')} />
      <TextField
        form={form}
        name="phone"
        label={t('console.phone')}
        placeholder="02-123-4567"
      />
      <Field form={form} name="position">
        <Toggle
          label={t('console.atSalon')}
          note={t('console.atSalonNote')}
          isOn={form.values.position !== null}
          onChange={locate}
        />
      </Field>
    </>
  );
}
