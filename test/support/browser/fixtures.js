import {test as base, expect} from '@playwright/test';
import {preview} from 'vite';
import {viteConfig} from '../../../dev/browser/vite-config.js';
import {createMovableClock} from '../../../dev/server/movable-clock.js';
import {updateAccount} from '../../../server/features/accounts/account.js';
import {createClient} from '../client.js';
import {WORLD_START, startWorld} from '../world.js';
import {phoneOn} from './phone.js';
import {watchForFaults} from './watch-for-faults.js';

export {expect};

// Later than anything that seeding wrote.
const AFTER_SEEDING = 2 * 60_000;

// Runs in the page. React would call these for every element that it draws.
function hideDevToolsHooks() {
  delete console.createTask;
  delete console.timeStamp;
}

export const test = base.extend({
  // test.use({hasSampleData: false}) starts from an empty database.
  hasSampleData: [true, {option: true}],

  async world({hasSampleData}, use) {
    const world = await startWorld({
      copyOf: hasSampleData ? process.env.SAMPLE_DATABASE_URL : undefined,
      clock: createMovableClock(WORLD_START - Date.now() + AFTER_SEEDING),
    });
    await world.jobs.start();
    await use({
      ...world,
      // A sample account, such as "jiwoo", in the shape that world.make gives.
      async samplePerson(name) {
        const {token, user} = await world.stranger.post('/dev/sign-in', {
          email: `${name}@gyeol.example`,
        });
        return {...user, token, ...createClient(world.url, token)};
      },
    });
    await world.destroy();
  },

  // Opens the app on a phone of its own, signed in as `person` if one is given.
  async openPhone({browser, world, locale}, use) {
    const web = await preview(
      viteConfig({apiUrl: world.url, port: 0, outDir: process.env.APP_BUILD}),
    );
    const origin = `http://127.0.0.1:${web.httpServer.address().port}`;
    const phones = [];
    const faults = [];

    await use(async (person, path = '/', contextOptions) => {
      // An account's language beats the phone's.
      if (person && locale === 'ko') {
        await updateAccount(world.ctx.db, person.id, {language: locale});
      }
      const session =
        person &&
        JSON.stringify({token: person.token, user: await person.get('/me')});
      const origins = session
        ? [{origin, localStorage: [{name: 'keychain:session', value: session}]}]
        : [];
      const context = await browser.newContext({
        storageState: {cookies: [], origins},
        ...contextOptions,
      });
      await context.addInitScript(hideDevToolsHooks);
      const page = await context.newPage();
      const deviceCalls = [];
      page.on(
        'console',
        message =>
          message.text().startsWith('[device]') &&
          deviceCalls.push(message.text()),
      );
      watchForFaults(page, faults);
      await page.goto(origin + path);
      phones.push({...phoneOn(page, locale), deviceCalls, faults});
      return phones.at(-1);
    });

    for (const phone of phones) {
      await phone.checkAccessibility();
      await phone.page.context().close();
    }
    await web.close();
    expect([...new Set(faults.map(fault => fault.slice(0, 400)))]).toEqual([]);
  },
});
