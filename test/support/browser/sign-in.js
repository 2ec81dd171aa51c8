export async function signInThroughScreens(phone, {mailbox}, email) {
  await phone.fill('Email', email);
  await phone.tap('Send code');
  await phone.sees('Check your email');
  await phone.fill(
    'Six-digit code',
    /\d{6}/.exec(mailbox.list(email)[0].text)[0],
  );
}
