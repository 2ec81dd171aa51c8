import {capture} from './capture.js';

const OUTAGE = {status: 503, json: {status: 503, code: 'server_error'}};

// Pictures a screen while its request `url` hangs, fails, and has no network.
export async function captureListStates(phone, name, path, url) {
  const {page, t} = phone;
  const answers = {
    loading: () => {},
    error: route => route.fulfill(OUTAGE),
  };
  for (const [state, answer] of Object.entries(answers)) {
    await page.route(url, answer);
    await phone.go(path);
    await page.getByRole('tablist').first().waitFor();
    await capture(phone, `${name}-${state}`, {isLoading: state === 'loading'});
  }
  await page.unrouteAll();
  await page.context().setOffline(true);
  await phone.tap(t('common.retry'));
  await phone.sees(t('common.offlineTitle'));
  await capture(phone, `${name}-offline`);
  await page.context().setOffline(false);
}
