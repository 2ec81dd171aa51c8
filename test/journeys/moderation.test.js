import {expect, test} from '../support/browser/fixtures.js';
import {proveEmail} from '../support/browser/joining.js';
import {mailTo, openCard, tapEach} from '../support/browser/talking.js';
import {fixturePath} from '../support/client.js';
import {report, targetOf} from '../support/moderating.js';

test.use({hasSampleData: false});

test('acceptance 12: a third report hides a review and puts it in the moderator’s queue', async ({
  world,
  openPhone,
}) => {
  const {make} = world;
  const designer = await make.designer();
  const author = await make.customer({displayName: 'Kay'});
  const visit = await make.visit(author, designer);
  const text = 'Far too short, and late.';
  const review = await author.post(`/bookings/${visit.id}/review`, {
    rating: 2,
    text,
  });
  await report(designer, targetOf('review', review));
  await report(await make.customer(), targetOf('review', review));
  const moderator = await make.moderator();
  const desk = await openPhone(moderator);
  await desk.sees('2 reports');

  const phone = await openPhone(
    await make.customer(),
    `/designers/${designer.id}`,
  );
  await phone.tap('Reviews 1');
  await phone.sees(text);
  await tapEach(phone, 'More: Review by Kay', 'Report', 'Send report');
  await phone.sees('Please choose one.');
  await phone.fill('Note (optional)', 'It reads like a rival.');
  await tapEach(phone, 'Fraud', 'Send report');
  await phone.sees('1 review is being checked');
  await phone.doesNotSee(text);
  await expect
    .poll(() => mailTo(world, author))
    .toContain('Your review is hidden for now');
  await expect
    .poll(() => mailTo(world, moderator))
    .toContain('Hidden by reports: review');

  await openCard(desk, '3 reports');
  await desk.sees('It reads like a rival.');
  await desk.sees(/^Hidden$/);
  await desk.sees(text);

  await test.step('dismissing restores it, and she cannot report it again', async () => {
    await tapEach(desk, 'Dismiss', 'Dismiss');
    await desk.sees('Please fill this in.');
    await tapEach(desk, 'Keeps to the guidelines', 'Dismiss');
    await desk.sees('No open reports');
    await phone.page.reload();
    await phone.tap('Reviews 1');
    await tapEach(
      phone,
      'More: Review by Kay',
      'Report',
      'Spam',
      'Send report',
    );
    await phone.sees('A moderator has looked at your report');
  });
});

test('a suspended designer reads why, writes to us, and is let back in', async ({
  world,
  openPhone,
}) => {
  const {make} = world;
  const dana = await make.designer({displayName: 'Dana'});
  const customer = await make.customer();
  const booking = await make.booking(customer, dana);
  await report(customer, targetOf('work', await make.work(dana)));
  await report(customer, targetOf('designer', dana));
  const phone = await openPhone(dana, '/account');
  const desk = await openPhone(await make.moderator({displayName: 'Mo'}));

  await openCard(desk, 'Work · Dana');
  await tapEach(desk, 'Remove', 'False or misleading', 'Remove');
  await openCard(desk, 'Profile · Dana');
  await desk.tap('Suspend');
  await desk.sees('1 future booking will be cancelled.');
  await desk.fill('Reason', 'The photos are someone else’s.');
  await desk.tap('Suspend');
  await desk.sees('No open reports');
  expect(await customer.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'cancelled',
  });

  await world.settle();
  await proveEmail(phone, world, dana.email);
  await phone.sees('Your account is suspended');
  await phone.sees('The photos are someone else’s.');
  await tapEach(phone, 'Contact Us', 'Write to us', 'Send');
  await phone.sees('Please fill this in.');
  await phone.fill('Subject', 'They are mine');
  await phone.fill('Message', 'I have the originals.');
  await phone.tap('Send');
  await phone.within('article', 'They are mine').sees('Open');

  await desk.tap('Tickets');
  await desk.sees('Dana · Designer · Suspended');
  await desk.tap('Reply');
  await desk.fill('Your reply', 'You are right. Sorry.');
  await desk.tap('Send');
  await desk.sees('No tickets here');
  await tapEach(
    desk,
    'Account',
    'Suspended accounts',
    'Lift suspension',
    'Appeal accepted',
    'Lift suspension',
  );
  await desk.sees('Nobody is suspended');
  await tapEach(desk, 'Back', 'Action log');
  for (const line of [
    'Appeal accepted',
    'They are mine',
    'The photos are someone else’s.',
    'False or misleading',
  ]) {
    await desk.sees(line);
  }
  await expect(desk.text(/ · Mo$/)).toHaveCount(4);

  // A screen that she returns to asks again only if its answer has aged.
  await phone.page.clock.setSystemTime(Date.now() + 60_000);
  await tapEach(phone, 'Back', 'Account', 'Contact Us');
  await phone.sees('You are right. Sorry.');
});

test('a moderator adds a style with a video, edits it and retires it', async ({
  world,
  openPhone,
}) => {
  const moderator = await world.make.moderator();
  const desk = await openPhone(moderator, '/catalogue');
  await tapEach(desk, 'Add a style', 'Save');
  await desk.sees('Add a photo.');
  await desk.addPhoto('Photos', 'Hush cut');
  await desk.fill('Title in English', 'Hush cut');
  await desk.fill('Title in Korean', '허쉬컷');
  await desk.fill('Description in English', 'Light layers.');
  await desk.fill('Description in Korean', '가벼운 레이어드예요.');
  await tapEach(desk, 'Cut', 'Video: Choose a video');
  const chooser = desk.page.waitForEvent('filechooser');
  await desk.tap('Choose a file');
  await (await chooser).setFiles(fixturePath('portrait.png'));
  await desk.tap('Save');
  await desk.sees('Use an MP4 video.');
  await tapEach(desk, 'Video: portrait.png', 'Hush cut video', 'Save');

  await desk.doesNotSee('Title in English');
  await openCard(desk, 'Hush cut');
  await desk.fill('Title in English', 'Soft hush cut');
  await desk.tap('Save');
  await openCard(desk, 'Soft hush cut');
  await tapEach(desk, 'Retire', 'Retire');
  await desk.sees('Bring back');
  await desk.tap('Back');
  await desk.sees('Retired');
  expect((await moderator.get('/moderation/styles')).items).toMatchObject([
    {
      title: 'Soft hush cut',
      videoUrl: expect.any(String),
      retiredAt: expect.any(String),
    },
  ]);
});

test('a work, a reply and a profile can each be reported where they are read', async ({
  world: {make},
  openPhone,
}) => {
  const designer = await make.designer({displayName: 'Dana'});
  const author = await make.customer();
  const visit = await make.visit(author, designer);
  const review = await author.post(`/bookings/${visit.id}/review`, {rating: 2});
  await designer.put(`/reviews/${review.id}/reply`, {text: 'Never come back.'});
  const work = await make.work(designer);
  const phone = await openPhone(await make.customer(), `/works/${work.id}`);
  async function reportFrom(menu) {
    await tapEach(phone, menu, 'Report', 'Spam', 'Send report');
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  }

  await reportFrom(`More: ${work.title}`);
  await phone.go(`/designers/${designer.id}`);
  await reportFrom('More: Dana');
  await phone.tap('Reviews 1');
  await reportFrom(/^More: .*[Rr]epl/);
  const {items} = await (await make.moderator()).get('/moderation/reports');
  expect(items.map(({targetId}) => targetId).sort()).toEqual(
    [work.id, designer.id, review.id].sort(),
  );
});
