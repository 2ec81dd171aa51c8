import {useState} from 'react';
import {LINKING, stateOfLink} from './linking.js';
import {LINK_PREFIX} from './links.js';
import {useIncomingLinks} from './useIncomingLinks.js';

const START = LINK_PREFIX;

// The identity agency's way back into the app is a link too, to no screen.
const leadsSomewhere = link =>
  Object.keys(LINKING).some(audience => stateOfLink(audience, link));

// Where an audience's screens open. The link that launched the app is followed
// once: not again for the next account, nor after a crash. A link that needs an
// account waits for the sign-in.
export function useFirstScreens(audience) {
  // While this is null, React Navigation reads the launch link by itself.
  const [nextLink, setNextLink] = useState(null);
  const isVisitor = audience === 'visitor';
  useIncomingLinks(link => {
    if (isVisitor && !stateOfLink(audience, link) && leadsSomewhere(link)) {
      setNextLink(link);
    }
  });
  return {
    initialState: nextLink
      ? (stateOfLink(audience, nextLink) ?? stateOfLink(audience, START))
      : undefined,
    onOpened: () => setNextLink(waiting => (isVisitor && waiting) || START),
    onCrash: () => setNextLink(START),
  };
}
