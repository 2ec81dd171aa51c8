import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useAccount} from '../hooks/useAccount.js';
import {TABS} from './tab-screens.js';
import {TabBar} from './TabBar.jsx';
import {useNoticeToasts} from './useNoticeToasts.js';
import {useRefusalToasts} from './useRefusalToasts.js';
import {withOverlays} from './withOverlays.jsx';

const Tab = createBottomTabNavigator();

const drawTabBar = props => <TabBar {...props} />;

export function Tabs() {
  const {role} = useAccount();
  useNoticeToasts();
  useRefusalToasts();
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={withOverlays}>
      {Object.entries(TABS[role]).map(([name, [component]]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
