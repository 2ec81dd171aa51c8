import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isValidDayOfHours} from '@gyeol/domain/schedule';
import {
  withAnotherBreak,
  withBreak,
  withOpening,
  withoutBreak,
} from '../../src/screens/Schedule/edit-hours.js';
import {spanToBlock} from '../../src/screens/Schedule/lay-out-day.js';

const minutes = hours => hours.map(hour => hour * 60);
const day = (...ranges) => ranges.map(minutes);
const WITH_LUNCH = day([10, 13], [14, 20]);

test('opening after a break, or closing before it, drops the break', () => {
  assert.deepEqual(withOpening(WITH_LUNCH, minutes([15, 24])), day([15, 24]));
  assert.deepEqual(withOpening(WITH_LUNCH, minutes([9, 13])), day([9, 13]));
  assert.deepEqual(
    withOpening(WITH_LUNCH, minutes([9, 24])),
    day([9, 13], [14, 24]),
  );
});

test('a break moves in one step, stops short of closing, and joins one that it meets', () => {
  assert.deepEqual(
    withBreak(WITH_LUNCH, 0, minutes([15, 16])),
    day([10, 15], [16, 20]),
  );
  assert.deepEqual(
    withBreak(WITH_LUNCH, 0, minutes([19, 20])),
    day([10, 19], [19.5, 20]),
  );
  assert.deepEqual(
    withBreak(day([10, 13], [14, 17], [18, 20]), 0, minutes([16, 17])),
    day([10, 16], [18, 20]),
  );
  assert.deepEqual(withoutBreak(WITH_LUNCH, 0), day([10, 20]));
});

test('breaks can be added only while the day stays valid', () => {
  for (let closes = 10.5; closes <= 24; closes += 0.5) {
    for (
      let ranges = day([10, closes]);
      ranges;
      ranges = withAnotherBreak(ranges)
    ) {
      assert.ok(isValidDayOfHours(ranges), JSON.stringify(ranges));
    }
  }
});

test('the time offered for blocking is the next free hour, or the half of it that is free', () => {
  const free = minutes([10, 12, 12.5]);
  assert.deepEqual(spanToBlock(free, 600), minutes([10, 10.5]));
  assert.deepEqual(spanToBlock(free, 630), minutes([12, 13]));
  assert.deepEqual(spanToBlock(free, 1410), minutes([23.5, 24]));
});
