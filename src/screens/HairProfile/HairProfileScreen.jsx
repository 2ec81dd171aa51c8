import {GENDERS} from '@gyeol/domain/accounts';
import {HAIR_TRAITS, SCALP_CONDITIONS} from '@gyeol/domain/hair';
import {ALLERGY_NOTE} from '@gyeol/domain/hair-profile';
import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {Banner} from '../../components/Banner.jsx';
import {OptionCard} from '../../components/controls/OptionCard.jsx';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {ToggleField} from '../../components/forms/ToggleField.jsx';
import {TreatmentEntry} from '../../components/hair/TreatmentEntry.jsx';
import {TreatmentSheet} from '../../components/hair/TreatmentSheet.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {filledFrom, mustBe, useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useHairProfile} from '../../hooks/useKept.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useAllergiesQuery,
  useSaveAllergiesMutation,
  useSaveHairProfileMutation,
} from '../../queries/hair-profile.js';
import {TraitField} from './TraitField.jsx';

const BLANK = {
  length: null,
  thickness: null,
  volume: null,
  curl: null,
  scalp: null,
  gender: 'unspecified',
};

function TreatmentHistory() {
  const {t, format} = useWords();
  const open = useOverlays();
  const treatments = useHairProfile().data?.treatments ?? [];
  return (
    <Section
      title={t('hair.history')}
      note={t('hair.historyHint')}
      action={{
        icon: 'add',
        label: t('common.add'),
        fullLabel: t('hair.addEntry'),
        onPress: () => open(TreatmentSheet),
      }}>
      {treatments.map(entry => (
        <TreatmentEntry
          key={entry.id}
          entry={entry}
          line={format.date(entry.date)}
        />
      ))}
    </Section>
  );
}

function AllergyFields({form, autoFocus}) {
  const {t} = useWords();
  return (
    <Card>
      <TextField
        form={form}
        name="text"
        autoFocus={autoFocus}
        label={t('hair.allergies')}
        placeholder={t('hair.allergiesExample')}
      />
      <ToggleField
        form={form}
        name="consent"
        label={t('hair.consent')}
        note={t('hair.consentNote')}
      />
    </Card>
  );
}

function HairProfileForm({profile, allergies}) {
  const {t} = useWords();
  const finish = useSavedAndBack();
  const {focus} = useRoute().params ?? {};
  const [saveProfile] = useSaveHairProfileMutation();
  const [saveAllergies] = useSaveAllergiesMutation();
  const [opened] = useState(() => filledFrom(profile, BLANK));
  const form = useForm({
    initial: {
      ...opened,
      text: allergies ?? '',
      consent: allergies !== null,
    },
    rules: {
      text: ALLERGY_NOTE,
      consent: mustBe(
        (isGiven, {text}) => isGiven || text.trim() === '',
        'allergy_consent',
      ),
    },
    async onSubmit({text, consent, ...traits}) {
      if (text !== (allergies ?? '')) {
        await saveAllergies({text, consent}).unwrap();
      }
      // The form may have opened on an old copy, so only her changes are sent.
      const changes = Object.entries(traits).filter(
        ([name, value]) => value !== opened[name],
      );
      await finish(saveProfile(Object.fromEntries(changes)));
    },
  });
  const {scalp} = form.values;

  return (
    <FormPage form={form} action={t('common.save')}>
      {focus === 'allergies' && <AllergyFields form={form} autoFocus />}
      {focus === 'matching' && <Banner text={t('hair.neededToMatch')} />}
      {Object.keys(HAIR_TRAITS).map(trait => (
        <TraitField key={trait} form={form} trait={trait} />
      ))}
      <Section title={t('hair.traits.scalp')}>
        {SCALP_CONDITIONS.map(value => (
          <OptionCard
            key={value}
            title={t(`hair.scalp.${value}`)}
            note={t(`hair.signs.scalp.${value}`)}
            isOn={scalp === value}
            onPress={() => form.set('scalp', scalp === value ? null : value)}
          />
        ))}
      </Section>
      <ChoiceField
        form={form}
        name="gender"
        label={t('hair.gender')}
        hint={t('hair.genderHint')}
        options={GENDERS}
        labelOf={gender => t(`hair.genders.${gender}`)}
      />
      {focus !== 'allergies' && <AllergyFields form={form} />}
      <TreatmentHistory />
    </FormPage>
  );
}

export function HairProfileScreen() {
  const {t} = useWords();
  const profileQuery = useHairProfile();
  const allergiesQuery = useFresh(useAllergiesQuery());
  return (
    <Screen title={t('hair.profile')}>
      <Loaded query={profileQuery} skeleton="grid">
        {profile => (
          <Loaded query={allergiesQuery} skeleton="grid">
            {({text}) => <HairProfileForm profile={profile} allergies={text} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
