import {EventEmitter, on} from 'node:events';
import {expect, test} from '../support/browser/fixtures.js';
import {openCard, tapEach} from '../support/browser/talking.js';
import {
  QUESTION,
  answer,
  ask,
  askWithPhotos,
  firstAnswerOf,
  say,
  threadOf,
} from '../support/consulting.js';
import {PERM} from '../support/factories.js';

test.use({hasSampleData: false});

const pictureOf = (phone, label) => phone.control(label).locator('img');

const meet = ({make}) =>
  Promise.all([
    make.customer({displayName: 'Mina'}),
    make.designer({displayName: 'Dana', menu: [PERM]}),
  ]);

// Gives a function that ends the waiting preview, so that "generating" can be seen.
function holdPreviews({ctx: {preview}}) {
  const {generate, settings} = preview;
  const gate = new EventEmitter();
  const endings = on(gate, 'end');
  preview.generate = async request => {
    const [how] = (await endings.next()).value;
    Object.assign(settings, {delay: 0, ...how});
    return generate(request);
  };
  return how => gate.emit('end', how);
}

test('acceptance 6: a preview goes from generating to ready on both phones, and a third user is denied the reference', async ({
  world,
  openPhone,
}) => {
  const [mina, dana] = await meet(world);
  const question = await askWithPhotos(mina);
  const endPreview = holdPreviews(world);
  const customer = await openPhone(mina, `/consultations/${question.id}`);
  const designer = await openPhone(dana, '/consult');

  await designer.sees('Your area');
  await openCard(designer, QUESTION);
  await designer.sees('1 more photo opens once you answer.');
  await expect(designer.control('Reference photo')).toHaveCount(0);
  await tapEach(designer, 'Answer', 'Generate preview');
  await designer.fill('Your answer', 'A loose wave would.');
  await designer.tap('Send answer');
  await customer.sees('A loose wave would.');
  await customer.sees('Generating the preview');

  endPreview({fails: true});
  await customer.sees('The preview couldn’t be made.');
  await designer.tap('Try again (2 left)');
  await customer.sees('Generating the preview');
  endPreview({fails: false});
  for (const phone of [customer, designer]) {
    await expect(pictureOf(phone, 'AI-made preview')).toBeVisible();
    await expect(pictureOf(phone, 'Reference photo')).toBeVisible();
  }

  const {referencePhotoUrl} = await threadOf(mina, question);
  const statusFor = async person =>
    (await person.send('GET', referencePhotoUrl)).status;
  expect(await statusFor(mina)).toBe(200);
  expect(await statusFor(await world.make.designer())).toBe(403);

  await test.step('a link that has expired renews itself', async () => {
    await world.ctx.clock.advance(11);
    expect(await statusFor(mina)).toBe(403);
    const renewal = customer.page.waitForResponse(/\/media\/[^/]+\/link/);
    await customer.tap('Reference photo');
    expect((await renewal).ok()).toBe(true);
    await expect(
      customer.page.getByRole('dialog').locator('img').first(),
    ).toBeVisible();
  });
});

