import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {openCard} from '../support/browser/talking.js';

test('a customer’s consultations', async ({world, openPhone}) => {
  const phone = await openPhone(await world.samplePerson('jiwoo'), '/consult');
  const {t, tap} = phone;
  const menuOf = title => tap(t('common.moreAbout', {title}));
  await phone.sees('Would this wave hold?');
  await capture(phone, 'consult-mine');
  await openCard(phone, 'Would this wave hold?');
  await capture(phone, 'consult-thread-end');
  await tap(t('common.back'));
  await openCard(phone, 'Would this wave hold?');
  await capture(phone, 'consult-thread');
  await menuOf('Seoyeon');
  await tap(t('trust.report'));
  await tap(t('trust.sendReport'));
  await capture(phone, 'consult-report');
  await tap(t('common.close'));
  await tap(t('common.back'));
  await openCard(phone, 'Can I go copper');
  await capture(phone, 'consult-thread-closed');
  await tap(t('common.back'));

  await tap(t('consult.tabs.advice'));
  await capture(phone, 'consult-advice-list');
  await openCard(phone, 'I have natural curls');
  await capture(phone, 'consult-advice');
  await tap(t('consult.askOwn'));
  await phone.addPhoto(t('consult.ownPhotos'), 'Long hair');
  await capture(phone, 'consult-new');
  await tap(t('photos.addTo', {label: t('consult.reference')}));
  await tap(t('consult.fromLookbook'));
  await capture(phone, 'consult-lookbook');
  await tap(t('common.close'));
  await phone.control(t('consult.makePublic')).scrollIntoViewIfNeeded();
  await capture(phone, 'consult-new-end');
});

test('a designer’s consultations', async ({world, openPhone}) => {
  const seoyeon = await world.samplePerson('seoyeon');
  const phone = await openPhone(seoyeon, '/consult');
  const {t, tap} = phone;
  await phone.sees('Would a hush cut');
  await capture(phone, 'consult-open');
  await openCard(phone, 'Would a hush cut');
  await capture(phone, 'consult-question');
  await tap(t('consult.answer'));
  await capture(phone, 'consult-composer');
  await tap(t('common.back'));
  await tap(t('common.back'));
  await openCard(phone, t('consult.tabs.inbox'));
  await capture(phone, 'consult-inbox');
  await openCard(phone, 'How short can I go');
  await capture(phone, 'consult-thread-designer');
  await tap(t('consult.suggest'));
  await tap('Digital perm');
  await capture(phone, 'consult-suggest');
});

test('consultations with nothing yet', async ({world, openPhone}) => {
  const customer = await world.make.customer();
  const phone = await openPhone(customer, '/consult');
  const {t, tap} = phone;
  await phone.sees(t('consult.noneMine'));
  await capture(phone, 'consult-empty');
  await tap(t('consult.new'));
  await phone.fill(t('consult.question'), 'Would a fringe suit a round face?');
  await tap(t('consult.send'));
  await phone.sees(t('consult.waiting'));
  await capture(phone, 'consult-waiting');
});
