import {capture} from './capture.js';
import {breakApi} from './outage.js';

// Pictures the screen at `path` while `apiPaths` hang and fail, and then offline.
export async function captureListStates(phone, world, name, path, apiPaths) {
  const {page, t} = phone;
  await breakApi(phone, world, 'failing', apiPaths);
  await phone.go(path);
  await phone.sees(t('common.loadFailed'));
  await capture(phone, `${name}-error`);

  await breakApi(phone, world, 'silent', apiPaths);
  await phone.tap(t('common.retry'));
  await capture(phone, `${name}-loading`, {isLoading: true});

  await breakApi(phone, world, 'unreachable');
  await phone.go(path);
  await phone.sees(t('problems.offline'));
  await capture(phone, `${name}-offline`);
  await page.unrouteAll();
}
