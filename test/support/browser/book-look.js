// From a work's page to a sent request, for Saturday at 15:00.
export async function bookThisLook(phone) {
  await phone.tap('Book this look');
  await phone.tap('Sat 16 Jan');
  await phone.tap('15:00');
  await phone.tap('Continue');
  await phone.tap('Send request');
  await phone.sees('Waiting for the designer');
}
