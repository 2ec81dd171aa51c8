import {expect, test} from '../support/browser/fixtures.js';
import {breakApi} from '../support/browser/outage.js';
import {customerWithDueVisit} from '../support/due-visit.js';

const article = ({page}, name) =>
  page.getByRole('article', {name, exact: true});

test('Home leads to her visit, a search and a style, and one failing section leaves the others', async ({
  world,
  openPhone,
}) => {
  const jiwoo = await world.samplePerson('jiwoo');
  const {
    items: [best],
  } = await jiwoo.get('/styles/recommended');
  const {
    items: [trending],
  } = await jiwoo.get('/styles');
  const phone = await openPhone(jiwoo, '/api-address');
  const {page, tap, sees} = phone;
  const mend = await breakApi(phone, world, 'unreachable', /recommended/);
  await phone.go('/');
  await sees('We can’t reach Gyeol');
  await expect(phone.control('Care videos')).toBeVisible();
  await expect(article(phone, trending.title)).toBeVisible();
  await phone.doesNotSee('You’re offline');
  await mend();
  await tap('Retry');
  await expect(article(phone, best.title).first()).toContainText(
    /Best match.*Suits medium length \+3/,
  );

  await phone.text('Next appointment').click();
  await expect(page).toHaveURL(/bookings\/.+/);
  await tap('Back');
  await page.getByRole('group').getByText('Tassel cut').click();
  await expect(page.getByPlaceholder('Style, designer')).toHaveValue(
    'Tassel cut',
  );
  await tap('Home');
  await phone.text('Style, designer or salon').click();
  await expect(page.getByPlaceholder('Style, designer')).toBeFocused();
  await tap('Home');

  await tap(trending.title);
  await sees('Who it suits');
  await tap('Share');
  await expect
    .poll(() => phone.deviceCalls.join())
    .toContain(`gyeol://styles/${trending.id}`);
  await tap('Save to lookbook');
  await sees('In your lookbook');
  expect((await jiwoo.get('/lookbook')).items[0].styleId).toBe(trending.id);
  await tap(/’s profile$/);
  await expect(page).toHaveURL(/designers\/.+/);
});

test('without a hair profile Home offers trends and a prompt, and a due visit can be booked again', async ({
  world,
  openPhone,
}) => {
  const {customer, designer} = await customerWithDueVisit(world);
  const phone = await openPhone(customer);
  await expect(phone.page.getByRole('article').first()).toContainText(
    'Trending now',
  );
  await phone.text('Complete your hair profile').click();
  await phone.tap(/^Fine/);
  await phone.tap('Save');
  await phone.sees('Suits fine hair');
  await phone.doesNotSee('Complete your hair profile');
  await phone.sees(`${designer.displayName} is free`);
  await phone.tap('Book again');
  await expect(phone.page).toHaveURL(RegExp(`designers/${designer.id}/book`));
});

test('a video recovers from an error, plays, seeks, is saved and scrapped, and stops when left', async ({
  world,
  openPhone,
}) => {
  const customer = await world.make.customer();
  const {
    items: [first, second],
  } = await customer.get('/styles?category=cut&withVideo=true');
  const phone = await openPhone(customer);
  const {page, tap, sees} = phone;
  const video = page.locator('video');
  const playedShare = () =>
    video.evaluate(({currentTime, duration}) => currentTime / duration);
  const mend = await breakApi(phone, world, 'unreachable', /^\/videos/);
  await tap('Cut videos');
  await tap(first.title);
  await sees('The video won’t play');
  await mend();
  await tap('Retry');
  await sees(/^0:0[1-9] \//);
  expect(
    await video.evaluate(
      shown => shown.getVideoPlaybackQuality().totalVideoFrames,
    ),
  ).toBeGreaterThan(1);

  await tap('Pause');
  await expect(video).toHaveJSProperty('paused', true);
  const bar = page.getByRole('slider', {name: 'Seek'});
  const {width} = await bar.boundingBox();
  for (const share of [0.8, 0.2]) {
    await bar.click({position: {x: width * share, y: 22}});
    await expect.poll(playedShare).toBeCloseTo(share, 1);
  }
  await tap('Unmute');
  await expect(video).toHaveJSProperty('muted', false);

  await tap('Next video');
  await expect(video).toHaveAttribute('src', world.url + second.videoUrl);
  await expect(video).toHaveJSProperty('paused', false);
  await expect(video).toHaveJSProperty('muted', false);
  await tap('Scrap');
  await tap('Save to lookbook');
  await sees('In your lookbook');
  await tap('See the style');
  await expect(video).toHaveJSProperty('paused', true);
  await tap('Back');
  await expect(video).toHaveJSProperty('paused', false);
  await tap('Back');
  await expect(video).toHaveCount(0);

  await tap('Back');
  await tap('My Style');
  await expect(article(phone, second.title)).toBeVisible();
  await tap('Scrapbook');
  await tap('Videos');
  await tap(`Delete ${second.title}`);
  await tap('Delete');
  await sees('Keep videos to watch again');
});
