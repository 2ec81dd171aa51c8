import {useNavigation} from '@react-navigation/native';
import {useWords} from '../hooks/useWords.js';
import {useUnreadNoticesQuery} from '../queries/notices.js';
import {IconButton} from './controls/IconButton.jsx';
import {CountBadge} from './CountBadge.jsx';

export function NoticeBell() {
  const {t} = useWords();
  const navigation = useNavigation();
  const count = useUnreadNoticesQuery().data?.count;
  const label = t('account.notices');
  return (
    <IconButton
      icon="notifications-outline"
      label={count ? t('common.withNew', {label, count}) : label}
      onPress={() => navigation.navigate('Notices')}>
      <CountBadge count={count} />
    </IconButton>
  );
}
