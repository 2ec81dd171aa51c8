import {capture} from '../support/browser/capture.js';
import {test} from '../support/browser/fixtures.js';
import {
  askForCode,
  codeSentTo,
  passIdentityPage,
  proveEmail,
  typeCode,
} from '../support/browser/joining.js';

test.use({hasSampleData: false});

test('sign-in and sign-up', async ({world, openPhone}) => {
  const phone = await openPhone();
  const {t} = phone;
  const email = 'haneul.kim.with.a.long.address@mail.example';
  await phone.sees(t('signIn.lead'));
  await capture(phone, 'sign-in-email');
  await askForCode(phone, email);
  const code = codeSentTo(world, email);
  await typeCode(phone, code === '000000' ? '111111' : '000000');
  await phone.sees(t('problems.code_wrong', {count: 4}));
  await capture(phone, 'sign-in-code');
  await typeCode(phone, code);
  await phone.sees(t('signIn.identityTitle'));
  await capture(phone, 'sign-in-identity');
  world.ctx.identity.settings.birthDate = '2014-01-14';
  await passIdentityPage(phone);
  await phone.sees(t('signIn.stopped'));
  await capture(phone, 'sign-in-refused');

  world.ctx.identity.settings.birthDate = '1998-04-12';
  await phone.tap(t('signIn.backToStart'));
  await proveEmail(phone, world, 'haneul@mail.example');
  await passIdentityPage(phone);
  await phone.sees(t('signIn.role'));
  await capture(phone, 'sign-in-details');
  await phone.tap(`${t('regions.district')}: ${t('regions.choose')}`);
  await capture(phone, 'sign-in-district');
});
