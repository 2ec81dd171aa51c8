import {cheapestOf} from '@gyeol/domain/designers';
import {publicPhotoUrl} from '@gyeol/domain/photos';
import {eq, sql} from 'drizzle-orm';
import {pick} from '../../db/columns.js';
import {given, prepared} from '../../db/prepared.js';
import {users} from '../../db/schema/accounts.js';
import {designerProfiles} from '../../db/schema/designers.js';
import {portfolioItems} from '../../db/schema/portfolio.js';
import {isShown, isVisibleDesigner} from '../../db/visibility.js';
import {notFound} from '../../http/problems.js';
import {menuOf} from '../designers/menu.js';
import {checkMayPreview} from '../designers/profile-access.js';
import {diaryOf, diaryValues} from '../schedule/diary.js';
import {findNextFreeTimes, nearDays} from '../schedule/free-times.js';

const read = prepared(db =>
  db
    .select({
      ...pick(users, 'id displayName'),
      ...pick(
        designerProfiles,
        'userId photoId bio salonName address phone regionCode lat lng',
      ),
      ...pick(
        designerProfiles,
        'verificationStatus ratingAvg reviewCount priceFrom',
      ),
      isVisible: isVisibleDesigner,
      services: menuOf(users.id),
      diary: diaryOf(users.id),
      workCounts: sql`(
        select coalesce(json_object_agg(type, count), '{}') from (
          select type, count(*) from portfolio_items
          where designer_id = ${users.id} and ${isShown(portfolioItems.moderation)} group by type
        ) as counts)`,
    })
    .from(designerProfiles)
    .innerJoin(users, eq(users.id, designerProfiles.userId))
    .where(eq(designerProfiles.userId, given('id'))),
);

export async function readProfile(ctx, req, id) {
  const now = ctx.clock.now();
  const [row] = await read(ctx.db, {id, ...diaryValues(nearDays(now))});
  if (!row) {
    throw notFound('designer_unavailable');
  }
  const {isVisible, diary, photoId, ...profile} = row;
  if (!isVisible) {
    await checkMayPreview(ctx, req, id);
  }
  const minutes = cheapestOf(profile.services)?.durationMin;
  const [nextFreeAt] = minutes
    ? await findNextFreeTimes(ctx.db, [{id, diary, minutes}], now)
    : [null];
  return {...profile, photoUrl: publicPhotoUrl(photoId), nextFreeAt};
}
