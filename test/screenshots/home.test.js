import {randomUUID} from 'node:crypto';
import {titleOf} from '@gyeol/domain/styles';
import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {breakApi} from '../support/browser/outage.js';
import {scrollTo} from '../support/browser/scroll.js';
import {customerWithDueVisit} from '../support/due-visit.js';

const seeAll = ({t, tap}, list) =>
  tap(`${t('styles.seeAll')}: ${t(`styles.lists.${list}`)}`);

test('Home, styles and videos', async ({world, openPhone}) => {
  const jiwoo = await world.samplePerson('jiwoo');
  const {items} = await jiwoo.get('/styles?withVideo=true');
  const phone = await openPhone(jiwoo);
  const {t, tap} = phone;
  await phone.sees(t('styles.bestMatch'));
  await capture(phone, 'home-top');
  await scrollTo(phone, t('styles.lists.videos'));
  await capture(phone, 'home-foot');
  for (const list of ['recommended', 'videos', 'trending']) {
    await seeAll(phone, list);
    await capture(phone, `styles-${list}`);
    await tap(t('common.back'));
  }

  await phone.go(`/styles/${items[0].id}`);
  await phone.sees(t('styles.watch'));
  await capture(phone, 'styles-detail');
  await scrollTo(phone, t('styles.watch'));
  await capture(phone, 'styles-detail-foot');
  const mend = await breakApi(phone, world, 'unreachable', /^\/videos/);
  await tap(t('styles.watch'));
  await phone.sees(t('styles.videoFailed'));
  await capture(phone, 'styles-video-error');
  await mend();
  await tap(t('common.retry'));
  await phone.sees(/^0:0[1-9]/);
  await capture(phone, 'styles-video');
});

test('Lookbook and Scrapbook', async ({world, openPhone}) => {
  const phone = await openPhone(await world.samplePerson('jiwoo'), '/my-style');
  const {t, tap} = phone;
  const more = t('common.moreAbout', {title: t('myStyle.ownPicture')});
  await phone.sees(t('myStyle.wannabe'));
  await capture(phone, 'lookbook-list');
  for (const [name, ...taps] of [
    ['salon', t('myStyle.showInSalon')],
    ['menu', more],
    ['note', more, t('myStyle.editNote')],
    ['delete', more, t('common.delete')],
    ['add', t('myStyle.addOwn')],
  ]) {
    for (const label of taps) {
      await tap(label);
    }
    await capture(phone, `lookbook-${name}`);
    await phone.within('dialog').tap(t('common.close'));
  }
  await tap(t('myStyle.tabs.scrapbook'));
  for (const type of ['designer', 'consultation', 'style']) {
    await tap(t(`myStyle.scrapTypes.${type}`));
    await capture(phone, `scrapbook-${type}`);
  }
});

test('a due visit, and looks that are pending, refused or gone', async ({
  world,
  openPhone,
  locale,
}) => {
  const {customer} = await customerWithDueVisit(world);
  const moderator = await world.make.moderator();
  const {
    items: [gone, refused, pending],
  } = await customer.get('/styles');
  await customer.put(`/lookbook/${randomUUID()}`, {styleId: gone.id});
  const phone = await openPhone(customer);
  const {t, tap} = phone;
  await phone.sees('Bora');
  await capture(phone, 'home-due');
  await phone.setOffline(true);
  for (const style of [refused, pending]) {
    await tap(t('myStyle.saveNamed', {title: titleOf(style, locale)}));
  }
  await tap(t('tabs.MyStyle'));
  await capture(phone, 'lookbook-pending');
  for (const {id} of [gone, refused]) {
    await moderator.put(`/styles/${id}/retired`, {isRetired: true});
  }
  await phone.setOffline(false);
  await phone.sees(t('myStyle.unavailable'));
  await capture(phone, 'lookbook-refused');
});

for (const [state, [fault, words]] of Object.entries({
  empty: [null, 'styles.completeProfile'],
  loading: ['silent', 'styles.lists.videos'],
  error: ['failing', 'common.loadFailed'],
  offline: ['unreachable', 'styles.onThisPhone'],
})) {
  test(`Home and My Style: ${state}`, async ({world, openPhone}) => {
    const phone = await openPhone(await world.make.customer(), '/api-address');
    const {t, tap} = phone;
    const options = {isLoading: state === 'loading'};
    if (fault) {
      await breakApi(phone, world, fault);
    }
    await phone.go('/');
    await phone.sees(t(words));
    await capture(phone, `home-${state}`, options);
    await tap(t('tabs.MyStyle'));
    await capture(phone, `lookbook-${state}`, options);
    await tap(t('myStyle.tabs.scrapbook'));
    await capture(phone, `scrapbook-${state}`, options);
  });
}
