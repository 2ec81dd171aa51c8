import {MINUTE} from '@gyeol/domain/korean-time';
import {sql} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import {holds, needleOf, piecesOfNeedle} from '../../db/keyword-text.js';
import {given} from '../../db/prepared.js';
import {listings} from '../../db/schema/listings.js';

const SAMPLE_SIZE = 150;

// In one district the index has few rows to fetch, so it pays for longer.
const fewestIfCommon = area => (area === 'district' ? 24 : 6);

export function wordValues(words) {
  const needles = words.map(needleOf);
  return {needles, pieces: needles.flatMap(piecesOfNeedle)};
}

// For each word of the search, whether a row's keywords have it.
export const hasEachWord = ({wordCount}) =>
  Array.from({length: wordCount}, (_, index) =>
    holds(
      sql`keywords`,
      sql`(${given('needles')}::text[])[${sql.raw(String(index + 1))}]`,
    ),
  );

// Ids are random, so the first few are a fair sample. An old one can make a
// search slower, and never wrong.
const samples = new LRUCache({
  ttl: MINUTE,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: db =>
    db
      .select({keywords: listings.keywords})
      .from(listings)
      .orderBy(listings.id)
      .limit(SAMPLE_SIZE),
});

// Rare words are quickest found by index, and common ones by reading designers
// in order until there are enough. PostgreSQL cannot tell which is which.
export async function areWordsRare(db, {shape, values: {needles}}) {
  if (needles.length === 0) {
    return false;
  }
  const found = (await samples.fetch(db)).filter(({keywords}) =>
    needles.every(needle => keywords.includes(needle)),
  );
  return found.length < fewestIfCommon(shape.area);
}
