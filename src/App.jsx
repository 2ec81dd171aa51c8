import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {AppState, StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {CrashScreen} from './components/states/CrashScreen.jsx';
import {DeviceContext} from './hooks/useDevice.js';
import {Navigation} from './navigation/Navigation.jsx';
import {ClockProvider} from './providers/ClockProvider.jsx';
import {LanguageProvider} from './providers/LanguageProvider.jsx';
import {Toasts} from './providers/Toasts.jsx';
import {refreshEverything} from './queries/api.js';
import {createStore} from './store/create-store.js';

export function App({device}) {
  const [store] = useState(() => createStore(device));
  // After a crash the app starts from its first screen, not from the link that led there.
  const [hasCrashed, setHasCrashed] = useState(false);

  useEffect(
    () =>
      AppState.addEventListener(
        'change',
        state => state === 'active' && store.dispatch(refreshEverything()),
      ).remove,
    [store],
  );

  return (
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <LanguageProvider>
              <ClockProvider>
                <Toasts>
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={() => setHasCrashed(true)}>
                    <Navigation ignoresFirstLink={hasCrashed} />
                  </ErrorBoundary>
                </Toasts>
              </ClockProvider>
            </LanguageProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DeviceContext>
  );
}
