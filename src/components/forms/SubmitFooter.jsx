import {useIsOffline} from '../../hooks/useIsOffline.js';
import {useWords} from '../../hooks/useWords.js';
import {Banner} from '../Banner.jsx';
import {Button} from '../controls/Button.jsx';
import {Footer} from '../layout/Footer.jsx';

export function SubmitFooter({
  form,
  action,
  isDestructive,
  disabled,
  worksOffline,
  ...props
}) {
  const {t, explain} = useWords();
  const isOffline = useIsOffline() && !worksOffline;
  const message = isOffline
    ? t('common.offlineForm')
    : form.failure && explain(form.failure);
  return (
    <Footer
      above={
        message ? (
          <Banner
            role="alert"
            tone="caution"
            icon="alert-circle-outline"
            text={message}
          />
        ) : null
      }
      {...props}>
      <Button
        label={action}
        kind={isDestructive ? 'destructive' : 'main'}
        disabled={isOffline || disabled}
        onPress={form.submit}
      />
    </Footer>
  );
}
