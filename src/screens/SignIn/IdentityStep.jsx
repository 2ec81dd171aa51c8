import {IDENTITY_RETURN_LINK} from '@gyeol/domain/accounts';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useDevice} from '../../hooks/useDevice.js';
import {useWords} from '../../hooks/useWords.js';
import {isPassing} from '../../queries/problems.js';
import {
  useFinishIdentityMutation,
  useStartIdentityMutation,
} from '../../queries/sign-in.js';
import {colours} from '../../theme/index.js';

const PROMISE_ICONS = {
  real: 'shield-checkmark-outline',
  little: 'id-card-outline',
  hidden: 'lock-closed-outline',
};

export function IdentityStep({ticket, onVerified, onRefused}) {
  const {t, explain} = useWords();
  const {openAuthPage} = useDevice();
  const [start] = useStartIdentityMutation();
  const [finish, {isLoading}] = useFinishIdentityMutation();
  const [setback, setSetback] = useState(null);

  async function verify() {
    setSetback(null);
    try {
      const {url} = await start({ticket}).unwrap();
      const returnLink = await openAuthPage(url, IDENTITY_RETURN_LINK);
      if (returnLink) {
        const [, response = ''] = returnLink.split(/[?#]/);
        onVerified((await finish({ticket, response}).unwrap()).legalName);
      }
    } catch (problem) {
      (isPassing(problem) ? setSetback : onRefused)(problem);
    }
  }

  return (
    <>
      <Body gap={24}>
        <Stack>
          <Text kind="display" role="heading">
            {t('signIn.identityTitle')}
          </Text>
          <Text>{t('signIn.identityText')}</Text>
        </Stack>
        <Card filled gap={16}>
          {Object.entries(PROMISE_ICONS).map(([promise, icon]) => (
            <Row key={promise} gap={12} align="flex-start">
              <Icon name={icon} size={20} colour="brand" />
              <Text colour="ink" grow>
                {t(`signIn.promises.${promise}`)}
              </Text>
            </Row>
          ))}
        </Card>
        {isLoading && (
          <Stack align="center">
            <ActivityIndicator
              size="large"
              color={colours.brand}
              aria-label={t('signIn.waiting')}
            />
            <Text colour="quiet" aria-hidden>
              {t('signIn.waiting')}
            </Text>
          </Stack>
        )}
      </Body>
      <Footer
        above={
          setback && (
            <Banner
              role="alert"
              tone="waiting"
              icon="time-outline"
              text={explain(setback)}
            />
          )
        }>
        <Button
          label={setback ? t('common.retry') : t('signIn.verify')}
          onPress={verify}
        />
      </Footer>
    </>
  );
}
