import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  canStartAt,
  endOfVisit,
  firstFreeTime,
  slotAt,
} from '@gyeol/domain/free-time';
import {HOUR, WEEK, before} from '@gyeol/domain/korean-time';
import {CLOSED_WEEK} from '@gyeol/domain/schedule';

const monday = time => new Date(`2027-01-18T${time}:00+09:00`);
const NOW = before(monday('00:00'), HOUR);
const DIARY = {
  week: CLOSED_WEEK.with(1, [
    [480, 720],
    [780, 1440],
  ]),
  busy: [[slotAt(monday('15:00')), slotAt(monday('16:00'))]],
};

test('a visit fits between opening, breaks, other visits and closing', () => {
  const fitting = ['08:00', '11:00', '13:00', '14:00', '16:00', '23:00'];
  const others = [
    '07:30',
    '08:15',
    '11:30',
    '12:30',
    '14:30',
    '15:30',
    '23:30',
  ];
  assert.deepEqual(
    [...fitting, ...others].filter(time =>
      canStartAt(DIARY, monday(time), 60, NOW),
    ),
    fitting,
  );
});

test('a start is from exactly 60 minutes to exactly 12 weeks ahead', () => {
  const start = monday('10:00');
  assert.deepEqual(
    [HOUR - 1, HOUR, 12 * WEEK, 12 * WEEK + 1].map(ahead =>
      canStartAt(DIARY, start, 30, before(start, ahead)),
    ),
    [false, true, true, false],
  );
});

test('a visit takes whole half hours', () => {
  assert.deepEqual(endOfVisit(monday('10:00'), 61), monday('11:30'));
});

test('the first free time is the first that is long enough, if any is', () => {
  const first = minutes =>
    firstFreeTime(DIARY, {
      from: '2027-01-17',
      to: '2027-01-23',
      minutes,
      now: NOW,
    });
  assert.deepEqual([240, 241, 481].map(first), [
    monday('08:00'),
    monday('16:00'),
    null,
  ]);
});
