import {useWords} from '../../hooks/useWords.js';
import {OFFLINE, isPassing} from '../../queries/problems.js';
import {Link} from '../controls/Link.jsx';
import {Icon} from '../Icon.jsx';
import {Card} from '../layout/Card.jsx';
import {Row} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';
import {EmptyState} from './EmptyState.jsx';

// `inline` is for one section of a screen whose other sections still stand.
export function ErrorState({problem, inline, onRetry}) {
  const {t, explain} = useWords();
  const mayPass = isPassing(problem);
  const retry = mayPass
    ? {label: t('common.retry'), onPress: onRetry}
    : undefined;
  const [icon, title] =
    problem.code === OFFLINE.code
      ? ['cloud-offline-outline', t('common.offlineTitle')]
      : [
          'alert-circle-outline',
          mayPass ? t('common.loadFailed') : t('common.unavailable'),
        ];
  // A link with a malformed id leads nowhere, like one to something deleted.
  const text = explain(problem.status === 400 ? {code: 'not_found'} : problem);

  return inline ? (
    <Card filled>
      <Row>
        <Icon name={icon} size={20} colour="quiet" />
        <Text grow>{text}</Text>
        {retry && <Link {...retry} />}
      </Row>
    </Card>
  ) : (
    <EmptyState icon={icon} title={title} text={text} action={retry} />
  );
}
