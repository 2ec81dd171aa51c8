import assert from 'node:assert/strict';
import {test} from 'node:test';
import {keywordsOf, matchesWords, queryWords} from '@gyeol/domain/keywords';
import {STYLE_NAMES, TYPE_NAMES} from '@gyeol/domain/style-terms';
import {SYNONYMS} from '@gyeol/domain/synonyms';
import fc from 'fast-check';

const finds = ([query, ...phrases]) =>
  matchesWords(keywordsOf(phrases), queryWords(query));
const assertAllFind = searches =>
  assert.deepEqual(
    searches.filter(search => !finds(search)),
    [],
  );
const NAMES = [...Object.values(STYLE_NAMES), ...Object.values(TYPE_NAMES)];

test('every spelling of an idea finds every other', () => {
  assertAllFind(
    SYNONYMS.flatMap(group =>
      group.flatMap(query => group.map(text => [query, text])),
    ),
  );
});

test('every style and type is found in either language, spaced or not', () => {
  assertAllFind(
    NAMES.flatMap(({en, ko}) => {
      const spellings = [en, ko].flatMap(name => [
        name,
        name.replaceAll(' ', ''),
      ]);
      return spellings.flatMap(query => [
        [query, en],
        [query, ko],
      ]);
    }),
  );
});

test('a name is found at each letter while it is being typed', () => {
  const names = [
    ...NAMES.flatMap(Object.values),
    'Ashley',
    'Rosemary Hair',
    'Bobby’s',
    '김서연',
    '살롱드마레',
    '뿌리염색',
    '디지털파마',
  ];
  assertAllFind(
    names.flatMap(name =>
      [...name].map((_, index) => [name.slice(0, index + 1), name]),
    ),
  );
});

test('case, accents, order, width and a half-typed syllable do not matter', () => {
  assertAllFind([
    ['CAFE', 'Café'],
    ['perm digital', '디지털 펌'],
    ['ｐｅｒｍ', '파마'],
    ['허쉬ㅋ', '허쉬컷'],
    ['mens cut', 'Men’s cut'],
    ['남자 커트', 'Men’s cut'],
    ['서연', '김서연'],
  ]);
});

test('look-alikes are not found', () => {
  assert.deepEqual(
    [
      ['ash', 'Sasha'],
      ['men', 'Women’s cut'],
      ['ash brown', 'Ash grey', 'Choco brown'],
      ['perm cut', 'Perm'],
    ].filter(finds),
    [],
  );
});

test('whatever is typed, query words hold only letters and digits', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), query =>
      queryWords(query).every(word => /^[\p{L}\p{N}]+$/u.test(word)),
    ),
    {seed: 3, numRuns: 500},
  );
});
