import {publicPhotoUrl, withPhotoUrl} from '@gyeol/domain/photos';
import {and, eq, ne} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {pagedList} from '../../db/paged-list.js';
import {given, prepared} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {designerProfiles, services} from '../../db/schema/designers.js';
import {portfolioItems as works} from '../../db/schema/portfolio.js';
import {isShown, isVisibleDesigner} from '../../db/visibility.js';
import {found} from '../../http/problems.js';
import {
  checkMayPreview,
  isOnOpenProfile,
  readOnProfile,
} from '../designers/profile-access.js';
import {findReviewOfVisit} from '../reviews/read-reviews.js';

const TILE = pick(
  works,
  'id designerId title type styleTags photoIds position moderation verifiedBookingId createdAt',
);

const presentTile = ({photoIds, verifiedBookingId, ...work}) =>
  Object.assign(work, {
    imageUrl: publicPhotoUrl(photoIds[0]),
    isVerified: verifiedBookingId !== null,
  });

const readPage = pagedList(
  (db, {filters, isOwner}) => ({
    query: db.select(TILE).from(works),
    where: and(
      eq(works.designerId, given('designerId')),
      isOwner
        ? ne(works.moderation, 'removed')
        : and(isShown(works.moderation), isOnOpenProfile),
      ...filters.map(name => eq(works[name], given(name))),
    ),
    columns: [works.position, works.id],
    ascending: true,
  }),
  {keyOf: work => [work.position, work.id]},
);

export const listPortfolio = (
  ctx,
  req,
  designerId,
  {cursor, limit, ...filters},
) =>
  readOnProfile(ctx, req, designerId, values =>
    readPage(ctx.db, {
      page: {cursor, limit},
      values: {...filters, ...values},
      shape: {filters: Object.keys(filters)},
      present: presentTile,
    }),
  );

export const listOwnWorks = ({db}, designer, page) =>
  readPage(db, {
    page,
    values: {designerId: designer.id},
    shape: {filters: [], isOwner: true},
    present: presentTile,
  });

const readOne = prepared(db =>
  db
    .select({
      ...TILE,
      ...pick(
        works,
        'serviceId caption beforePhotoId length thickness volume curl',
      ),
      isVisible: and(isShown(works.moderation), isVisibleDesigner),
      service: pick(services, 'id name type price durationMin archivedAt'),
      designer: {
        ...pick(users, 'id displayName'),
        ...pick(
          designerProfiles,
          'photoId salonName regionCode ratingAvg reviewCount',
        ),
      },
    })
    .from(works)
    .innerJoin(services, eq(services.id, works.serviceId))
    .innerJoin(designerProfiles, eq(designerProfiles.userId, works.designerId))
    .innerJoin(users, eq(users.id, works.designerId))
    .where(and(eq(works.id, given('workId')), ne(works.moderation, 'removed'))),
);

export const findVisibleWork = async (db, workId) =>
  (await readOne(db, {workId})).find(work => work.isVisible);

export async function readWork(ctx, req, workId) {
  const {beforePhotoId, designer, ...work} = found(
    await readOne(ctx.db, {workId}),
  );
  if (!work.isVisible) {
    await checkMayPreview(ctx, req, designer.id, 'not_found');
  }
  return {
    ...presentTile(work),
    photoUrls: work.photoIds.map(publicPhotoUrl),
    beforePhotoUrl: publicPhotoUrl(beforePhotoId),
    designer: withPhotoUrl(designer),
    review:
      work.verifiedBookingId &&
      (await findReviewOfVisit(ctx.db, work.verifiedBookingId)),
  };
}
