import {expect, test} from '../support/browser/fixtures.js';
import {breakApi} from '../support/browser/outage.js';
import {isOn, tapEach} from '../support/browser/talking.js';

async function newestThreadOf(customer) {
  const {items} = await customer.get('/consultations');
  return customer.get(`/consultations/${items[0].id}`);
}

test('acceptance 5: a second reference and a fourth own photo are blocked with a message', async ({
  world,
  openPhone,
}) => {
  const jiwoo = await world.samplePerson('jiwoo');
  const minjun = await world.samplePerson('minjun');
  const phone = await openPhone(jiwoo, `/designers/${minjun.id}`);
  await phone.tap('Ask consultation');
  await isOn(phone, 'Minjun');
  await phone.sees('Only Minjun sees your question and photos.');

  for (const picture of ['Long hair', 'Short hair', 'Hush cut']) {
    await phone.addPhoto('Your hair now', picture);
  }
  await phone.tap('Add a photo: Your hair now');
  await phone.sees('You can add up to 3 photos.');
  await phone.addPhoto('Reference photo');
  await phone.tap('Add a photo: Reference photo');
  await phone.sees('You can attach only one reference photo.');

  await phone.fill('Your question', 'Perm?');
  await phone.tap('Send question');
  await phone.sees('Use at least 10 characters.');
  await tapEach(phone, 'Back', 'Keep editing');
  await phone.fill('Your question', 'Would this perm hold on me?');
  const mend = await breakApi(phone, world, 'failing', /^\/consultations$/);
  await phone.tap('Send question');
  await phone.sees('Something went wrong on our side.');
  await mend();
  await phone.tap('Send question');
  await phone.sees('Waiting for an answer');
  expect(await newestThreadOf(jiwoo)).toMatchObject({
    designerId: minjun.id,
    ownPhotoCount: 3,
    hasReference: true,
    isPublic: false,
  });

  await test.step('a style and a saved look each fill in the reference', async () => {
    const {items} = await jiwoo.get('/lookbook');
    const {styleId, title} = items.find(item => item.styleId);
    const reference = phone.within('group', 'Reference photo');
    await phone.go(`/styles/${styleId}`);
    await phone.tap('Ask consultation');
    await reference.sees('1/1');
    await tapEach(phone, 'Back', 'Back', 'My Style', `More: ${title}`);
    await phone.tap(phone.t('myStyle.askAbout'));
    await reference.sees('1/1');
    await phone.sees('Every approved designer sees your question');

    await tapEach(
      phone,
      'Remove photo 1',
      'Add a photo: Reference photo',
      'Pick from my lookbook',
      title,
    );
    await phone.fill('Your question', 'And would this one suit me?');
    await phone.tap('Send question');
    await phone.sees('Waiting for an answer');
    expect(await newestThreadOf(jiwoo)).toMatchObject({
      isOpenToAll: true,
      hasReference: true,
    });
  });
});
