import assert from 'node:assert/strict';
import {eventually} from '../support/production/deployment.js';

// Equal both ways: nothing acknowledged is missing, and no retry made a second.
export async function checkLedger({rows}, ledger) {
  const stored = await rows(`
    select bookings.id, status, hair_records.id as record
    from bookings left join hair_records on booking_id = bookings.id`);
  assert.equal(stored.length, ledger.bookings.size);
  assert.deepEqual(
    new Map(stored.map(({id, status}) => [id, status])),
    ledger.bookings,
  );
  assert.deepEqual(
    stored.filter(
      ({status, record}) => (status === 'completed') !== Boolean(record),
    ),
    [],
  );
  const records = new Set(stored.map(({record}) => record));
  assert.ok(ledger.records.size > 0);
  assert.deepEqual(
    [...ledger.records].filter(id => !records.has(id)),
    [],
  );
}

// A slot is booked exactly when one booking holds it.
export async function checkSlots({rows}) {
  const wrong = await rows(`
    select slot.* from availability_slots slot
    where starts_at > now() and is_booked::int <> (
      select count(*) from bookings
      where designer_id = slot.designer_id and status in ('pending', 'confirmed')
        and starts_at <= slot.starts_at and slot.starts_at < ends_at)`);
  assert.deepEqual(wrong, []);
}

export async function checkMail({rows}, ledger, mailsSent) {
  await eventually('the queue is empty', async () => {
    // A job whose worker died is freed once its lock is five minutes old. The
    // drill ages such locks, and asks for the minute's sweep now.
    await rows(`
      with aged as (
        update graphile_worker._private_jobs set locked_at = locked_at - interval '5 minutes'
        where locked_at < now() - interval '5 seconds' returning id)
      select graphile_worker.add_job('sweep') where exists (select from aged)`);
    return (await rows('select from graphile_worker.jobs')).length === 0;
  });
  const calendars = mailsSent()
    .flatMap(({attachments}) => attachments.map(({text}) => text))
    .join();
  const unmailed = [...ledger.bookings].filter(
    ([id, status]) =>
      status === 'confirmed' && !calendars.includes(`UID:${id}`),
  );
  assert.deepEqual(unmailed, []);
}
