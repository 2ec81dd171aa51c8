import {IDENTITY_RETURN_LINK} from '@gyeol/domain/accounts';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useDevice} from '../../hooks/useDevice.js';
import {useWords} from '../../hooks/useWords.js';
import {isPassing} from '../../queries/problems.js';
import {
  useFinishIdentityMutation,
  useStartIdentityMutation,
} from '../../queries/sign-in.js';
import {colours} from '../../theme/index.js';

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
      <Body>
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('signIn.identityTitle')}
          text={t('signIn.identityText')}>
          {isLoading && (
            <ActivityIndicator
              size="large"
              color={colours.brand}
              aria-label={t('signIn.waiting')}
            />
          )}
        </EmptyState>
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
