import assert from 'node:assert/strict';
import {test} from 'node:test';
import {FORMATS} from '@gyeol/domain/format';
import {DAY, HOUR, after, before} from '@gyeol/domain/korean-time';

// Thursday 00:30 in Korea, and still Wednesday further west.
const NOW = '2027-01-13T15:30:00.000Z';

for (const [writer, values, en, ko] of [
  ['dayTime', [NOW], 'Thu 14 Jan, 00:30', '1월 14일 (목) 00:30'],
  ['longDay', ['2027-01-14'], 'Thursday 14 Jan', '1월 14일 목요일'],
  ['date', [new Date(NOW)], '14 Jan 2027', '2027년 1월 14일'],
  ['nearDayTime', [after(NOW, 23 * HOUR), NOW], 'Today 23:30', '오늘 23:30'],
  ['nearDay', ['2027-01-15', NOW], 'Tomorrow', '내일'],
  ['nearDay', ['2027-01-20', NOW], 'Wed', '수'],
  ['nearDay', ['2027-01-21', NOW], 'Thu 21 Jan', '1월 21일 (목)'],
  ['nearDay', [before(NOW, HOUR), NOW], 'Wed 13 Jan', '1월 13일 (수)'],
  [
    'timeRange',
    ['2027-01-14T14:00Z', '2027-01-14T15:00Z'],
    '23:00–24:00',
    '23:00–24:00',
  ],
  ['clock', [570], '09:30', '09:30'],
  ['duration', [90], '1 h 30 min', '1시간 30분'],
  ['duration', [120], '2 h', '2시간'],
  ['ago', [after(NOW, 5000), NOW], 'just now', '방금'],
  ['ago', [before(NOW, DAY), NOW], '1 day ago', '1일 전'],
  ['ago', [before(NOW, 42 * DAY), NOW], '6 weeks ago', '6주 전'],
  ['ago', [before(NOW, 91 * DAY), NOW], '3 months ago', '3개월 전'],
  ['won', [1_250_000], '₩1,250,000', '1,250,000원'],
]) {
  test(`${writer} writes “${en}” and “${ko}”`, () => {
    assert.equal(FORMATS.en[writer](...values), en);
    assert.equal(FORMATS.ko[writer](...values), ko);
  });
}

test('phone numbers get their hyphens back', () => {
  for (const written of [
    '02-333-0101',
    '02-3333-0101',
    '051-700-0101',
    '010-1234-5678',
    '0507-1234-5678',
    '1588-0101',
  ]) {
    assert.equal(FORMATS.ko.phone(written.replaceAll('-', '')), written);
  }
});
