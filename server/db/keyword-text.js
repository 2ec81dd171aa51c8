// Keywords are stored as one short text, so that thousands of rows can be
// checked in a millisecond. No text search parser is involved, so it works
// alike under every database locale.
import {isKorean} from '@gyeol/domain/keywords';
import {sql} from 'drizzle-orm';
import {customType} from 'drizzle-orm/pg-core';

// A Korean word may begin at any syllable, so the tails of a keyword add nothing.
export function textOfKeywords(keywords) {
  const tails = new Set(keywords.map(keyword => keyword.slice(1)));
  return keywords
    .filter(keyword => !(isKorean(keyword) && tails.has(keyword)))
    .sort()
    .filter((keyword, index, kept) => !kept[index + 1]?.startsWith(keyword))
    .map(keyword => ` ${keyword}`)
    .join('');
}

// The text holds this exactly when the word begins one of its keywords.
export const needleOf = word => (isKorean(word) ? word : ` ${word}`);

export const keywordText = customType({
  dataType: () => 'text',
  toDriver: textOfKeywords,
});

export const holds = (text, needle) => sql`strpos(${text}, ${needle}) > 0`;

// For an index: each character, each pair of neighbours (ab gives a, ab and b)
// and, since pairs of Latin letters tell little, each keyword's first three.
export const piecesOfKeywords = sql`string_to_array(regexp_replace(keywords, '.', '\\&|\\&|\\&', 'g') || regexp_replace(keywords, '( [^ ]{1,3})[^ ]*', '|\\1', 'g'), '|')`;

// A text that holds the needle has all of these among its pieces.
export function piecesOfNeedle(needle) {
  const characters = [...needle];
  const pairs = characters
    .slice(1)
    .map((second, index) => characters[index] + second);
  return pairs.length === 0
    ? characters
    : [...pairs, ...(needle.match(/^ .../u) ?? [])];
}
