import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {scrollTo} from '../support/browser/scroll.js';
import {colourVisit} from '../support/visits.js';

test('Hair History, a record and the hair profile', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(
    await world.samplePerson('jiwoo'),
    '/my-style?tab=history',
  );
  const {t} = phone;
  await phone.sees(t('myStyle.photoRequest'));
  await capture(phone, 'hair-history');
  await phone.tap(t('hair.addEntry'));
  await capture(phone, 'hair-add-entry');
  await phone.tap(t('common.close'));
  await phone.tap(t('myStyle.showInSalon'));
  await phone.tap(t('hair.showAllergies'));
  await capture(phone, 'hair-salon-card');
  await phone.tap(t('common.back'));

  await phone.text(t('myStyle.photoRequest')).click();
  await phone.sees(t('record.howItHeld'));
  await capture(phone, 'record-own');
  await scrollTo(phone, t('record.notes'));
  await capture(phone, 'record-own-foot');
  await phone.tap(t('common.edit'));
  await capture(phone, 'record-own-note');
  await phone.tap(t('common.close'));
  await phone.tap(t('record.forCustomer.asked', {name: 'Seoyeon'}));
  await capture(phone, 'record-consent');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.moreAbout', {title: t('record.title')}));
  await phone.tap(t('common.delete'));
  await capture(phone, 'record-delete');

  await phone.go('/hair-profile');
  await phone.sees(t('hair.tests.length'));
  await capture(phone, 'hair-profile');
  await scrollTo(phone, t('hair.gender'));
  await capture(phone, 'hair-profile-allergies');
});

test('the brief and the designer’s side of a record', async ({
  world,
  openPhone,
}) => {
  const seoyeon = await world.samplePerson('seoyeon');
  const jiwoo = await world.samplePerson('jiwoo');
  const {items} = await jiwoo.get('/bookings?view=upcoming');
  const phone = await openPhone(seoyeon, `/bookings/${items[0].id}`);
  const {t} = phone;
  await phone.sees(t('hair.allergyNote'));
  await capture(phone, 'record-brief');
  await scrollTo(phone, t('hair.traits.scalp'));
  await capture(phone, 'record-brief-past');

  await phone.go('/');
  await phone.page
    .getByText(t('appointment.complete'), {exact: true})
    .first()
    .click();
  await phone.tap(t('record.sameAsLast'));
  await capture(phone, 'record-form');
  await phone.addPhoto(t('record.afterPhotos'));
  await scrollTo(phone, t('record.afterPhotos'));
  await capture(phone, 'record-form-foot');
  await phone.tap(t('record.saveDetails'));
  await phone.sees(t('record.askToPublish'));
  await capture(phone, 'record-designer');
  await phone.tap(t('record.askToPublish'));
  await phone.sees(t('work.service'));
  await capture(phone, 'record-ask-to-publish');
});

test.describe('a new customer', () => {
  test.use({hasSampleData: false});

  test('her empty history, then her first record and review', async ({
    world,
    openPhone,
  }) => {
    const customer = await world.make.customer({displayName: 'Dahye'});
    const phone = await openPhone(customer, '/my-style?tab=history');
    const {t} = phone;
    await phone.sees(t('myStyle.noHistory'));
    await capture(phone, 'hair-history-empty');
    const {booking} = await colourVisit(world, {
      customer,
      designer: await world.make.designer({displayName: 'Narae'}),
    });
    await phone.go(`/records/${booking.recordId}`);
    await phone.sees(t('record.howItHeld'));
    await capture(phone, 'record-bare');
    await phone.tap(t('reviews.leave'));
    await phone.tap(t('reviews.stars', {count: 4}));
    await phone.tap(t('reviews.keywords.listened'));
    await capture(phone, 'review-write');
  });
});
