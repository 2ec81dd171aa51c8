import {useWords} from '../../hooks/useWords.js';
import {Button} from '../controls/Button.jsx';
import {Footer} from '../layout/Footer.jsx';
import {Text} from '../Text.jsx';
import {Sheet} from './Sheet.jsx';

export function ConfirmSheet({
  title,
  body,
  action,
  dismissal,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const {t} = useWords();
  async function confirm() {
    await onConfirm();
    onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Footer>
          <Button
            kind="outline"
            label={dismissal ?? t('common.notNow')}
            onPress={onClose}
          />
          <Button
            kind={isDestructive ? 'destructive' : 'main'}
            label={action}
            onPress={confirm}
          />
        </Footer>
      }>
      <Text kind="lead" colour="body">
        {body}
      </Text>
    </Sheet>
  );
}
