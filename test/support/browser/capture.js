import {expect, test} from '@playwright/test';

const SHEET_SLIDE = 300;

// Saves screenshots/<language>/<name>.png once the screen has come to rest.
export async function capture(phone, name, {isLoading = false} = {}) {
  const {page, t} = phone;
  if (!isLoading) {
    await expect(
      page.getByRole('progressbar', {name: t('common.loading')}),
    ).toHaveCount(0);
  }
  await page.waitForTimeout(SHEET_SLIDE);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete),
  );
  await page.screenshot({
    path: `screenshots/${test.info().project.use.locale}/${name}.png`,
  });
  await phone.checkAccessibility();
}
