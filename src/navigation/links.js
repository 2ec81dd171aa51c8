export const LINK_PREFIX = 'gyeol://';

export const linkTo = path => LINK_PREFIX + path;

// Goes back to the tabs, closing whatever lies above them.
export const openTab = (navigation, screen, params) =>
  navigation.navigate('Tabs', {screen, params}, {pop: true});
