import {expect, test} from '../support/browser/fixtures.js';
import {passIdentityPage, proveEmail} from '../support/browser/joining.js';
import {openCard, tapEach} from '../support/browser/talking.js';

test.use({hasSampleData: false});

async function signUp(world, phone) {
  await proveEmail(phone, world, 'haneul@test.example');
  await passIdentityPage(phone);
  await phone.fill('Display name', 'Haneul');
  await openCard(phone, phone.t('signIn.roleNotes.designer'));
  await tapEach(phone, 'District: Choose a district', 'Mapo-gu', 'Guidelines');
  await phone.sees('Keep it about hair');
  await tapEach(phone, 'Back', phone.t('signIn.accept'), 'Create account');
}

async function getReady(phone) {
  const {t} = phone;
  await openCard(phone, t('console.tasks.hours'));
  await tapEach(phone, 'Saturday', t('schedule.saveHours'));
  await phone.sees(t('schedule.hoursSaved'));
  await phone.tap('Back');
  await openCard(phone, t('console.tasks.services'));
  await tapEach(phone, t('console.addService'), 'Cut');
  await phone.fill(t('console.serviceName'), 'Layered cut');
  await phone.fill(t('console.price'), '35,000');
  await phone.fill(t('console.length'), '60');
  await phone.tap('Save');
  await phone.sees('₩35,000');
}

test('a new designer goes from sign-up through rejection and approval to her first booking', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone();
  const {t} = phone;
  await signUp(world, phone);
  await tapEach(phone, t('console.standingActions.unsent'), 'Send for review');
  await phone.sees('Add a photo.');
  await phone.addPhoto('Licence photo', 'PNG portrait');
  await phone.fill('Salon name', 'Salon Haneul');
  await phone.fill('Address', '1 Nowhere-ro');
  await phone.fill('Salon phone', '02 333 0303');
  await phone.tap('Send for review');
  await phone.sees(t('console.standing.pending'));
  await getReady(phone);
  await phone.tap('Consult');
  await phone.sees('You can answer once you are approved');
  await phone.tap('Designer Verification');

  const desk = await openPhone(await world.make.moderator(), '/applicants');
  await openCard(desk, 'Salon Haneul');
  await expect(desk.control('Licence photo').locator('img')).toBeVisible();
  await desk.sees('김하늘');
  await tapEach(desk, 'Reject', 'We can’t find the salon', 'Reject');
  await desk.sees('Nobody is waiting');

  await phone.sees('We can’t find the salon');
  await phone.tap(t('console.standingActions.rejected'));
  await phone.fill('Address', '12 Wausan-ro');
  await phone.tap('Send for review');
  await phone.sees(t('console.standing.pending'));

  await desk.page.reload();
  await openCard(desk, 'Salon Haneul');
  await desk.sees('12 Wausan-ro');
  await tapEach(desk, 'Approve', 'Approve');
  await phone.sees('Thursday 14 Jan');

  const customer = await openPhone(await world.make.customer(), '/search');
  await openCard(customer, 'Salon Haneul');
  await customer.tap('Book');
  await openCard(customer, 'Layered cut');
  await tapEach(customer, 'Continue', '14:00', 'Continue', 'Send request');
  await customer.sees('Waiting for the designer');
  await tapEach(phone, 'Requests, 1 new');
  await openCard(phone, /^Confirm$/);
  await customer.sees(/^Confirmed$/);
});
