import {MINUTE} from '@gyeol/domain/korean-time';
import {portfolioItems} from '../../server/db/schema/portfolio.js';
import {reviews} from '../../server/db/schema/reviews.js';
import {changeDesigner} from '../../server/features/designers/change-designer.js';
import {refreshSummary} from '../../server/features/reviews/summary.js';
import {expect, test} from '../support/browser/fixtures.js';
import {CUT, PERM} from '../support/factories.js';
import {MINUTES_A_DAY, UNDER_19} from '../support/visits.js';

test.use({hasSampleData: false});

async function giveReviews({ctx: {db, clock}}, {id: designerId}, written) {
  await db.insert(reviews).values(
    written.map((review, index) => ({
      designerId,
      serviceNames: 'Cut',
      serviceTypes: ['cut'],
      visitNumber: 1,
      createdAt: new Date(clock.now() - (index + 1) * MINUTE),
      ...review,
    })),
  );
  await changeDesigner(db, designerId, tx => refreshSummary(tx, designerId));
}

test('reviews are summed up, sorted and filtered, and her own is edited for 30 days or deleted for good', async ({
  world,
  openPhone,
}) => {
  const narae = await world.make.designer({menu: [CUT, PERM]});
  const harin = await world.make.customer({displayName: 'Harin', ...UNDER_19});
  await harin.put('/me/hair-profile', {thickness: 'fine', curl: 'wavy'});
  const visit = await world.make.visit(harin, narae);
  await harin.post(`/bookings/${visit.id}/review`, {
    rating: 3,
    text: 'Said A',
    showTraits: true,
  });
  await giveReviews(world, narae, [
    {rating: 5, text: 'Said B', keywords: ['on_time']},
    {rating: 1, text: 'Said C', serviceTypes: ['perm']},
  ]);
  const phone = await openPhone(harin, `/designers/${narae.id}`);
  const seesInOrder = letters =>
    expect(phone.text(/^Said /)).toHaveText(
      [...letters].map(letter => `Said ${letter}`),
    );

  await phone.tap(/3 reviews/);
  await seesInOrder('ABC');
  await phone.sees('4.0Cut (2)');
  await phone.sees('On time1');
  await phone.tap('Newest');
  await phone.tap('Lowest');
  await seesInOrder('CAB');
  await phone.tap('Lowest');
  await phone.tap('Highest');
  await phone.tap('Cut');
  await seesInOrder('BA');
  await phone.tap('Hair like mine');
  await seesInOrder('A');
  await phone.tap('With photos');
  await phone.sees('No reviews match');
  await phone.tap('Show all');

  await phone.tap('More: Review by Harin');
  await phone.tap('Edit');
  await phone.sees('Under 19, reviews have no photos.');
  await phone.tap('5 stars');
  await phone.fill('Your review', 'Said D');
  await phone.tap('Save');
  await seesInOrder('DBC');
  await phone.sees('edited');
  await phone.sees('5.0Cut (2)');

  await world.ctx.clock.advance(20 * MINUTES_A_DAY);
  await harin.get('/me');
  await world.ctx.clock.advance(11 * MINUTES_A_DAY);
  await phone.go(`/bookings/${visit.id}`);
  await phone.tap('See your review');
  await phone.tap('More: Review by Harin');
  await expect(phone.control('Delete')).toBeVisible();
  await expect(phone.control('Edit')).toHaveCount(0);
  await phone.tap('Delete');
  await phone.within('dialog', 'Delete your review?').tap('Delete');
  await phone.sees('Open the hair record');
  await expect(phone.control(/review/)).toHaveCount(0);
});

test('a profile with 500 works and 5,000 reviews scrolls with a bounded number of rows mounted', async ({
  world,
  openPhone,
}) => {
  const {db} = world.ctx;
  const narae = await world.make.designer();
  await world.make.work(narae, {title: 'Work 1'});
  const [first] = await db.select().from(portfolioItems);
  await db.insert(portfolioItems).values(
    Array.from({length: 499}, (_, index) => ({
      ...first,
      id: undefined,
      keywords: [],
      title: `Work ${index + 2}`,
      position: first.position + index + 1,
    })),
  );
  await giveReviews(
    world,
    narae,
    Array.from({length: 5000}, (_, index) => ({
      rating: 5,
      text: `Visit ${index + 1}`,
    })),
  );
  const phone = await openPhone(
    await world.make.customer(),
    `/designers/${narae.id}`,
  );
  const {page} = phone;

  // Scrolls until one of `items` has the number `goal`, and gives the most mounted at once.
  async function mostMountedUntil(goal, items) {
    let most = 0;
    async function scrollOn() {
      // Not by wheel: a stream of those starves the idle callbacks that draw rows.
      await items.last().evaluate(item => item.scrollIntoView());
      const numbers = await items.evaluateAll(all =>
        all.map(item =>
          Number((item.ariaLabel ?? item.textContent).split(' ')[1]),
        ),
      );
      most = Math.max(most, numbers.length);
      return Math.max(...numbers);
    }
    await expect
      .poll(scrollOn, {intervals: [50], timeout: 60_000})
      .toBeGreaterThanOrEqual(goal);
    return most;
  }

  await phone.sees('Portfolio 500');
  const works = await mostMountedUntil(
    240,
    page.locator('[aria-label^="Work "]'),
  );
  await phone.tap('Reviews 5,000');
  await expect(phone.text('5,000 visits')).toBeInViewport();
  const rows = await mostMountedUntil(160, page.getByText(/^Visit \d+$/));
  expect(works).toBeLessThan(160);
  expect(rows).toBeLessThan(100);
});
