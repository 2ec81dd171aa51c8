import {CODE_DIGITS, RESEND_WAIT} from '@gyeol/domain/accounts';
import {useEffect, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useHardwareBack} from '../../hooks/useHardwareBack.js';
import {useWords} from '../../hooks/useWords.js';
import {isPassing} from '../../queries/problems.js';
import {useVerifyCodeMutation} from '../../queries/sign-in.js';
import {signedIn, ticketReceived} from '../../store/session.js';
import {colours, radii, textStyles} from '../../theme/index.js';

const SECOND = 1000;

function ResendLink({onResend}) {
  const {t} = useWords();
  const feedback = useFeedback();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.ceil((RESEND_WAIT - Math.max(0, now - sentAt)) / SECOND);

  async function resend() {
    await onResend();
    setSentAt(Date.now());
    feedback.succeeded(t('signIn.resent'));
  }
  return seconds > 0 ? (
    <Text colour="quiet" centred>
      {t('signIn.resendIn', {seconds})}
    </Text>
  ) : (
    <Link label={t('signIn.resend')} onPress={resend} />
  );
}

export function CodeStep({email, onResend, onBack, onNewcomer}) {
  const {t, explain} = useWords();
  const dispatch = useDispatch();
  const boxes = useRef(null);
  const [verifyCode, {error, isLoading, originalArgs, reset}] =
    useVerifyCodeMutation();
  useHardwareBack(onBack);

  async function verify(code) {
    const {data, error: problem} = await verifyCode({email, code});
    if (problem) {
      // A code that never reached the server may well be right, so it stays.
      if (!isPassing(problem)) {
        boxes.current?.clear();
      }
    } else if (data.token) {
      dispatch(signedIn(data));
    } else {
      dispatch(ticketReceived(data.ticket));
      onNewcomer();
    }
  }

  async function startAfresh() {
    await onResend();
    reset();
    boxes.current?.clear();
  }

  return (
    <Screen onBack={onBack}>
      <Body gap={24}>
        <Stack>
          <Text kind="display" role="heading">
            {t('signIn.codeTitle')}
          </Text>
          <Text>{t('signIn.codeLead', {email})}</Text>
        </Stack>
        <OtpInput
          ref={boxes}
          numberOfDigits={CODE_DIGITS}
          type="numeric"
          focusColor={colours.brand}
          onFilled={verify}
          textInputProps={{'aria-label': t('signIn.code')}}
          theme={{
            pinCodeContainerStyle: styles.box,
            pinCodeTextStyle: textStyles.title,
          }}
        />
        {isLoading && (
          <ActivityIndicator
            color={colours.brand}
            aria-label={t('common.loading')}
          />
        )}
        {error && (
          <Banner
            role="alert"
            tone="caution"
            icon="alert-circle-outline"
            text={explain(error)}
          />
        )}
        {error && isPassing(error) && (
          <Button
            label={t('common.retry')}
            onPress={() => verify(originalArgs.code)}
          />
        )}
        <ResendLink onResend={startAfresh} />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: {
    width: '14.5%',
    height: 56,
    borderRadius: radii.control,
    borderColor: colours.line,
  },
});
