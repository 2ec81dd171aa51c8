import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {DiscardSheet} from '../components/forms/DiscardSheet.jsx';
import {useOverlays} from './useOverlays.js';

export function useLeaveGuard(hasUnsavedWork) {
  const navigation = useNavigation();
  const open = useOverlays();
  usePreventRemove(hasUnsavedWork, ({data}) =>
    open(DiscardSheet, {onDiscard: () => navigation.dispatch(data.action)}),
  );
}
