import {EMAIL} from '@gyeol/domain/fields';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {useSendCodeMutation} from '../../queries/sign-in.js';
import {CodeStep} from './CodeStep.jsx';
import {EmailStep} from './EmailStep.jsx';

export function SignInScreen({navigation}) {
  const {language} = useWords();
  const [sendCode] = useSendCodeMutation();
  const [sentTo, setSentTo] = useState(null);
  const send = email => sendCode({email, language}).unwrap();
  const form = useForm({
    initial: {email: ''},
    rules: {email: EMAIL},
    async onSubmit({email}) {
      // A code sent moments ago is still good, so she can go on to type it.
      await send(email).catch(
        problem =>
          problem.code === 'resend_too_soon' || Promise.reject(problem),
      );
      setSentTo(email);
    },
  });
  useFocusEffect(useCallback(() => () => setSentTo(null), []));

  return sentTo ? (
    <CodeStep
      email={sentTo}
      onResend={() => send(sentTo)}
      onBack={() => setSentTo(null)}
      onNewcomer={() => navigation.navigate('SignUp')}
    />
  ) : (
    <EmailStep form={form} />
  );
}
