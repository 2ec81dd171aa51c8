import {DAY} from '@gyeol/domain/korean-time';
import {expect, test} from '@playwright/test';
import {phoneOn} from '../support/browser/phone.js';
import {watchForFaults} from '../support/browser/watch-for-faults.js';
import {createClient} from '../support/client.js';
import {freeDevPorts, runDevCommand} from '../support/dev-command.js';
import {throwawayDatabaseUrl} from '../support/world.js';

test.use({viewport: {width: 1200, height: 900}});

test('npm run dev leads to a confirmed booking, which survives a restart', async ({
  page,
}) => {
  test.slow();
  const settings = {
    ...(await freeDevPorts()),
    DATABASE_URL: throwawayDatabaseUrl(),
  };
  const phone = phoneOn(page, 'en');
  const faults = [];
  watchForFaults(page, faults);
  const signInAs = account =>
    Promise.all([page.waitForEvent('load'), phone.tap(account)]);
  let dev = await runDevCommand('main', settings);

  try {
    await page.goto(`http://127.0.0.1:${settings.WEB_PORT}`);
    await phone.fill('Email', 'new@test.example');
    await phone.tap('Send code');
    await phone.sees('is your Gyeol code');
    expect(dev.output).toMatch(/Sign-in code for new@test\.example: \d{6}/);

    await phone.tap('+1 week');
    await signInAs('Jiwoo · Customer');
    await phone.tap('Search');
    await phone.tap('Minjun’s profile');
    await phone.tap('Services');
    await phone.tap(/₩24,000/);
    await page
      .getByRole('radio', {name: /^\d\d:\d\d$/, disabled: false})
      .last()
      .click();
    await phone.tap('Continue');
    await phone.tap('Send request');
    await phone.sees('this request lapses');
    const appointment = new URL(page.url()).pathname;

    await signInAs('Minjun · Designer just booked');
    await phone.tap(/^Requests/);
    await phone.within('article', 'Jiwoo').tap('Confirm');
    await phone.sees('Minjun confirmed your appointment');
    expect(faults).toEqual([]);

    await page.goto('about:blank');
    expect(await dev.pressCtrlC()).toBe(0);
    dev = await runDevCommand('main', settings);
    expect(dev.output).not.toContain('Seeding');
    await page.goto(`http://127.0.0.1:${settings.WEB_PORT}${appointment}`);
    await phone.sees('Confirmed by the designer');
    const {now} = await createClient(`http://127.0.0.1:${settings.PORT}`).get(
      '/dev/panel',
    );
    expect(Math.round((Date.parse(now) - Date.now()) / DAY)).toBe(7);
  } finally {
    await dev.pressCtrlC();
    expect((await runDevCommand('reset', settings)).code).toBe(0);
  }
});
