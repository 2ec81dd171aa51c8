import {LANGUAGES} from '@gyeol/domain/accounts';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Logo} from '../../components/Logo.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {LANGUAGE_NAMES} from '../../i18n/resources.js';
import {languageChosen} from '../../store/preferences.js';
import {Collage} from './Collage.jsx';
import {LegalLinks} from './LegalLinks.jsx';

export function EmailStep({form}) {
  const {t, language, explain} = useWords();
  const dispatch = useDispatch();
  const otherLanguage = LANGUAGES.find(each => each !== language);
  return (
    <Screen header={false}>
      <Body gap={16} style={styles.page}>
        <Collage />
        <Stack>
          <Row spread>
            <Logo />
            <Link
              icon="globe-outline"
              label={LANGUAGE_NAMES[otherLanguage]}
              onPress={() => dispatch(languageChosen(otherLanguage))}
            />
          </Row>
          <Text kind="display">{t('signIn.headline')}</Text>
          <Text colour="quiet">{t('signIn.lead')}</Text>
        </Stack>
        <Stack gap={12}>
          <TextField
            form={form}
            name="email"
            label={t('signIn.email')}
            placeholder="you@example.com"
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          {form.failure && !form.problemOf('email') && (
            <Banner role="alert" tone="caution" text={explain(form.failure)} />
          )}
          <Button label={t('signIn.sendCode')} onPress={form.submit} />
          <LegalLinks lead={t('signIn.ages')} />
        </Stack>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {marginHorizontal: 8, marginTop: 12},
});
