import {LINK_PREFIX} from './links.js';
import {SCREENS} from './screens.js';
import {TABS} from './tab-screens.js';

const pathsOf = screens =>
  Object.fromEntries(
    Object.entries(screens).map(([name, [, path]]) => [name, path]),
  );

// A link always opens above the first screen, so that Back has somewhere to go.
export const linkingFor = audience => ({
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: Object.keys(SCREENS[audience])[0],
    screens: {
      ...pathsOf(SCREENS[audience]),
      ...(TABS[audience] && {Tabs: {screens: pathsOf(TABS[audience])}}),
    },
  },
});
