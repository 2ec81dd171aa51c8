import {PortalProvider} from '@gorhom/portal';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ErrorBoundary} from 'react-error-boundary';
import {useSelector} from 'react-redux';
import {CrashScreen} from '../components/states/CrashScreen.jsx';
import {isOnHold} from '../store/session.js';
import {colours} from '../theme/index.js';
import {LINKING} from './linking.js';
import {SCREENS} from './screens.js';
import {useCampaignLinks} from './useCampaignLinks.js';
import {useFirstScreens} from './useFirstScreens.js';
import {withOverlays} from './withOverlays.jsx';

const Root = createNativeStackNavigator();

// Only a swipe from the edge goes back, so that sliders keep their drags.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.brand,
    background: colours.white,
    border: colours.hairline,
  },
};

function selectAudience({session: {isRestored, user}}) {
  if (!user) {
    return isRestored ? 'visitor' : null;
  }
  return isOnHold(user) ? 'onHold' : user.role;
}

function Screens({audience}) {
  const {initialState, onOpened, onCrash} = useFirstScreens(audience);
  useCampaignLinks();
  return (
    <ErrorBoundary
      key={audience}
      FallbackComponent={CrashScreen}
      onError={onCrash}>
      <NavigationContainer
        theme={THEME}
        linking={LINKING[audience]}
        initialState={initialState}
        onReady={onOpened}
        documentTitle={{enabled: false}}>
        <PortalProvider>
          <Root.Navigator
            screenOptions={SCREEN_OPTIONS}
            screenLayout={withOverlays}>
            {Object.entries(SCREENS[audience]).map(([name, [component]]) => (
              <Root.Screen key={name} name={name} component={component} />
            ))}
          </Root.Navigator>
        </PortalProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}

// No link is followed or counted until the saved sign-in and settings are read.
export function Navigation() {
  const audience = useSelector(selectAudience);
  return audience && <Screens audience={audience} />;
}
