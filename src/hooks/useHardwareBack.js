import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

// While there is a handler, Android's back button calls it and goes no further.
export function useHardwareBack(onBack) {
  const isActive = Boolean(onBack) && Platform.OS === 'android';
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(
    () =>
      isActive
        ? BackHandler.addEventListener('hardwareBackPress', () => handle())
            .remove
        : undefined,
    [isActive],
  );
}
