import {FORMATS} from '@gyeol/domain/format';
import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {captureListStates} from '../support/browser/list-states.js';

test('schedule and requests', async ({world, openPhone, locale}) => {
  const phone = await openPhone(await world.samplePerson('seoyeon'));
  const {t} = phone;
  await phone.sees(/Yerin/);
  await capture(phone, 'schedule-day');
  await phone.tap(/Yerin/);
  await capture(phone, 'schedule-appointment');
  await phone.tap(t('common.back'));
  await phone.tap(FORMATS[locale].day(world.day(2)));
  await capture(phone, 'schedule-later-day');
  await phone.tap(t('schedule.block'));
  await capture(phone, 'schedule-block');
  await phone.tap(new RegExp(`^${t('schedule.from')}: `));
  await capture(phone, 'schedule-clock');
  await phone.tap('14:00');
  await phone.tap(t('schedule.kinds.day_off'));
  await capture(phone, 'schedule-block-days');
  await phone.tap(t('common.save'));
  await phone.sees(t('schedule.collisionLead'));
  await capture(phone, 'schedule-collision');
  await phone.tap(t('schedule.keepBookings', {count: 4}));
  await phone.sees(t('schedule.stillBooked'));
  await capture(phone, 'schedule-day-off');
  await phone.tap(t('schedule.hours'));
  await phone.sees(t('schedule.everyWeek'));
  await capture(phone, 'schedule-hours');
  await phone.go('/requests');
  await phone.sees(/Nayeon/);
  await capture(phone, 'requests-waiting');
  await phone.tap(t('appointment.decline'));
  await capture(phone, 'requests-decline');
  await phone.tap(t('common.close'));
  await phone.tap(t('appointment.views.upcoming'));
  await capture(phone, 'requests-upcoming');
});

test.describe('without sample data', () => {
  test.use({hasSampleData: false});

  test('request states', async ({world, openPhone}) => {
    const phone = await openPhone(await world.make.designer(), '/requests');
    await phone.sees(phone.t('appointment.none.pending'));
    await capture(phone, 'requests-empty');
    await captureListStates(
      phone,
      world,
      'requests',
      '/requests',
      /^\/bookings$/,
    );
  });
});
