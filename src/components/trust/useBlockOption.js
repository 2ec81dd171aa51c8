import {useAccount} from '../../hooks/useAccount.js';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useBlockMutation,
  useBlockedPeopleQuery,
  useUnblockMutation,
} from '../../queries/account.js';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';

// Every review on a page asks, so they share one answer for a while.
const SECONDS_FRESH = 300;

export function useHasBlocked(id) {
  return useBlockedPeopleQuery(undefined, {
    refetchOnMountOrArgChange: SECONDS_FRESH,
    selectFromResult: ({data = []}) => ({
      hasBlocked: data.some(person => person.id === id),
    }),
  }).hasBlocked;
}

// A menu's option to block this person, or to undo that.
export function useBlockOption(id, name) {
  const {t} = useWords();
  const open = useOverlays();
  const feedback = useFeedback();
  const {role} = useAccount();
  const hasBlocked = useHasBlocked(id);
  const [block] = useBlockMutation();
  const [unblock] = useUnblockMutation();
  if (!id || !name || role === 'admin') {
    return false;
  }
  const send = (change, message) =>
    change({id})
      .unwrap()
      .then(() => feedback.succeeded(message));

  if (hasBlocked) {
    return {
      icon: 'ban-outline',
      label: t('trust.unblockNamed', {name}),
      onPress: () => send(unblock, t('trust.unblocked', {name})),
    };
  }
  const label = t('trust.blockNamed', {name});
  return {
    icon: 'ban-outline',
    colour: 'caution',
    label,
    onPress: () =>
      open(ConfirmSheet, {
        title: label,
        body: t('trust.blockBody'),
        action: t('trust.block'),
        isDestructive: true,
        onConfirm: () => send(block, t('trust.blocked', {name})),
      }),
  };
}
