import {BIO, SALON_FIELDS} from '@gyeol/domain/designers';
import {SalonFields, salonOf} from '../../components/designers/SalonFields.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {
  entriesOf,
  photoIdField,
} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useEditProfileMutation,
  useOwnProfileQuery,
} from '../../queries/designers.js';

function ProfileForm({profile}) {
  const {t, format} = useWords();
  const finish = useSavedAndBack();
  const [editProfile] = useEditProfileMutation();
  const form = useForm({
    initial: {
      ...salonOf(profile),
      phone: format.phone(profile.phone),
      bio: profile.bio,
      photoId: entriesOf([profile.photoUrl]),
    },
    rules: {...SALON_FIELDS, bio: BIO, photoId: photoIdField()},
    onSubmit: values => finish(editProfile(values)),
  });
  return (
    <FormPage form={form} action={t('common.save')}>
      <PhotoField form={form} name="photoId" label={t('console.yourPhoto')} />
      <TextField
        form={form}
        name="bio"
        label={t('console.bio')}
        hint={t('console.bioHint')}
      />
      <SalonFields form={form} />
    </FormPage>
  );
}

export function EditProfileScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('console.profile')}>
      <Loaded query={useFresh(useOwnProfileQuery())} skeleton="paragraphs">
        {profile => <ProfileForm profile={profile} />}
      </Loaded>
    </Screen>
  );
}
