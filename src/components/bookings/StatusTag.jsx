import {useAccount} from '../../hooks/useAccount.js';
import {useWords} from '../../hooks/useWords.js';
import {Tag} from '../Tag.jsx';

const LOOKS = {
  pending: ['waiting', 'time-outline'],
  confirmed: ['brand', 'checkmark-circle'],
  completed: ['quiet', 'checkmark-done'],
  declined: ['caution', 'close-circle-outline'],
  cancelled: ['quiet', 'close-circle-outline'],
  no_show: ['caution', 'alert-circle-outline'],
};

export function StatusTag({status}) {
  const {t} = useWords();
  const isMyTurn = useAccount().role === 'designer' && status === 'pending';
  const [tone, icon] = LOOKS[status];
  return (
    <Tag
      tone={tone}
      icon={icon}
      label={
        isMyTurn ? t('booking.waitingForYou') : t(`booking.states.${status}`)
      }
    />
  );
}