test('acceptance 7: Book on a suggestion opens a filled form, and gives a pending booking linked to it', async ({
  world,
  openPhone,
}) => {
  const {make, at} = world;
  const [mina, dana] = await meet(world);
  const designer = await openPhone(dana, '/consult?tab=inbox');
  await designer.sees('Your inbox is empty');
  const question = await ask(mina, {designerId: dana.id});
  const customer = await openPhone(mina, `/consultations/${question.id}`);

  await expect(designer.control('Consult, 1 new')).toBeVisible();
  await openCard(designer, QUESTION);
  await designer.tap('Answer');
  await designer.sees('A preview needs the customer’s own photo');
  world.ctx.preview = null;
  await tapEach(designer, 'Back', 'Answer');
  await designer.sees('Previews are unavailable.');
  await designer.fill('Your answer', 'It would. Come on Saturday.');
  await tapEach(designer, 'Suggest a booking', 'Digital perm');
  await designer.fill('Price (₩)', '135,000');
  await tapEach(designer, 'Sat 16 Jan', '10:00', '13:00', '16:00', '17:00');
  await designer.sees('Choose 3 at most.');

  await make.request(await make.customer(), dana, {startsAt: at(2, '16:00')});
  await designer.tap('Send answer');
  await designer.sees('That time is no longer offered.');
  await tapEach(designer, 'Sat 16 Jan, 16:00 · no longer free', 'Send answer');
  await customer.sees('Expires in 72 h');

  await make.request(await make.customer(), dana, {startsAt: at(2, '10:00')});
  await customer.fill('Reply to Dana', 'Saturday is good.');
  await customer.tap('Send');
  await designer.sees('Saturday is good.');
  await expect(customer.control('Sat 10:00')).toBeDisabled();
  await customer.tap('Book');
  await customer.sees(customer.t('booking.suggestedPrice'));
  await customer.sees(/Sat 16 Jan.*13:00/);
  await customer.tap('Send request');
  await customer.sees('Waiting for the designer');
  await designer.within('group', 'Suggested booking').sees('Booked');

  const [suggestion] = (await firstAnswerOf(mina, question)).suggestions;
  expect(await mina.get(`/bookings/${suggestion.bookingId}`)).toMatchObject({
    status: 'pending',
    suggestionId: suggestion.id,
    startsAt: at(2, '13:00'),
  });
  await customer.sees('₩135,000');

  await test.step('a suggestion serves once, and another expires after 72 hours', async () => {
    await customer.tap('Back');
    await customer.sees('See the appointment');
    await tapEach(
      designer,
      'Suggest a booking',
      'Digital perm',
      'Wed 20 Jan',
      '11:00',
      'Send suggestion',
    );
    await expect(customer.control('Book')).toHaveCount(1);
    await world.advance(72 * 60);
    await customer.sees('Expired');
    await expect(customer.control('Book')).toHaveCount(0);
  });
});

test('a customer talks to two designers, blocks one, shares the advice and closes it', async ({
  world,
  openPhone,
}) => {
  const [mina, dana] = await meet(world);
  const rita = await world.make.designer({displayName: 'Rita'});
  const question = await ask(mina);
  const danas = await answer(dana, question, {text: 'Mina, try wide rods.'});
  const ritas = await answer(rita, question, {text: 'Cut it first.'});
  const phone = await openPhone(mina, '/consult');

  await openCard(phone, QUESTION);
  await phone.fill('Reply to Rita', 'How much shorter?');
  await say(dana, danas, 'Pay me by transfer.');
  await phone.tap('Dana · New');
  await tapEach(phone, 'More: Message', 'Report', 'Fraud', 'Send report');
  await phone.sees('A moderator will look within 24 hours.');
  await tapEach(phone, 'More: Dana', 'Block Dana', 'Block');
  await phone.sees('One of you has blocked the other.');
  await expect(say(dana, danas, 'Hello?')).rejects.toThrow('blocked');

  await tapEach(phone, 'Rita', 'Send');
  await expect
    .poll(async () => (await firstAnswerOf(rita, question)).messages)
    .toMatchObject([{text: 'How much shorter?'}]);

  await tapEach(
    phone,
    'More: Consultation',
    'Let others read it in Advice',
    'Let others read',
  );
  await phone.sees('Shared in Advice');
  await tapEach(
    phone,
    'More: Consultation',
    'Close consultation',
    'Close consultation',
  );
  await phone.sees('This consultation is closed.');
  await expect(say(rita, ritas, '3 cm.')).rejects.toThrow(
    'consultation_closed',
  );

  await phone.tap('Back');
  await expect(phone.control('Consult')).toBeVisible();
  await phone.tap('Advice');
  await openCard(phone, '2 designers answered');
  await phone.sees('Cut it first.');
  await phone.doesNotSee(/Mina|How much shorter/);
  await phone.tap(phone.t('myStyle.scrap'));
  await expect
    .poll(async () => (await mina.get('/scraps')).items)
    .toMatchObject([{targetId: question.id}]);
  await tapEach(phone, 'More: Advice', 'Report', 'Spam', 'Send report');
  await phone.sees('You can’t report your own post.');

  await tapEach(
    phone,
    'Close',
    'Discard',
    'Back',
    'Home',
    'Account',
    'Settings',
    'Blocked people',
    'Unblock Dana',
  );
  await phone.sees('You haven’t blocked anyone');
});
