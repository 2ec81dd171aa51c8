// Search matches when each word of the query begins one of a text's keywords.
import {STYLE_NAMES, TYPE_NAMES} from './style-terms.js';
import {SYNONYMS} from './synonyms.js';

const LONGEST_KEYWORD = 20;
const MOST_QUERY_WORDS = 8;

const STANDARD_SPELLING = new Map(
  SYNONYMS.flatMap(group => group.map(word => [word, group[0]])),
);

const KNOWN_WORD = new RegExp(
  `(${[...STANDARD_SPELLING.keys()].sort((a, b) => b.length - a.length).join('|')})`,
);

export const isKorean = word => /^[가-힣]/.test(word);

// Between syllables, a Korean keyboard shows a lone letter: 염, 염ㅅ, 염색.
const LONE_LETTERS = /[\u1100-\u11ff]/g;

const typedWords = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .normalize('NFC')
    .replace(LONE_LETTERS, '')
    .toLowerCase()
    .replace(/[가-힣]+/g, ' $& ')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const piecesOf = word => word.split(KNOWN_WORD).filter(Boolean);

// Korean runs its words together, so known ones are picked out anywhere. An
// English word splits only if wholly known: "hushcut" does, "Sasha" does not.
function standardise(word) {
  const pieces = piecesOf(word);
  return isKorean(word) || pieces.every(piece => STANDARD_SPELLING.has(piece))
    ? pieces.map(piece => STANDARD_SPELLING.get(piece) ?? piece)
    : [word];
}

const standardWords = text => typedWords(text).flatMap(standardise);

const clip = word => [...word].slice(0, LONGEST_KEYWORD).join('');

// The text without spaces, from each word and each Korean syllable onwards.
function tailsOf(words) {
  const starts = words.flatMap(word => (isKorean(word) ? [...word] : word));
  return starts.map((_, index) => clip(starts.slice(index).join('')));
}

function keywordsOfPhrase(phrase) {
  const typed = typedWords(phrase);
  // A query for "ash" is respelt, and must still find Ashley.
  const knownBeginnings = typed
    .map(word => STANDARD_SPELLING.get(piecesOf(word)[0]))
    .filter(Boolean);
  return [
    ...tailsOf(typed),
    ...tailsOf(typed.flatMap(standardise)),
    ...knownBeginnings,
  ];
}

export const keywordsOf = phrases => [
  ...new Set([...new Set(phrases)].flatMap(keywordsOfPhrase)),
];

export const phrasesOfWork = ({title, type, styleTags}) => [
  title,
  ...[TYPE_NAMES[type], ...styleTags.map(tag => STYLE_NAMES[tag])].flatMap(
    Object.values,
  ),
];

const STYLE_PHRASES = Object.values(STYLE_NAMES).flatMap(({en, ko}) =>
  [en, ko].map(name => [
    standardWords(name).join(' '),
    standardWords(ko).join(''),
  ]),
);

// A style's name stays one word: "ash brown" is not ash grey plus choco brown.
export function queryWords(query) {
  const spaced = STYLE_PHRASES.reduce(
    (text, [phrase, word]) => text.replace(` ${phrase} `, ` ${word} `),
    ` ${standardWords(query).join(' ')} `,
  );
  return [...new Set(spaced.split(' ').filter(Boolean).map(clip))].slice(
    0,
    MOST_QUERY_WORDS,
  );
}

export const matchesWords = (keywords, words) =>
  words.every(word => keywords.some(keyword => keyword.startsWith(word)));
