import {expect, test} from '../support/browser/fixtures.js';
import {tapEach} from '../support/browser/talking.js';
import {answer, ask, askWithPhotos} from '../support/consulting.js';
import {UNDER_19} from '../support/visits.js';

test.use({hasSampleData: false});

test('a designer who would be the sixth to answer is told why she cannot', async ({
  world: {make},
  openPhone,
}) => {
  const question = await ask(await make.customer());
  const phone = await openPhone(
    await make.designer(),
    `/consultations/${question.id}`,
  );
  await phone.tap('Answer');
  await phone.fill('Your answer', 'A loose wave would.');
  for (let count = 0; count < 5; count++) {
    await answer(await make.designer(), question);
  }
  await phone.tap('Send answer');
  await phone.sees('Five designers have already answered.');
});

test('after a third failed preview the answer stands, with no try left', async ({
  world: {make, ctx},
  openPhone,
}) => {
  Object.assign(ctx.preview.settings, {delay: 0, fails: true});
  const question = await askWithPhotos(await make.customer());
  const phone = await openPhone(
    await make.designer(),
    `/consultations/${question.id}`,
  );
  await tapEach(phone, 'Answer', 'Generate preview');
  await phone.fill('Your answer', 'A loose wave would.');
  await tapEach(
    phone,
    'Send answer',
    'Try again (2 left)',
    'Try again (1 left)',
  );
  await phone.sees('This answer has no preview tries left.');
  await phone.sees('A loose wave would.');
  await expect(phone.control(/^Try again/)).toHaveCount(0);
});

test('the photo of someone under 19 opens only to a designer who answers', async ({
  world: {make},
  openPhone,
}) => {
  const minor = await make.customer(UNDER_19);
  const phone = await openPhone(minor, '/consult');
  await phone.tap('Ask');
  await phone.sees('Only those who answer, five at most, see any photo.');
  await phone.addPhoto('Your hair now');
  await phone.fill('Your question', 'Which cut is easy for school?');
  await phone.tap('Send question');
  await phone.sees('Waiting for an answer');

  const [{id}] = (await minor.get('/consultations')).items;
  const salon = await openPhone(await make.designer(), `/consultations/${id}`);
  await salon.sees(/photo opens once you answer/);
  await expect(salon.control('Photo 1 of 1')).toHaveCount(0);
  await salon.tap('Answer');
  await salon.fill('Your answer', 'A plain bob.');
  await salon.tap('Send answer');
  await expect(salon.control('Photo 1 of 1')).toHaveCount(1);
});
