import {FORMATS} from '@gyeol/domain/format';
import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {proveEmail} from '../support/browser/joining.js';
import {captureListStates} from '../support/browser/list-states.js';
import {breakApi} from '../support/browser/outage.js';
import {COLOUR, CUT, PERM} from '../support/factories.js';

const BOOKINGS = /^\/bookings$/;

const pickFreeTime = ({page}) =>
  page
    .getByRole('radio', {name: /^\d\d:\d\d$/, disabled: false})
    .first()
    .click();

test('booking and appointments', async ({world, openPhone, locale}) => {
  const {id} = await world.samplePerson('seoyeon');
  const phone = await openPhone(
    await world.samplePerson('jiwoo'),
    `/designers/${id}/book`,
  );
  const {t} = phone;
  await phone.tap(/Digital perm/);
  await phone.tap(/^Cut/);
  await capture(phone, 'booking-services');
  await phone.tap(t('common.continue'));
  await phone.tap(FORMATS[locale].day(world.day(6)));
  await pickFreeTime(phone);
  await capture(phone, 'booking-time');
  await phone.tap(t('common.continue'));
  await capture(phone, 'booking-summary');
  await phone.tap(t('booking.send'));
  await phone.sees(t('appointment.soFar'));
  await capture(phone, 'booking-sent');
  await phone.tap(t('booking.changeTime'));
  await capture(phone, 'booking-move');
  await phone.tap(t('common.back'));
  await phone.tap(t('appointment.withdraw'));
  await capture(phone, 'booking-withdraw');
  await phone.go('/bookings');
  await phone.sees(t('booking.states.pending'));
  await capture(phone, 'appointments-upcoming');
  await phone.tap(t('appointment.views.past'));
  await capture(phone, 'appointments-past');
  await phone.tap(new RegExp(t('booking.states.completed')));
  await capture(phone, 'appointments-completed');
});

test.describe('without sample data', () => {
  test.use({hasSampleData: false});

  test('appointment states and long names', async ({
    world,
    openPhone,
    locale,
  }) => {
    const customer = await world.make.customer({
      displayName: 'Anastasia Wellington',
      language: locale,
    });
    const phone = await openPhone();
    const {t} = phone;
    // Broken before she signs in, or the list would show the phone's own copy.
    await breakApi(phone, world, 'failing', BOOKINGS);
    await proveEmail(phone, world, customer.email);
    await phone.tap(t('tabs.Bookings'));
    await captureListStates(
      phone,
      world,
      'appointments',
      '/bookings',
      BOOKINGS,
    );
    await phone.go('/bookings');
    await phone.sees(t('appointment.noneHint'));
    await capture(phone, 'appointments-empty');

    const designer = await world.make.designer({
      displayName: '수석 디자이너 알렉산드리아 김하늘별님',
      profile: {salonName: 'Maison de Beauté Hongdae Flagship'},
      menu: [
        {...PERM, name: 'Signature low-heat digital perm'},
        {...COLOUR, name: '프리미엄 저자극 전체 염색과 클리닉'},
        {...CUT, durationMin: 30},
      ],
    });
    await world.make.booking(customer, designer, {
      serviceIds: designer.services.map(({id}) => id),
      startsAt: world.at(0, '13:00'),
    });
    await world.settle();
    await phone.go('/bookings');
    await phone.tap(/Signature/);
    await capture(phone, 'appointments-long-names');
    await phone.tap(t('appointment.cancel'));
    await capture(phone, 'appointments-too-late');
    await phone.go('/search');
    await phone.sees(/Maison/);
    await capture(phone, 'search-long-names');

    await world.make.booking(customer, designer, {
      serviceIds: [designer.services[2].id],
      startsAt: world.at(0, '17:00'),
    });
    await world.advance(6 * 60);
    const salon = await openPhone(designer);
    await salon.sees(/Anastasia/);
    await capture(salon, 'schedule-evening');
  });
});
