import {expect, test} from '../support/browser/fixtures.js';
import {breakApi} from '../support/browser/outage.js';
import {FORMULA, detailedVisit} from '../support/visits.js';

test.use({hasSampleData: false});

const ALLERGY = 'Hives from resorcinol';

// In a browser AsyncStorage lives in IndexedDB, and the stand-in keychain in localStorage.
async function storedOn({page}) {
  const {
    origins: [origin],
  } = await page.context().storageState({indexedDB: true});
  const isSecret = ({name}) => name.startsWith('keychain:');
  return {
    keychain: JSON.stringify(origin.localStorage.filter(isSecret)),
    storage: JSON.stringify([
      origin.indexedDB,
      origin.localStorage.filter(entry => !isSecret(entry)),
    ]),
    pictures: await page.evaluate(
      async () => (await (await caches.open('gyeol-pictures')).keys()).length,
    ),
  };
}

test('allergies stay in her keychain, and a second designer reads only what she shares and keeps none of it', async ({
  world,
  openPhone,
}) => {
  const customer = await world.make.customer({displayName: 'Dahye'});
  await detailedVisit(world, {customer});
  const second = await world.make.designer({displayName: 'Bora'});
  const {id} = await world.make.booking(customer, second, {
    startsAt: world.at(1, '15:00'),
  });
  const appointment = `/bookings/${id}`;
  const phone = await openPhone(customer, appointment);
  const salon = await openPhone(second, appointment);
  async function flip(label, checked = true) {
    await phone.tap(label);
    await expect(phone.control(label)).toBeChecked({checked});
  }

  await salon.sees('hasn’t shared a hair profile');
  await flip('Share my hair profile with Bora');
  await salon.sees('Allergy noteNot given');
  await salon.sees('Recent bleach, perm and colour');
  await salon.doesNotSee(FORMULA.shades);

  await phone.go('/hair-profile');
  await phone.tap(/^Coarse/);
  await phone.tap(/^Sensitive/);
  await phone.fill('Allergies', ALLERGY);
  await phone.tap('Save');
  await phone.sees(phone.t('fields.allergy_consent'));
  await phone.tap(phone.t('hair.consent'));
  await phone.tap('Save');
  await phone.tap('My Style');
  await phone.tap('Hair History');
  await phone.tap('Show in salon');
  await phone.sees('Sensitive');
  await phone.sees(FORMULA.shades);
  await phone.doesNotSee(ALLERGY);
  await phone.tap('Show my allergy note');
  await phone.sees(ALLERGY);

  await expect
    .poll(async () => (await storedOn(phone)).storage)
    .toContain('sensitive');
  const hers = await storedOn(phone);
  expect(hers.keychain).toContain(ALLERGY);
  expect(hers.storage).not.toContain(ALLERGY);

  const mend = await breakApi(phone, world, 'unreachable');
  await phone.page.reload();
  await phone.tap('Show my allergy note');
  await phone.sees(ALLERGY);
  await mend();

  await phone.go(appointment);
  await phone.sees('Who looked at your hair profile');
  await flip('Also share my past records');
  await salon.sees(ALLERGY);
  await salon.sees('Coarse');
  await salon.sees(FORMULA.shades);
  await expect(salon.control('Photo 1 of 1').locator('img')).toBeVisible();
  const {keychain, storage, pictures} = await storedOn(salon);
  for (const secret of [
    ALLERGY,
    FORMULA.shades,
    'coarse',
    'Dahye',
    customer.id,
  ]) {
    expect(keychain + storage).not.toContain(secret);
  }
  expect(pictures).toBe(0);

  await flip('Share my hair profile with Bora', false);
  await salon.sees('hasn’t shared a hair profile');
  await salon.doesNotSee(ALLERGY);
});
