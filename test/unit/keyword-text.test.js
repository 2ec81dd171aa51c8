import assert from 'node:assert/strict';
import {test} from 'node:test';
import {keywordsOf, matchesWords, queryWords} from '@gyeol/domain/keywords';
import fc from 'fast-check';
import {needleOf, textOfKeywords} from '../../server/db/keyword-text.js';

const PIECES = '김 민 지 허쉬 컷 파마 애쉬 c 컬 ash ley S 2 𠮷 é'.split(' ');

const textUpTo = maxLength =>
  fc.string({
    unit: fc.constantFrom(' ', ' ', ...PIECES),
    maxLength,
    size: 'max',
  });

test('the stored text finds a word exactly when it begins a keyword', () => {
  fc.assert(
    fc.property(
      fc.array(textUpTo(24), {maxLength: 4}),
      textUpTo(3),
      (phrases, query) => {
        const keywords = keywordsOf(phrases);
        const text = textOfKeywords(keywords);
        for (const word of queryWords(query)) {
          assert.equal(
            text.includes(needleOf(word)),
            matchesWords(keywords, [word]),
          );
        }
      },
    ),
    {seed: 3, numRuns: 2000},
  );
});

test('a Korean name is stored once, without its tails', () => {
  assert.equal(textOfKeywords(keywordsOf(['김민지'])), ' 김민지');
});
