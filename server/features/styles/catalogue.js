// Styles are few and read on every Home screen, so each process holds them all
// and checks one version number for each request.
import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {publicPhotoUrl} from '@gyeol/domain/photos';
import {desc, isNull, sql} from 'drizzle-orm';
import {preparedRow} from '../../db/prepared.js';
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

const byCategory = all => ({
  all,
  ...Object.fromEntries(
    SERVICE_TYPES.map(type => [
      type,
      all.filter(({category}) => category === type),
    ]),
  ),
});

async function load(db) {
  const [state] = await db.select().from(catalogueState);
  const rows = await db
    .select()
    .from(styles)
    .where(isNull(styles.retiredAt))
    .orderBy(desc(styles.trendScore), styles.createdAt, styles.id);
  const trending = rows.map(presentStyle);
  const videos = trending.filter(style => style.videoUrl);
  return {
    trending,
    styleLists: byCategory(trending),
    videoLists: byCategory(videos),
    videoCategories: SERVICE_TYPES.flatMap(category => {
      const cover = videos.find(style => style.category === category);
      return cover
        ? {category, imageUrl: cover.photoUrls[1] ?? cover.imageUrl}
        : [];
    }),
    byId: new Map(trending.map(style => [style.id, style])),
    popularTerms: state?.popularTerms ?? [],
    rankings: new Map(),
  };
}

const held = new WeakMap();

export const catalogueVersion = sql`(select version from ${catalogueState})`;

export function catalogueAt(db, version) {
  if (held.get(db)?.version !== version) {
    const catalogue = load(db);
    held.set(db, {version, catalogue});
    catalogue.catch(() => held.delete(db));
  }
  return held.get(db).catalogue;
}

const readVersion = preparedRow({version: catalogueVersion});

export const readCatalogue = async ({db}) =>
  catalogueAt(db, (await readVersion(db)).version);
