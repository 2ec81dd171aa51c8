import {bookThisLook} from '../support/browser/book-look.js';
import {expect, test} from '../support/browser/fixtures.js';
import {fixturePath} from '../support/client.js';
import {CUT, PERM} from '../support/factories.js';
import {MINUTES_A_DAY} from '../support/visits.js';

test.use({hasSampleData: false});

test('a work from a real file is found, booked and reviewed with a photo, and the reply is read', async ({
  world,
  openPhone,
}) => {
  const narae = await world.make.designer({
    displayName: 'Narae',
    menu: [CUT, PERM],
  });
  await world.make.work(narae, {
    title: 'Crop',
    thickness: 'coarse',
    curl: 'wavy',
  });
  const dahye = await world.make.customer({displayName: 'Dahye'});

  const salon = await openPhone(narae, '/portfolio');
  await salon.tap('Add a work');
  await salon.tap('Publish');
  await salon.sees('Add a photo.');
  await salon.sees('Please choose one.');
  await salon.addPhoto('Photos', {file: fixturePath('sideways-with-gps.jpg')});
  await salon.fill('Title', 'Sunday waves');
  for (const choice of [
    'Digital perm',
    'Long',
    'Fine',
    'Straight',
    'Goddess wave',
    'Publish',
  ]) {
    await salon.tap(choice);
  }
  await expect(salon.control('Sunday waves')).toBeVisible();

  const phone = await openPhone(dahye, '/search');
  await phone.page.getByRole('textbox').fill('goddess wave');
  await phone.page.keyboard.press('Enter');
  await phone.text('Narae').first().click();
  await expect(phone.control('Crop')).toBeVisible();
  await phone.tap('Hair like mine');
  await phone.sees('Choose your thickness and curl');
  await phone.tap(/^Fine/);
  await phone.tap(/^Straight/);
  await phone.tap('Save');
  await expect(phone.control('Hair like mine')).toBeChecked();
  await expect(phone.control('Sunday waves')).toBeVisible();
  await expect(phone.control('Crop')).toHaveCount(0);
  await phone.tap('Sunday waves');
  await phone.sees('Ticked traits match your hair profile');
  await phone.sees('₩150,000');
  await phone.sees('Digital perm · 2 h');
  await bookThisLook(phone);

  const {
    items: [{id}],
  } = await dahye.get('/bookings?view=upcoming');
  await narae.post(`/bookings/${id}/confirm`);
  await salon.go(`/bookings/${id}`);
  await expect(salon.control('Sunday waves').locator('img')).toBeVisible();
  await world.advance(2 * MINUTES_A_DAY + 300);
  await narae.post(`/bookings/${id}/complete`);

  await phone.tap('Leave a review');
  await phone.fill('Your review', '가'.repeat(501));
  await phone.tap('Post review');
  await phone.sees('Use 500 characters at most.');
  await phone.tap('4 stars');
  await phone.tap('Listened well');
  await phone.fill('Your review', 'It still holds.');
  await phone.addPhoto('Photos');
  await expect(phone.control('Show my hair traits')).not.toBeChecked();
  await phone.tap('Show my hair traits');
  await phone.tap('Post review');

  await salon.go('/notices');
  await salon.tap(/Dahye left a 4-star review/);
  await salon.tap('More: Review by Dahye');
  await expect(salon.control(/^Report/)).toBeVisible();
  await expect(salon.control('Delete')).toHaveCount(0);
  await salon.tap('Close');
  for (const [action, reply] of [
    ['Reply', 'Thnaks!'],
    ['Edit reply', 'Thanks, Dahye!'],
  ]) {
    await salon.tap(action);
    await salon.fill('Your reply', reply);
    await salon.tap('Post reply');
  }

  await phone.tap('See your review');
  await phone.sees('Narae replied');
  await phone.sees('Thanks, Dahye!');
  await phone.sees('first visit');
  await phone.sees('Digital perm · Fine, straight');
  await expect(phone.control('Photo 1 of 1').locator('img')).toBeVisible();
});

test('a designer keeps her services, works and profile, and sees them as customers do', async ({
  world,
  openPhone,
}) => {
  const narae = await world.make.designer({displayName: 'Narae'});
  for (const title of ['Look C', 'Look B', 'Look A']) {
    await world.make.work(narae, {title});
  }
  const phone = await openPhone(narae, '/portfolio');
  const order = () =>
    phone
      .control(/^Look /)
      .evaluateAll(tiles => tiles.map(tile => tile.ariaLabel.at(-1)).join(''));

  await phone.tap('Look C');
  await expect(phone.control('Move later')).toHaveCount(0);
  await phone.tap('Move to the front');
  await expect.poll(order).toBe('CAB');
  await phone.tap('Look A');
  await phone.tap('Edit');
  await phone.fill('Title', 'Look D');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.tap('Look B');
  await phone.tap('Delete');
  await phone.within('dialog', 'Delete this work?').tap('Delete');
  await expect.poll(order).toBe('CD');

  await phone.tap('Services');
  await phone.tap('Add a service');
  await phone.tap('Colour');
  await phone.fill('Name', 'Roots');
  await phone.fill('Price (₩)', 'a lot');
  await phone.fill('Length (minutes)', '90');
  await phone.tap('Save');
  await phone.sees('Enter a whole number.');
  await phone.fill('Price (₩)', '5만5천원');
  await phone.tap('Save');
  await phone.tap(/₩55,000/);
  await phone.fill('Price (₩)', '60,000');
  await phone.tap('Save');
  await phone.tap(/₩30,000/);
  await phone.tap('Remove from menu');
  await phone.tap('Remove');
  await phone.doesNotSee('₩30,000');
  await phone.sees('₩60,000');

  await phone.tap('View as customers do');
  await phone.tap('Edit profile');
  await phone.addPhoto('Your photo');
  await phone.fill('Bio', 'Soft colour for fine hair.');
  await phone.tap('Save');
  await phone.sees('This is how customers see your profile.');
  await phone.sees('Soft colour for fine hair.');
  await expect.poll(order).toBe('CD');
  await phone.tap('Look D');
  await phone.sees('Cut is no longer on the menu.');
});

test('a favourite shows before the server answers, and rolls back when it fails', async ({
  world,
  openPhone,
}) => {
  const {id} = await world.make.designer({displayName: 'Narae'});
  const phone = await openPhone(
    await world.make.customer(),
    `/designers/${id}`,
  );
  const heart = phone.control('Favourite Narae');
  const held = [];
  await phone.page.route('**/scraps/designer/*', route => held.push(route));
  await phone.sees('No works yet');

  await heart.click();
  await expect(heart).toBeChecked();
  await expect.poll(() => held.length).toBe(1);
  await held[0].fulfill({
    status: 503,
    json: {status: 503, code: 'server_error'},
  });
  await expect(heart).not.toBeChecked();
  await phone.sees(phone.t('problems.server_error'));
});
