// Two production servers under a steady load of bookings, and a ledger of what
// they acknowledged. A drill breaks something, and then checks the ledger.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {addDays, dayOf} from '@gyeol/domain/korean-time';
import {everyDay} from '../support/factories.js';
import {eventually, startDeployment} from '../support/production/deployment.js';
import {checkLedger, checkMail, checkSlots} from './checks.js';

export const BOUNDED = {timeout: 240_000};

const DESIGNERS = 4;
// Two customers to a designer go after the same times, so they race.
const CUSTOMERS = 2 * DESIGNERS;
const HOURS_A_DAY = 20;
const MOST_VISITS = 25 * HOURS_A_DAY;

const timeOf = visit =>
  `${addDays(dayOf(new Date()), 3 + Math.floor(visit / HOURS_A_DAY))}T${String(visit % HOURS_A_DAY).padStart(2, '0')}:00:00+09:00`;

// Production's clock cannot be moved, so the visit and its slots are instead.
const MOVE_INTO_THE_PAST = `
  with moved as (
    update bookings set starts_at = starts_at - $2::interval, ends_at = ends_at - $2::interval, remind_at = null
    where id = $1 and starts_at > now() returning *)
  update availability_slots slot
  set starts_at = slot.starts_at - $2::interval, ends_at = slot.ends_at - $2::interval
  from moved
  where slot.designer_id = moved.designer_id
    and slot.starts_at - $2::interval >= moved.starts_at and slot.starts_at - $2::interval < moved.ends_at`;

export async function startSalonDay(t, settings) {
  const deployment = await startDeployment();
  const ledger = {bookings: new Map(), records: new Set(), unanswered: 0};
  let isOpen = true;
  let isOver = false;
  let turn = 0;
  t.after(() => {
    isOver = true;
    return deployment.destroy();
  });
  const startServer = () => deployment.startServer(settings);
  const servers = await Promise.all([startServer(), startServer()]);
  const make = deployment.factoriesOn(servers[0]);

  // As a phone behind a proxy does: whatever got no answer is sent again.
  const post = (person, ...request) =>
    eventually(`${request[0]} is answered`, async () => {
      assert.ok(!isOver, 'the drill has ended');
      const answer = await servers[turn++ % servers.length]
        .as(person)
        .send('POST', ...request)
        .catch(() => ({status: 502}));
      ledger.unanswered += answer.status >= 500 ? 1 : 0;
      return answer.status < 500 && answer.status !== 429 && answer;
    });

  // A conflict means that an earlier try got through, though its answer was lost.
  async function step(person, id, action, status) {
    const answer = await post(person, `/bookings/${id}/${action}`, {});
    assert.ok([200, 409].includes(answer.status), JSON.stringify(answer.body));
    ledger.bookings.set(id, status);
    if (answer.body.recordId) {
      ledger.records.add(answer.body.recordId);
    }
  }

  async function visitOnce(customer, designer, visit) {
    const {status, body} = await post(
      customer,
      '/bookings',
      {
        designerId: designer.id,
        serviceIds: [designer.services[0].id],
        startsAt: timeOf(visit),
      },
      {'idempotency-key': randomUUID()},
    );
    if (body.code === 'slot_taken') {
      return;
    }
    assert.equal(status, 201, JSON.stringify(body));
    await step(designer, body.id, 'confirm', 'confirmed');
    if (visit % 3 === 1) {
      await step(customer, body.id, 'cancel', 'cancelled');
    } else if (visit % 3 === 2) {
      await eventually('the visit has begun', () =>
        deployment
          .rows(MOVE_INTO_THE_PAST, [body.id, `${customer.daysBack} days`])
          .catch(() => isOver),
      );
      await step(designer, body.id, 'complete', 'completed');
    }
  }

  const several = (length, create) => Promise.all(Array.from({length}, create));
  const designers = await several(DESIGNERS, () =>
    make.designer({week: everyDay([0, HOURS_A_DAY * 60])}),
  );
  const load = several(CUSTOMERS, async (_, index) => {
    const customer = {...(await make.customer()), daysBack: 40 * (index + 1)};
    for (let visit = 0; isOpen && visit < MOST_VISITS; visit++) {
      await visitOnce(customer, designers[index % DESIGNERS], visit);
    }
  });

  return {
    ...deployment,
    make,
    servers,
    startServer,
    ledger,

    afterMoreBookings(count) {
      const target = ledger.bookings.size + count;
      return Promise.race([
        load,
        eventually(
          `${count} more bookings are made`,
          () => isOver || ledger.bookings.size >= target,
        ),
      ]);
    },

    async stopLoad() {
      isOpen = false;
      await load;
    },

    async checkNothingIsLost(mailsSent = deployment.mailbox.list) {
      await checkLedger(deployment, ledger);
      await checkSlots(deployment);
      await checkMail(deployment, ledger, mailsSent);
      t.diagnostic(
        `${ledger.bookings.size} bookings, ${ledger.records.size} records, ${mailsSent().length} mails, ${ledger.unanswered} requests sent again`,
      );
      for (const server of servers) {
        assert.deepEqual(await server.as().get('/health'), {status: 'ok'});
        assert.equal(await server.stop(), 0, server.lines.slice(-5).join('\n'));
      }
    },
  };
}
