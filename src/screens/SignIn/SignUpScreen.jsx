import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useWords} from '../../hooks/useWords.js';
import {DetailsStep} from './DetailsStep.jsx';
import {IdentityStep} from './IdentityStep.jsx';

export function SignUpScreen({navigation}) {
  const {t, explain} = useWords();
  const ticket = useSelector(state => state.session.ticket);
  const [legalName, setLegalName] = useState(null);
  const [refusal, setRefusal] = useState(
    ticket ? null : {code: 'ticket_expired'},
  );

  return (
    <Screen title={t('signIn.signUp')}>
      {refusal && (
        <EmptyState
          icon="hand-left-outline"
          title={t('signIn.stopped')}
          text={explain(refusal)}
          action={{label: t('signIn.backToStart'), onPress: navigation.goBack}}
        />
      )}
      {!refusal &&
        (legalName ? (
          <DetailsStep
            ticket={ticket}
            legalName={legalName}
            onRefused={setRefusal}
          />
        ) : (
          <IdentityStep
            ticket={ticket}
            onVerified={setLegalName}
            onRefused={setRefusal}
          />
        ))}
    </Screen>
  );
}
