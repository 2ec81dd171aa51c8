import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {scrollTo} from '../support/browser/scroll.js';
import {PERM} from '../support/factories.js';

const openTab = ({page, t}, tab) =>
  page.getByRole('tab', {name: t(`designer.tabs.${tab}`)}).click();

test('a profile, its works and its reviews', async ({world, openPhone}) => {
  const {id} = await world.samplePerson('seoyeon');
  const phone = await openPhone(
    await world.samplePerson('jiwoo'),
    `/designers/${id}`,
  );
  const {page, t} = phone;
  await phone.sees(t('designer.hairLikeMine'));
  await capture(phone, 'designer-portfolio');
  await page
    .getByRole('button', {name: t('work.verified')})
    .first()
    .click();
  await phone.sees(t('work.book'));
  await capture(phone, 'work-verified');
  await phone.tap(t('photos.enlarge'));
  await capture(phone, 'photos-viewer');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.back'));
  await openTab(phone, 'services');
  await capture(phone, 'designer-services');
  await openTab(phone, 'reviews');
  await phone.sees(t('reviews.mention'));
  await capture(phone, 'designer-reviews');
  await scrollTo(phone, t('reviews.photos'));
  await capture(phone, 'designer-review-list');
});

test('the designer’s own portfolio', async ({world, openPhone}) => {
  const seoyeon = await world.samplePerson('seoyeon');
  const {items} = await seoyeon.get('/me/works');
  const {services} = await seoyeon.get('/me/designer');
  const phone = await openPhone(seoyeon, '/portfolio');
  const {t} = phone;
  await phone.sees(t('work.orderHint'));
  await capture(phone, 'portfolio-works');
  await phone.tap(items.findLast(work => !work.isVerified).title);
  await capture(phone, 'portfolio-work-menu');
  await phone.tap(t('common.edit'));
  await phone.sees(t('work.photosHint'));
  await capture(phone, 'portfolio-edit-work');
  await scrollTo(phone, t('work.startedFrom'));
  await capture(phone, 'portfolio-edit-work-traits');
  await phone.tap(t('photos.addTo', {label: t('photos.photos')}));
  await phone.tap(t('photos.fromGallery'));
  await capture(phone, 'photos-gallery');
  await phone.tap(t('common.close'));
  await phone.tap(t('photos.addTo', {label: t('photos.photos')}));
  await phone.tap(t('photos.fromCamera'));
  await capture(phone, 'photos-camera');
  await phone.page.route('**/media', route => route.abort());
  await phone.tap(t('photos.shutter'));
  await phone.sees(t('common.retry'));
  await phone.page.evaluate(() =>
    localStorage.setItem('dev:permissions-denied', true),
  );
  await phone.tap(t('photos.addTo', {label: t('photos.photos')}));
  await phone.tap(t('photos.fromCamera'));
  await capture(phone, 'photos-denied');

  await phone.go('/portfolio?tab=services');
  await phone.sees(services[0].name);
  await capture(phone, 'portfolio-services');
  await phone.text(services[0].name).first().click();
  await capture(phone, 'portfolio-edit-service');
  await phone.tap(t('common.close'));
  await openTab(phone, 'reviews');
  await phone.tap(t('reviews.reply'));
  await capture(phone, 'portfolio-reply');
  await phone.go('/profile');
  await phone.sees(t('console.bioHint'));
  await capture(phone, 'portfolio-edit-profile');
});

test.describe('a newcomer with long names', () => {
  test.use({hasSampleData: false});

  test('her empty portfolio, then her first work', async ({
    world,
    openPhone,
    locale,
  }) => {
    const [displayName, salonName, name] = {
      en: [
        'Alexandria Montgomery',
        'The Very Long Hair Atelier, Hongdae',
        'Premium digital perm with root volume',
      ],
      ko: [
        '수석 디자이너 남궁하늘별님구름',
        '아뜰리에 드 헤어 살롱 홍대입구역 본점',
        '프리미엄 디지털 펌과 뿌리 볼륨 클리닉 패키지',
      ],
    }[locale];
    const designer = await world.make.designer({
      displayName,
      profile: {salonName},
      menu: [{...PERM, name, price: 1_250_000}],
    });
    const own = await openPhone(designer, '/portfolio');
    const {t} = own;
    await own.sees(t('designer.noWorks'));
    await capture(own, 'portfolio-empty');

    const phone = await openPhone(
      await world.make.customer(),
      `/designers/${designer.id}`,
    );
    await openTab(phone, 'reviews');
    await phone.sees(t('reviews.none'));
    await capture(phone, 'designer-empty');
    const work = await world.make.work(designer, {title: name, curl: 'wavy'});
    await phone.go(`/works/${work.id}`);
    await scrollTo(phone, t('work.startedFrom'));
    await capture(phone, 'work-long-names');
  });
});
