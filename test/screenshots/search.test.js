import {FORMATS} from '@gyeol/domain/format';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {captureListStates} from '../support/browser/list-states.js';

test('search', async ({world, openPhone, locale}) => {
  const phone = await openPhone(await world.samplePerson('jiwoo'), '/search');
  const {t, page} = phone;
  await phone.sees('Seoyeon');
  await capture(phone, 'search-results');
  await phone.tap(/Mapo-gu|마포구/);
  await capture(phone, 'search-area');
  await phone.tap(t('common.close'));
  await phone.tap(`${t('search.sort')}: ${t('search.sorts.rating')}`);
  await capture(phone, 'search-sort');
  await phone.tap(t('common.close'));
  await phone.tap(`${t('search.filter')}: ${t('search.noneApplied')}`);
  await phone.tap(TYPE_NAMES.perm[locale]);
  await capture(phone, 'search-filter');
  await phone.tap(FORMATS[locale].day(world.day(6)));
  await phone.tap(/^Show|보기$/);
  await capture(phone, 'search-filtered');

  await phone.tap(t('search.compare'));
  for (const place of [0, 1, 2]) {
    await page.getByRole('checkbox').nth(place).click();
  }
  await capture(phone, 'search-picking');
  await phone.tap(t('search.compare'));
  await phone.sees(t('search.nextFree'));
  await capture(phone, 'search-compare');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.cancel'));

  await phone.fill(t('search.placeholder'), locale === 'ko' ? '허쉬' : 'hush');
  await phone.sees(new RegExp(`^${t('search.designers')}$`));
  await capture(phone, 'search-suggestions');
  await phone.fill(t('search.placeholder'), 'dreadlocks');
  await page.keyboard.press('Enter');
  await phone.sees(t('search.loosenHint'));
  await capture(phone, 'search-empty');
  await phone.fill(t('search.placeholder'), '');
  await capture(phone, 'search-recent');
  await captureListStates(phone, world, 'search', '/search', /^\/designers$/);
});
