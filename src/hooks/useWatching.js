import {MINUTE} from '@gyeol/domain/korean-time';
import {useIsFocused} from '@react-navigation/native';

// Query options for what no event announces: it asks again while on screen.
export const useWatching = () => ({
  pollingInterval: useIsFocused() ? MINUTE : 0,
});
