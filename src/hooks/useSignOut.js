import {useDispatch, useSelector} from 'react-redux';
import {ConfirmSheet} from '../components/overlays/ConfirmSheet.jsx';
import {useSignOutMutation} from '../queries/sign-in.js';
import {signedOut} from '../store/session.js';
import {useOverlays} from './useOverlays.js';
import {useWords} from './useWords.js';

export function useSignOut() {
  const {t} = useWords();
  const open = useOverlays();
  const dispatch = useDispatch();
  const [endSession] = useSignOutMutation();
  const hasUnsent = useSelector(
    state => state.lookbookQueue.changes.length > 0,
  );

  return () =>
    open(ConfirmSheet, {
      title: t('account.signOutTitle'),
      body: hasUnsent ? t('account.signOutUnsent') : t('account.signOutBody'),
      action: t('account.signOut'),
      // The device is wiped even if the server cannot be told.
      onConfirm: () => endSession().then(() => dispatch(signedOut())),
    });
}
