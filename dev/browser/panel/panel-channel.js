// The panel may be in another tab than the app, so they talk over a channel.
const CHANNEL = 'gyeol-dev-panel';

const REACTIONS = {
  signedIn: () => location.assign('/'),
  // The app refetches, and so learns the time, whenever it comes to the front.
  clockMoved: () => document.dispatchEvent(new Event('visibilitychange')),
};

export const tellApp = event =>
  new BroadcastChannel(CHANNEL).postMessage(event);

export function followPanel() {
  new BroadcastChannel(CHANNEL).onmessage = ({data}) => REACTIONS[data]();
}
