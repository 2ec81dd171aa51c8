import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addDays,
  dayOf,
  daysBetween,
  instantAt,
  isDay,
  minuteOfDay,
  weekdayOf,
} from '@gyeol/domain/korean-time';
import fc from 'fast-check';

test('days and minutes agree with the time zone database, and lead back to the instant', () => {
  const seoul = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Seoul',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({min: 20_000_000, max: 60_000_000}), minutes => {
      const instant = new Date(minutes * 60_000);
      const [day, hour, minute] = seoul.format(instant).split(/[ :]/);
      assert.equal(dayOf(instant), day);
      assert.equal(
        minuteOfDay(instant.toISOString()),
        hour * 60 + Number(minute),
      );
      assert.deepEqual(instantAt(day, minuteOfDay(instant)), instant);
    }),
    {seed: 9},
  );
});

test('counting days crosses leap days, years and other countries’ clock changes', () => {
  for (const [from, count, to] of [
    ['2028-02-28', 2, '2028-03-01'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2027-03-13', 2, '2027-03-15'],
  ]) {
    assert.equal(addDays(from, count), to);
    assert.equal(daysBetween(from, to), count);
  }
  assert.equal(weekdayOf('2027-03-14'), 0);
});

test('only a real date is a day', () => {
  assert.deepEqual(
    [
      '2028-02-29',
      '2027-02-29',
      '2027-04-31',
      '2027-13-01',
      '2027-1-1',
      '0000-01-01',
      '',
    ].filter(isDay),
    ['2028-02-29'],
  );
});
