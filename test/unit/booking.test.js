import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  BOOKING_STATUSES,
  TRANSITIONS,
  deadlineFor,
  mayDo,
} from '@gyeol/domain/booking';
import {DAY, HOUR, after, before} from '@gyeol/domain/korean-time';

const START = new Date('2027-01-16T14:00:00+09:00');

function choicesOf(by, status, now) {
  const booking = {
    status,
    startsAt: START,
    respondBy: START,
    steps: [{at: START}],
  };
  return Object.keys(TRANSITIONS)
    .filter(action => mayDo(action, booking, by, now))
    .join(' ');
}

for (const [status, when, sinceStart, choices] of [
  [
    'pending',
    'just before its deadline',
    -1,
    ['move cancel', 'confirm decline callOff', 'annul'],
  ],
  [
    'pending',
    'at its deadline',
    0,
    ['move cancel', 'decline callOff', 'lapse annul'],
  ],
  [
    'confirmed',
    'exactly 3 hours before',
    -3 * HOUR,
    ['move cancel', 'callOff', 'annul'],
  ],
  ['confirmed', 'under 3 hours before', 1 - 3 * HOUR, ['', 'callOff', 'annul']],
  ['confirmed', 'at its start', 0, ['', 'callOff complete noShow', 'annul']],
  ['no_show', '7 days on', 7 * DAY, ['', 'complete', '']],
  ['no_show', 'over 7 days on', 7 * DAY + 1, ['', '', '']],
]) {
  test(`each side has only its own steps for a ${status} booking ${when}`, () => {
    assert.deepEqual(
      ['customer', 'designer', 'system'].map(by =>
        choicesOf(by, status, after(START, sinceStart)),
      ),
      choices,
    );
  });
}

test('declined, cancelled and completed are final', () => {
  const left = Object.values(TRANSITIONS).flatMap(({from}) => from);
  assert.deepEqual(
    BOOKING_STATUSES.filter(status => !left.includes(status)),
    ['declined', 'cancelled', 'completed'],
  );
});

test('the deadline is 24 hours on or the start, whichever is first', () => {
  assert.deepEqual(
    deadlineFor(START, before(START, 25 * HOUR)),
    before(START, HOUR),
  );
  assert.deepEqual(deadlineFor(START, before(START, 2 * HOUR)), START);
});
