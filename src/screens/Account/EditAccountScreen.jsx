import {DISPLAY_NAME} from '@gyeol/domain/accounts';
import {DistrictField} from '../../components/forms/DistrictField.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Facts} from '../../components/layout/Facts.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useForm} from '../../hooks/useForm.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {useEditAccountMutation} from '../../queries/account.js';

export function EditAccountScreen() {
  const {t, format} = useWords();
  const finish = useSavedAndBack();
  const [editAccount] = useEditAccountMutation();
  const {displayName, regionCode, email, legalName, birthDate} = useAccount();
  const form = useForm({
    initial: {displayName, regionCode},
    rules: {displayName: DISPLAY_NAME},
    onSubmit: values => finish(editAccount(values)),
  });
  return (
    <Screen title={t('account.details')}>
      <FormPage form={form} action={t('common.save')}>
        <TextField
          form={form}
          name="displayName"
          label={t('account.displayName')}
          hint={t('account.displayNameHint')}
        />
        <DistrictField form={form} label={t('regions.district')} />
        <Section title={t('account.verified')} note={t('account.verifiedNote')}>
          <Card>
            <Facts
              rows={[
                [t('signIn.email'), email],
                [t('account.legalName'), legalName],
                [t('account.birthDate'), format.date(birthDate)],
              ]}
            />
          </Card>
        </Section>
      </FormPage>
    </Screen>
  );
}
