import {sql} from 'drizzle-orm';
import {given, preparedRow} from '../../db/prepared.js';
import {isVisibleDesignerId} from '../../db/visibility.js';
import {bearerToken} from '../../http/access.js';
import {notFound} from '../../http/problems.js';

const readVisibility = preparedRow({
  isVisible: isVisibleDesignerId(given('designerId')),
});

export const isFindable = async (db, designerId) =>
  (await readVisibility(db, {designerId})).isVisible;

// A profile that customers cannot find still opens for its owner and for
// moderators. Only then is the sign-in looked up.
export async function checkMayPreview(
  ctx,
  req,
  designerId,
  refusal = 'designer_unavailable',
) {
  const viewer = await ctx.authenticate(bearerToken(req));
  if (viewer?.id !== designerId && viewer?.role !== 'admin') {
    throw notFound(refusal);
  }
}

export const isOnOpenProfile = sql`(${given('isPreview')} or ${isVisibleDesignerId(given('designerId'))})`;

// Reads a page of a list that has isOnOpenProfile among its conditions, so that
// only an empty page needs a second question.
export async function readOnProfile(ctx, req, designerId, readPage) {
  const page = await readPage({designerId, isPreview: false});
  if (page.items.length > 0 || (await isFindable(ctx.db, designerId))) {
    return page;
  }
  await checkMayPreview(ctx, req, designerId);
  return readPage({designerId, isPreview: true});
}
