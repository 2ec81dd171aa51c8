import {isDeepStrictEqual} from 'node:util';
import {queryWords} from '@gyeol/domain/keywords';
import {DAY, before} from '@gyeol/domain/korean-time';
import {STYLE_NAMES, TYPE_NAMES} from '@gyeol/domain/style-terms';
import {count, desc, gte, lt, sql} from 'drizzle-orm';
import {inTransaction} from '../../db/connect.js';
import {
  catalogueState,
  searchedTerms,
  styleInterest,
} from '../../db/schema/styles.js';
import {countDesigners} from '../matching/search-designers.js';
import {readStyle} from './browse-styles.js';
import {markCatalogueChanged, readCatalogue} from './catalogue.js';

const RECENT = 14 * DAY;
const SAVE_POINTS = 3;
const FEWEST_SEARCHERS = 5;
const TERMS_SHOWN = 8;

export const noteInterest = (db, userId, styleId, interest) =>
  db
    .insert(styleInterest)
    .values({userId, styleId, ...interest})
    .onConflictDoUpdate({
      target: [styleInterest.userId, styleInterest.styleId],
      set: interest,
    });

export async function noteView(ctx, user, styleId) {
  await readStyle(ctx, styleId);
  await noteInterest(ctx.db, user.id, styleId, {viewedAt: ctx.clock.now()});
}

const meaningOf = text => queryWords(text).sort().join(' ');

export async function noteSearch(ctx, user, q) {
  // A blank search finds everyone, and is no term.
  const meaning = meaningOf(q);
  if (meaning && (await countDesigners(ctx, {q})).total > 0) {
    const row = {
      userId: user.id,
      meaning,
      typed: q,
      searchedAt: ctx.clock.now(),
    };
    await ctx.db
      .insert(searchedTerms)
      .values(row)
      .onConflictDoUpdate({
        target: [searchedTerms.userId, searchedTerms.meaning],
        set: row,
      });
  }
}

const KNOWN_NAMES = new Map(
  Object.values({...TYPE_NAMES, ...STYLE_NAMES}).map(names => [
    meaningOf(names.ko),
    names,
  ]),
);

async function findPopularTerms(tx) {
  const rows = await tx
    .select({
      meaning: searchedTerms.meaning,
      typed: sql`mode() within group (order by typed)`,
    })
    .from(searchedTerms)
    .groupBy(searchedTerms.meaning)
    .having(gte(count(), FEWEST_SEARCHERS))
    .orderBy(desc(count()), searchedTerms.meaning)
    .limit(TERMS_SHOWN);
  return rows.map(
    ({meaning, typed}) => KNOWN_NAMES.get(meaning) ?? {en: typed, ko: typed},
  );
}

// Each person counts once for a style: as a save if she saved it, else as a view.
const rescore = (tx, since) =>
  tx.execute(sql`
    update styles set trend_score = fresh.score
    from (
      select styles.id, coalesce(sum(case when saved_at >= ${since} then ${SAVE_POINTS} when user_id is not null then 1 end), 0) as score
      from styles left join style_interest on style_id = styles.id group by styles.id
    ) as fresh
    where styles.id = fresh.id and trend_score <> fresh.score`);

export const computeTrends = ({db, clock}) =>
  inTransaction(db, async tx => {
    const since = before(clock.now(), RECENT);
    await tx.delete(searchedTerms).where(lt(searchedTerms.searchedAt, since));
    await tx
      .delete(styleInterest)
      .where(sql`greatest(viewed_at, saved_at) < ${since}`);
    const {rowCount} = await rescore(tx, since);
    const popularTerms = await findPopularTerms(tx);
    const [state] = await tx.select().from(catalogueState);
    if (rowCount > 0 || !isDeepStrictEqual(popularTerms, state?.popularTerms)) {
      await markCatalogueChanged(tx, {popularTerms});
    }
  });

export async function listPopularTerms(ctx) {
  const {popularTerms} = await readCatalogue(ctx);
  const isPopular = popularTerms.length > 0;
  return {
    items: isPopular
      ? popularTerms
      : Object.values(STYLE_NAMES).slice(0, TERMS_SHOWN),
    nextCursor: null,
    isPopular,
  };
}
