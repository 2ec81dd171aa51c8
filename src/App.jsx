import {useEffect, useState} from 'react';
import {AppState, StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {DeviceContext} from './hooks/useDevice.js';
import {Navigation} from './navigation/Navigation.jsx';
import {ClockProvider} from './providers/ClockProvider.jsx';
import {LanguageProvider} from './providers/LanguageProvider.jsx';
import {Toasts} from './providers/Toasts.jsx';
import {refreshEverything} from './queries/api.js';
import {selectIsOffline} from './store/connection.js';
import {createStore} from './store/create-store.js';

export function App({device}) {
  const [store] = useState(() => createStore(device));

  useEffect(
    () =>
      AppState.addEventListener('change', state => {
        // Offline, a refresh would only drop what is cached.
        if (state === 'active' && !selectIsOffline(store.getState())) {
          store.dispatch(refreshEverything());
        }
      }).remove,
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
                  <Navigation />
                </Toasts>
              </ClockProvider>
            </LanguageProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DeviceContext>
  );
}
