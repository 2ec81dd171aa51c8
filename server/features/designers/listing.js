import {cheapestOf, shownRating} from '@gyeol/domain/designers';
import {pointOf} from '@gyeol/domain/distance';
import {keywordsOf, phrasesOfWork} from '@gyeol/domain/keywords';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {and, eq, getTableColumns} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {users} from '../../db/schema/accounts.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {PRICE_KINDS, listingCards, listings} from '../../db/schema/listings.js';
import {portfolioItems} from '../../db/schema/portfolio.js';
import {isShown, isVisibleDesigner} from '../../db/visibility.js';
import {lockDesigner} from './lock-designer.js';
import {readMenu} from './menu.js';

const MOST_REVIEWS_RANKED = 999_999;

function cheapestByKind(menu) {
  const offers = {};
  for (const kind of PRICE_KINDS) {
    const service = cheapestOf(
      menu.filter(({type}) => kind === 'any' || kind === type),
    );
    if (service) {
      offers[kind] = {
        id: service.id,
        price: service.price,
        durationMin: service.durationMin,
      };
    }
  }
  return offers;
}

// Gives her row of each table. `works` are as stored, in her own order.
export function buildListing(profile, menu, works) {
  const {displayName, salonName, photoId, regionCode, lat, lng, reviewCount} =
    profile;
  // Ranked as shown, so that two cards reading 4.9 stand in order of count.
  const ratingAvg = shownRating(profile.ratingAvg);
  const offers = cheapestByKind(menu);
  const listing = {
    id: profile.userId,
    regionCode,
    lat,
    lng,
    point: pointOf(profile),
    rank: -(
      Math.round(ratingAvg * 10) * (MOST_REVIEWS_RANKED + 1) +
      Math.min(reviewCount, MOST_REVIEWS_RANKED)
    ),
    ...Object.fromEntries(
      PRICE_KINDS.map(kind => [`${kind}Price`, offers[kind]?.price ?? null]),
    ),
    keywords: keywordsOf([
      displayName,
      salonName,
      ...menu.flatMap(({name, type}) => [name, TYPE_NAMES[type].en]),
      ...works.flatMap(phrasesOfWork),
    ]),
  };
  const listingCard = {
    id: profile.userId,
    card: {
      displayName,
      salonName,
      photoId,
      regionCode,
      lat,
      lng,
      ratingAvg,
      reviewCount,
      offers,
    },
    workIds: works.map(work => work.id),
    workTitles: works.map(work => work.title),
    workPhotoIds: works.map(work => work.photoIds[0]),
    workTypes: works.map(work => work.type),
    workKeywords: works.map(work => work.keywords),
  };
  return {listing, listingCard};
}

const save = (tx, table, row) =>
  tx.insert(table).values(row).onConflictDoUpdate({target: table.id, set: row});

// Call it in the transaction of any change to what search shows or filters on.
export async function refreshListing(tx, designerId) {
  await lockDesigner(tx, designerId);
  const isThisDesigner = eq(designerProfiles.userId, designerId);
  const menu = await readMenu(tx, designerId);
  await tx
    .update(designerProfiles)
    .set({priceFrom: cheapestOf(menu)?.price ?? null})
    .where(isThisDesigner);

  const [profile] = await tx
    .select({
      ...getTableColumns(designerProfiles),
      displayName: users.displayName,
    })
    .from(designerProfiles)
    .innerJoin(users, eq(users.id, designerProfiles.userId))
    .where(and(isThisDesigner, isVisibleDesigner));
  if (!profile || menu.length === 0) {
    await tx.delete(listings).where(eq(listings.id, designerId));
    return;
  }

  const works = await tx
    .select(pick(portfolioItems, 'id title type styleTags photoIds keywords'))
    .from(portfolioItems)
    .where(
      and(
        eq(portfolioItems.designerId, designerId),
        isShown(portfolioItems.moderation),
      ),
    )
    .orderBy(portfolioItems.position, portfolioItems.id);
  const {listing, listingCard} = buildListing(profile, menu, works);
  await save(tx, listings, listing);
  await save(tx, listingCards, listingCard);
}

// For a change to an account, which may or may not be a designer's.
export async function refreshListingOf(tx, {id, role}) {
  if (role === 'designer') {
    await refreshListing(tx, id);
  }
}
