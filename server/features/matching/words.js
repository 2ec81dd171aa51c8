import {and, sql} from 'drizzle-orm';
import {holds, needleOf, piecesOfNeedle} from '../../db/keyword-text.js';
import {given, prepared} from '../../db/prepared.js';

const SAMPLE_SIZE = 150;

// In one district the index has few rows to fetch, so it pays for longer.
const fewestIfCommon = area => (area === 'district' ? 24 : 6);

export function wordValues(words) {
  const needles = words.map(needleOf);
  return {
    ...Object.fromEntries(
      needles.map((needle, index) => [`word${index}`, needle]),
    ),
    pieces: needles.flatMap(piecesOfNeedle),
  };
}

// For each word of the search, whether a row's keywords have it.
export const hasEachWord = ({wordCount}) =>
  Array.from({length: wordCount}, (_, index) =>
    holds(sql`keywords`, given(`word${index}`)),
  );

// Ids are random, so the first few are a fair sample.
const findInSample = prepared((db, shape) =>
  db
    .select({found: sql`1`})
    .from(
      sql.raw(
        `(select keywords from listings order by id limit ${SAMPLE_SIZE}) as sample`,
      ),
    )
    .where(and(...hasEachWord(shape)))
    .limit(sql.raw(String(shape.enough))),
);

// Rare words are quickest found by index, and common ones by reading designers
// in order until there are enough. PostgreSQL cannot tell which is which.
export async function areWordsRare(db, {shape: {wordCount, area}, values}) {
  const enough = fewestIfCommon(area);
  return (
    wordCount > 0 &&
    (await findInSample(db, values, {wordCount, enough})).length < enough
  );
}
