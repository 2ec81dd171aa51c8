import {expect, test} from '../support/browser/fixtures.js';

// Runs in the page. No answer reaches the app until answerRound() hands over
// all that it has asked for so far, so rounds count requests in a row.
function holdAnswers(apiUrl) {
  const realFetch = window.fetch;
  const held = [];
  // Chromium may start no idle period while a page has nothing to draw.
  const idle = () =>
    new Promise(resolve =>
      window.requestIdleCallback(resolve, {timeout: 1500}),
    );
  // Read on arrival, so that the app's time limit cannot end an answer that is held.
  async function readWhole(response) {
    const text = await response.text();
    response.text = async () => text;
    response.clone = () => response;
    return response;
  }
  window.fetch = (request, ...rest) => {
    const answer = realFetch(request, ...rest);
    return request.url?.startsWith(apiUrl)
      ? new Promise(resolve =>
          held.push({answer: answer.then(readWhole), resolve}),
        )
      : answer;
  };
  window.answerRound = async () => {
    await idle().then(idle);
    const round = held.splice(0);
    await Promise.all(round.map(({answer}) => answer));
    round.forEach(({answer, resolve}) => resolve(answer));
    await idle().then(idle);
  };
}

async function openWithHeldAnswers(world, openPhone, name) {
  const phone = await openPhone(await world.samplePerson(name), '/api-address');
  const {page} = phone;
  await page.addInitScript(holdAnswers, world.url);
  await phone.go('/');
  await expect(page.getByRole('tablist').last()).toBeVisible();
  const skeletons = page.getByRole('progressbar', {name: 'Loading'});
  await expect(skeletons.first()).toBeVisible();

  async function isWholeInTwoRounds() {
    await page.evaluate(() => window.answerRound().then(window.answerRound));
    await expect(skeletons).toHaveCount(0);
  }
  await isWholeInTwoRounds();
  return {
    ...phone,
    skeletons,
    async walk(...labels) {
      for (const label of labels) {
        await test.step(`${label}`, () =>
          phone.tap(label).then(isWholeInTwoRounds));
      }
    },
  };
}

// How many were drawn again since the last count: React then hands them new props.
function countRedrawn(elements) {
  window.lastProps ??= new WeakMap();
  return elements.filter(element => {
    const [, props] = Object.entries(element).find(([key]) =>
      key.startsWith('__reactProps'),
    );
    const isRedrawn = (window.lastProps.get(element) ?? props) !== props;
    window.lastProps.set(element, props);
    return isRedrawn;
  }).length;
}

test('a customer’s screens wait on two requests in a row at most, repaint from cache, and keep their lists still', async ({
  world,
  openPhone,
}) => {
  const phone = await openWithHeldAnswers(world, openPhone, 'jiwoo');
  const {page, tap, walk} = phone;
  await walk(
    /^Hush cut,/,
    'Back',
    /^Consult/,
    'My Style',
    'Hair History',
    'Scrapbook',
  );
  await walk(
    'Bookings',
    /Full colour/,
    'Back',
    'Search',
    'Seoyeon’s profile',
    /^Reviews/,
    'Book',
  );

  // From here on nothing is answered.
  for (const label of ['Back', 'Back', 'Seoyeon’s profile', /^Reviews/]) {
    await tap(label);
    await expect(phone.skeletons).toHaveCount(0);
  }
  await tap('Back');

  const cards = page.locator('article:has([aria-label$="profile"])');
  const heart = phone.control('Favourite Minjun');
  expect(await cards.count()).toBeGreaterThan(2);
  await cards.evaluateAll(countRedrawn);
  await heart.evaluateAll(countRedrawn);
  await walk('Favourite Minjun');
  await expect(heart).toBeChecked();
  expect(await heart.evaluateAll(countRedrawn)).toBe(1);
  await page.getByPlaceholder('Style, designer').pressSequentially('bob');
  expect(await cards.evaluateAll(countRedrawn)).toBe(0);
});

test('a designer’s screens wait on two requests in a row at most', async ({
  world,
  openPhone,
}) => {
  const {walk} = await openWithHeldAnswers(world, openPhone, 'seoyeon');
  await walk(/^Requests/, /^Consult/, 'Portfolio', /^Reviews/);
});
