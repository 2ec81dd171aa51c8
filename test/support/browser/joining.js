// The steps of signing in and signing up, through the screens.
export const codeSentTo = (world, email) =>
  /\d{6}/.exec(world.mailbox.list(email)[0].text)[0];

export async function askForCode(phone, email) {
  await phone.fill(phone.t('signIn.email'), email);
  await phone.tap(phone.t('signIn.sendCode'));
  await phone.sees(phone.t('signIn.codeTitle'));
}

export const typeCode = (phone, code) =>
  phone.fill(phone.t('signIn.code'), code);

export async function proveEmail(phone, world, email) {
  await askForCode(phone, email);
  await typeCode(phone, codeSentTo(world, email));
}

export async function passIdentityPage(phone, button = 'signIn.verify') {
  await phone.tap(phone.t(button));
  await phone.page.frameLocator('iframe').getByRole('button').click();
}

export async function pickDistrict(phone, typed) {
  await phone.fill(phone.t('regions.search'), typed);
  await phone.within('dialog').tap(new RegExp(typed));
}
