import assert from 'node:assert/strict';
import {sql} from 'drizzle-orm';

// Each half hour of a live booking is one booked slot, and no other slot is booked.
// Two bookings that overlap would list a half hour twice.
export async function assertSlotsMatchBookings(db) {
  const held = await db.execute(sql`
    select designer_id, generate_series(starts_at, ends_at - interval '1 second', '30 minutes') as starts_at
    from bookings where status in ('pending', 'confirmed') order by 1, 2`);
  const booked = await db.execute(sql`
    select designer_id, starts_at from availability_slots where is_booked order by 1, 2`);
  assert.deepEqual(booked.rows, held.rows);
}
