import {sql} from 'drizzle-orm';
import {given, preparedRow} from '../../db/prepared.js';
import {encodeCursor} from '../../http/paging.js';
import {found} from '../../http/problems.js';
import {catalogueAt, catalogueVersion, readCatalogue} from './catalogue.js';

const MOST_RECOMMENDED = 60;

const pageOf = (list, {cursor: [start] = [0], limit}) => ({
  items: list.slice(start, start + limit),
  nextCursor:
    start + limit < list.length ? encodeCursor([start + limit]) : null,
});

export async function listStyles(ctx, {category = 'all', withVideo, ...page}) {
  const {styleLists, videoLists} = await readCatalogue(ctx);
  return pageOf((withVideo ? videoLists : styleLists)[category], page);
}

export const readStyle = async (ctx, id) =>
  found([(await readCatalogue(ctx)).byId.get(id)]);

const readBasis = preparedRow({
  version: catalogueVersion,
  profile: sql`(
    select json_build_object('gender', gender, 'length', length, 'thickness', thickness, 'volume', volume, 'curl', curl)
    from hair_profiles join users on id = user_id where user_id = ${given('userId')})`,
});

export async function recommendStyles({db}, customer, page) {
  const {version, profile} = await readBasis(db, {userId: customer.id});
  const {rank, rankings} = await catalogueAt(db, version);
  // There are only so many kinds of hair, so each is ranked once a version.
  const kindOfHair = JSON.stringify(profile);
  if (!rankings.has(kindOfHair)) {
    rankings.set(kindOfHair, rank(profile, MOST_RECOMMENDED));
  }
  const {items, nextCursor} = pageOf(rankings.get(kindOfHair), page);
  return {
    items: items.map(({style, ...ranking}) => ({...style, ...ranking})),
    nextCursor,
    profile,
  };
}
