import {useNavigation, useRoute} from '@react-navigation/native';

// TabStrip props whose choice lives in the route, so that a link can name a tab.
export function useTabs(tabs) {
  const navigation = useNavigation();
  const {tab} = useRoute().params ?? {};
  return {
    tabs,
    value: tabs.includes(tab) ? tab : tabs[0],
    onChange: next => navigation.setParams({tab: next}),
  };
}
