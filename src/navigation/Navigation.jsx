import {PortalProvider} from '@gorhom/portal';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {isOnHold} from '../store/session.js';
import {colours} from '../theme/index.js';
import {linkingFor} from './linking.js';
import {SCREENS} from './screens.js';
import {useCampaignLinks} from './useCampaignLinks.js';
import {withOverlays} from './withOverlays.jsx';

const Root = createNativeStackNavigator();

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

export function Navigation({ignoresFirstLink}) {
  const audience = useSelector(selectAudience);
  const linking = useMemo(() => audience && linkingFor(audience), [audience]);
  useCampaignLinks(audience !== null);
  if (!audience) {
    return null;
  }
  const names = Object.keys(SCREENS[audience]);
  return (
    <NavigationContainer
      key={audience}
      theme={THEME}
      linking={linking}
      initialState={ignoresFirstLink ? {routes: [{name: names[0]}]} : undefined}
      documentTitle={{enabled: false}}>
      <PortalProvider>
        <Root.Navigator
          screenOptions={{headerShown: false}}
          screenLayout={withOverlays}>
          {names.map(name => (
            <Root.Screen
              key={name}
              name={name}
              component={SCREENS[audience][name][0]}
            />
          ))}
        </Root.Navigator>
      </PortalProvider>
    </NavigationContainer>
  );
}
