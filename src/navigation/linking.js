import {getStateFromPath} from '@react-navigation/native';
import {NIL, validate as isId} from 'uuid';
import {LINK_PREFIX} from './links.js';
import {SCREENS} from './screens.js';
import {TABS} from './tab-screens.js';

// A malformed id becomes one that nothing has, so its screen says "gone".
// Left as it is, "styles/recommended" would fetch a list in place of a style.
const readId = text => (isId(text) ? text : NIL);
const parse = {id: readId, designerId: readId, bookingId: readId};

const pathsOf = screens =>
  Object.fromEntries(
    Object.entries(screens).map(([name, [, path]]) => [name, {path, parse}]),
  );

// A link that was cut off in the middle of an escape is like any unknown link.
function readPath(path, config) {
  try {
    return getStateFromPath(path, config);
  } catch {
    return undefined;
  }
}

// A link always opens above the first screen, so that Back has somewhere to go.
const linkingFor = audience => ({
  prefixes: [LINK_PREFIX],
  getStateFromPath: readPath,
  config: {
    initialRouteName: Object.keys(SCREENS[audience])[0],
    screens: {
      ...pathsOf(SCREENS[audience]),
      ...(TABS[audience] && {Tabs: {screens: pathsOf(TABS[audience])}}),
    },
  },
});

export const LINKING = Object.fromEntries(
  Object.keys(SCREENS).map(audience => [audience, linkingFor(audience)]),
);

// The screens that a link opens for an audience, if it opens any.
export const stateOfLink = (audience, link) =>
  readPath(
    link.replace(LINK_PREFIX, '').replace(/^https?:\/\/[^/]+/, ''),
    LINKING[audience].config,
  );
