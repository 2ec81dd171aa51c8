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

export async function checkProfileOpens(ctx, req, designerId) {
  if (!(await isFindable(ctx.db, designerId))) {
    await checkMayPreview(ctx, req, designerId);
  }
}
