import {InAppBrowser} from 'react-native-inappbrowser-reborn';

const OPTIONS = {
  // iOS: shares no cookies with Safari, and so need not ask first.
  ephemeralWebSession: true,
  // Android: the page must outlive a visit to her carrier's identity app.
  showInRecents: true,
};

export async function openAuthPage(url, returnLink) {
  const result = await InAppBrowser.openAuth(url, returnLink, OPTIONS);
  return result.type === 'success' ? result.url : null;
}
