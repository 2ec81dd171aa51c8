import {expect, test as base} from '../support/browser/fixtures.js';
import {createClient} from '../support/client.js';
import {firstAnswerOf, say, startExchange} from '../support/consulting.js';
import {startWorld} from '../support/world.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
  async world({}, use) {
    let running = await startWorld();
    const {databaseUrl, url, ctx} = running;
    async function restartOn(port) {
      await running.close();
      running = await startWorld({databaseUrl, clock: ctx.clock, port});
      return running;
    }
    await use({
      ...running,
      // The same data on another port, where the phone cannot follow.
      leave: () => restartOn(0),
      comeBack: () => restartOn(Number(new URL(url).port)),
    });
    await running.destroy();
  },
});

test('a thread heals after the server restarts, and shows nothing twice', async ({
  world,
  openPhone,
}) => {
  const {customer, designer, question, reply} = await startExchange(world);
  await say(designer, reply, 'Before the restart');
  const phone = await openPhone(customer, `/consultations/${question.id}`);
  await phone.fill(`Reply to ${designer.displayName}`, 'Typed all along');

  const elsewhere = await world.leave();
  await say(
    createClient(elsewhere.url, designer.token),
    reply,
    'While it was away',
  );
  await phone.control('Send').click({force: true});
  await phone.sees('You’re offline');

  await world.comeBack();
  await phone.sees('While it was away');
  await say(designer, reply, 'After the restart');
  await phone.sees('After the restart');
  await phone.tap('Send');
  await expect(phone.page.getByRole('textbox')).toHaveValue('');

  const texts = [
    'Before the restart',
    'While it was away',
    'After the restart',
    'Typed all along',
  ];
  for (const text of texts) {
    await expect(phone.text(text)).toHaveCount(1);
  }
  const {messages} = await firstAnswerOf(customer, question);
  expect(messages.map(({text}) => text)).toEqual(texts);
});
