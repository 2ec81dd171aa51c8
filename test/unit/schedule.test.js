import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  CLOSED_WEEK,
  breaksOf,
  isValidDayOfHours,
  isWithinHours,
  overlap,
} from '@gyeol/domain/schedule';

const onSunday = (from, to) => ({
  startsAt: `2027-01-17T${from}:00+09:00`,
  endsAt: `2027-01-17T${to}:00+09:00`,
});
const WITH_LUNCH = [
  [0, 720],
  [780, 1440],
];

test('a day’s hours are rising half hours, up to 24:00', () => {
  const invalid = [
    [[600, 600]],
    [[720, 600]],
    [[610, 720]],
    [[-30, 60]],
    [[600, 1470]],
    [
      [600, 780],
      [720, 900],
    ],
  ];
  assert.deepEqual([[], WITH_LUNCH, ...invalid].filter(isValidDayOfHours), [
    [],
    WITH_LUNCH,
  ]);
});

test('the gaps in a day are its breaks', () => {
  assert.deepEqual(breaksOf(WITH_LUNCH), [[720, 780]]);
  assert.deepEqual(breaksOf([]), []);
});

test('a visit is within hours by the Korean weekday, and never across a break', () => {
  const week = CLOSED_WEEK.with(0, WITH_LUNCH);
  assert.ok(isWithinHours(week, onSunday('00:00', '01:00')));
  assert.ok(isWithinHours(week, onSunday('23:00', '24:00')));
  assert.ok(!isWithinHours(week, onSunday('11:30', '13:30')));
});

test('times that only touch do not overlap', () => {
  assert.ok(!overlap(onSunday('10:00', '11:00'), onSunday('11:00', '12:00')));
  assert.ok(overlap(onSunday('10:00', '13:00'), onSunday('11:00', '12:00')));
});
