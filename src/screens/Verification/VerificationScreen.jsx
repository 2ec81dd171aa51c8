import {SALON_FIELDS} from '@gyeol/domain/designers';
import {Banner} from '../../components/Banner.jsx';
import {SalonFields, salonOf} from '../../components/designers/SalonFields.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {
  entriesOf,
  photoIdField,
} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useOwnProfileQuery,
  useSubmitVerificationMutation,
} from '../../queries/designers.js';

function VerificationForm({profile}) {
  const {t, format} = useWords();
  const {legalName} = useAccount();
  const finish = useSavedAndBack();
  const [submit] = useSubmitVerificationMutation();
  const form = useForm({
    initial: {
      ...salonOf(profile),
      phone: format.phone(profile.phone),
      licencePhotoId: entriesOf([profile.licencePhotoUrl]),
    },
    rules: {...SALON_FIELDS, licencePhotoId: photoIdField({required: true})},
    onSubmit: values => finish(submit(values), t('console.submitted')),
  });
  return (
    <FormPage form={form} action={t('console.submit')}>
      {profile.verificationStatus === 'rejected' && (
        <Banner
          tone="caution"
          icon="alert-circle-outline"
          title={t('trust.toMend')}
          text={profile.rejectionReason}
        />
      )}
      <Banner
        icon="shield-checkmark"
        text={t('signIn.verifiedAs', {name: legalName})}
      />
      <PhotoField
        form={form}
        name="licencePhotoId"
        label={t('console.licence')}
        hint={t('console.licenceHint')}
      />
      <SalonFields form={form} />
    </FormPage>
  );
}

export function VerificationScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('console.verification')}>
      <Loaded query={useFresh(useOwnProfileQuery())} skeleton="paragraphs">
        {profile => <VerificationForm profile={profile} />}
      </Loaded>
    </Screen>
  );
}
