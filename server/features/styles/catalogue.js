// Styles are few and read on every Home screen, so each process holds them all
// and checks one version number for each request.
import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {publicPhotoUrl} from '@gyeol/domain/photos';
import {rankerOf} from '@gyeol/domain/recommend';
import {desc, isNull, sql} from 'drizzle-orm';
import {preparedQuery, preparedRow} from '../../db/prepared.js';
import {catalogueState, styles} from '../../db/schema/styles.js';

export const presentStyle = ({photoIds, videoId, ...style}) => ({
  ...style,
  imageUrl: publicPhotoUrl(photoIds[0]),
  photoUrls: photoIds.map(publicPhotoUrl),
  videoUrl: videoId && `/videos/${videoId}`,
});

export const markCatalogueChanged = (tx, changes = {}) =>
  tx
    .insert(catalogueState)
    .values(changes)
    .onConflictDoUpdate({
      target: catalogueState.id,
      set: {...changes, version: sql`${catalogueState.version} + 1`},
    });

const byId = list => new Map(list.map(style => [style.id, style]));

const byCategory = all => ({
  all,
  ...Object.fromEntries(
    SERVICE_TYPES.map(type => [
      type,
      all.filter(({category}) => category === type),
    ]),
  ),
});

// xmin is the transaction that last wrote a row, so it moves with every change.
const readRevisions = preparedQuery(db =>
  db
    .select({id: styles.id, revision: sql`xmin`})
    .from(styles)
    .where(isNull(styles.retiredAt))
    .orderBy(desc(styles.trendScore), styles.createdAt, styles.id),
);

const readRows = preparedQuery((db, ids) =>
  db
    .select()
    .from(styles)
    .where(sql`${styles.id} = any(${ids}::uuid[])`),
);

const NOTHING_HELD = {revisions: new Map(), byId: new Map()};

// A few scores move each minute, so only the styles that changed are read again.
async function readTrending(db, previous) {
  const listed = await readRevisions(db);
  const changedIds = listed
    .filter(({id, revision}) => previous.revisions.get(id) !== revision)
    .map(({id}) => id);
  const changed = byId((await readRows(db, changedIds)).map(presentStyle));
  return {
    revisions: new Map(listed.map(({id, revision}) => [id, revision])),
    trending: listed.map(({id}) => changed.get(id) ?? previous.byId.get(id)),
  };
}

async function load(db, previous = NOTHING_HELD) {
  const [state] = await db.select().from(catalogueState);
  const {revisions, trending} = await readTrending(db, await previous);
  const videos = trending.filter(style => style.videoUrl);
  return {
    revisions,
    styleLists: byCategory(trending),
    videoLists: byCategory(videos),
    videoCategories: SERVICE_TYPES.flatMap(category => {
      const cover = videos.find(style => style.category === category);
      return cover
        ? {category, imageUrl: cover.photoUrls[1] ?? cover.imageUrl}
        : [];
    }),
    byId: byId(trending),
    popularTerms: state?.popularTerms ?? [],
    rank: rankerOf(trending),
    rankings: new Map(),
  };
}

const held = new WeakMap();

export const catalogueVersion = sql`(select version from ${catalogueState})`;

export function catalogueAt(db, version) {
  if (held.get(db)?.version !== version) {
    const catalogue = load(db, held.get(db)?.catalogue);
    held.set(db, {version, catalogue});
    catalogue.catch(() => held.delete(db));
  }
  return held.get(db).catalogue;
}

const readVersion = preparedRow({version: catalogueVersion});

export const readCatalogue = async ({db}) =>
  catalogueAt(db, (await readVersion(db)).version);
