import {useDispatch, useSelector} from 'react-redux';
import {ConfirmSheet} from '../components/overlays/ConfirmSheet.jsx';
import {useSignOutMutation} from '../queries/sign-in.js';
import {signedOut} from '../store/session.js';
import {useOverlays} from './useOverlays.js';
import {useWords} from './useWords.js';

const SERVER_PATIENCE = 3000;

export function useSignOut() {
  const {t} = useWords();
  const open = useOverlays();
  const dispatch = useDispatch();
  const [endSession] = useSignOutMutation();
  const hasUnsent = useSelector(
    state => state.lookbookQueue.changes.length > 0,
  );

  // The device is wiped even if the server cannot be told.
  async function signOut() {
    const request = endSession();
    const timer = setTimeout(request.abort, SERVER_PATIENCE);
    await request;
    clearTimeout(timer);
    dispatch(signedOut());
  }

  return () =>
    open(ConfirmSheet, {
      title: t('account.signOutTitle'),
      body: hasUnsent ? t('account.signOutUnsent') : t('account.signOutBody'),
      action: t('account.signOut'),
      onConfirm: signOut,
    });
}
