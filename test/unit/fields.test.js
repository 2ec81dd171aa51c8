import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PRICE, SERVICE_FIELDS} from '@gyeol/domain/designers';
import {EMAIL, PHONE, textField} from '@gyeol/domain/fields';

const assertReads = (rule, value, spellings) =>
  spellings.forEach(typed =>
    assert.deepEqual(rule.read(typed), {value}, String(typed)),
  );
const assertRefuses = (rule, code, spellings) =>
  spellings.forEach(typed =>
    assert.equal(rule.read(typed).problem?.code, code, String(typed)),
  );

const NAME = textField({min: 1, max: 4});

test('text is trimmed and composed, and keeps its lines only where it may', () => {
  assertReads(NAME, '김 하나', [
    ' 김  하나\n',
    '김\n하나',
    '김 하나'.normalize('NFD'),
  ]);
  assertReads(textField({max: 9, multiline: true}), 'a\nb', ['a\r\nb ']);
});

test('length is counted as a person sees it', () => {
  assertReads(NAME, '👩‍👩‍👧‍👦'.repeat(4), ['👩‍👩‍👧‍👦'.repeat(4)]);
  assertRefuses(NAME, 'too_long', ['가나다라마', `a${'\u0301'.repeat(99)}`]);
});

test('text that shows nothing is empty, and what cannot be stored is refused', () => {
  assertRefuses(NAME, 'required', ['', ' \n', '\u3164', '\u200b \u200d']);
  assertRefuses(NAME, 'bad_characters', ['a\0', '\ud83d']);
});

test('a price may have commas, a won sign or wide digits', () => {
  assertReads(PRICE, 35_000, [
    35_000,
    '35,000',
    '₩35000',
    '35,000원',
    '\\35,000',
    '￦３５０００',
    ' 35 000 KRW',
  ]);
});

test('a price may be counted in 만 and 천, as it is spoken', () => {
  assertReads(PRICE, 35_000, ['3만5천원', '3만 5,000원', '3.5만', '₩3.5만원']);
  assertReads(PRICE, 150_000, ['15만원']);
  assertReads(PRICE, 11_000, ['1.1만', '만천원']);
  assertReads(PRICE, 8000, ['8천원']);
});

test('a doubtful price is refused, never guessed', () => {
  assertRefuses(PRICE, 'not_a_whole_number', [
    '35.000',
    '3,50',
    '-35000',
    '1e5',
    '0x9999',
    '$35',
    '3만5',
    '3.5만5천',
    '3만15천',
    35_000.5,
  ]);
  assertRefuses(PRICE, 'out_of_range', [999, 5_000_001]);
  assertRefuses(PRICE, 'required', ['', '원']);
});

test('a length may carry its unit', () => {
  assertReads(SERVICE_FIELDS.durationMin, 90, [
    '90',
    '90분',
    '90 min',
    '90 Minutes',
  ]);
});

test('an email’s case and padding do not matter', () => {
  assertReads(EMAIL, 'hana+x@test.example', [' Hana+X@Test.Example ']);
  assertRefuses(EMAIL, 'bad_email', [
    'hana',
    'hana@test',
    'a@test.example,b@test.example',
    '\ud83d@test.example',
  ]);
});

test('a phone number is kept as its national digits', () => {
  assertReads(PHONE, '023330101', [
    '02-333-0101',
    '(02) 333.0101',
    '+82 2 333 0101',
    '+82 (0)2-333-0101',
  ]);
  assertRefuses(PHONE, 'bad_phone', ['333-0101', 'call me']);
});
