import {DISPLAY_NAME, SIGN_UP_ROLE} from '@gyeol/domain/accounts';
import {DISTRICT_CODE} from '@gyeol/domain/regions';
import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner.jsx';
import {OptionCard} from '../../components/controls/OptionCard.jsx';
import {DistrictField} from '../../components/forms/DistrictField.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {ToggleField} from '../../components/forms/ToggleField.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {mustBe, useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {useSignUpMutation} from '../../queries/sign-in.js';
import {signedIn} from '../../store/session.js';
import {LegalLinks} from './LegalLinks.jsx';

// No change to the form can mend these.
const ENDS_SIGN_UP = ['ticket_expired', 'already_registered'];

export function DetailsStep({ticket, legalName, onRefused}) {
  const {t, language} = useWords();
  const dispatch = useDispatch();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    initial: {
      displayName: '',
      role: 'customer',
      regionCode: null,
      acceptsTerms: false,
    },
    rules: {
      displayName: DISPLAY_NAME,
      regionCode: DISTRICT_CODE,
      acceptsTerms: mustBe(Boolean, 'consent_needed'),
    },
    async onSubmit(values) {
      const {data, error} = await signUp({...values, ticket, language});
      if (data) {
        dispatch(signedIn(data));
      } else if (ENDS_SIGN_UP.includes(error.code)) {
        onRefused(error);
      } else {
        throw error;
      }
    },
  });
  const {role} = form.values;

  return (
    <FormPage form={form} action={t('signIn.create')}>
      <Banner
        icon="shield-checkmark"
        text={t('signIn.verifiedAs', {name: legalName})}
      />
      <TextField
        form={form}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
      />
      <Section title={t('signIn.role')}>
        {SIGN_UP_ROLE.choices.map(choice => (
          <OptionCard
            key={choice}
            title={t(`account.roles.${choice}`)}
            note={t(`signIn.roleNotes.${choice}`)}
            isOn={role === choice}
            onPress={() => form.set('role', choice)}
          />
        ))}
      </Section>
      <DistrictField
        form={form}
        label={t('regions.district')}
        hint={t(`signIn.districtHints.${role}`)}
      />
      <Stack gap={0}>
        <ToggleField
          form={form}
          name="acceptsTerms"
          label={t('signIn.accept')}
        />
        <LegalLinks pages={['guidelines', 'reviews', 'privacy']} />
      </Stack>
    </FormPage>
  );
}
