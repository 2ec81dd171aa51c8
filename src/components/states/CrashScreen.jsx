import {useWords} from '../../hooks/useWords.js';
import {EmptyState} from './EmptyState.jsx';

export function CrashScreen({resetErrorBoundary}) {
  const {t} = useWords();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.crashTitle')}
      text={t('common.crashText')}
      action={{label: t('common.startAgain'), onPress: resetErrorBoundary}}
    />
  );
}
