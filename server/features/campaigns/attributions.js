import {count, desc} from 'drizzle-orm';
import {adAttributions} from '../../db/schema/support.js';
import {keyedHash} from '../../secrets.js';

const MOST_CAMPAIGNS_SHOWN = 100;

// Hashed again for each campaign, so that one device cannot be followed across them.
export const recordAttribution = (ctx, {campaign, advertisingIdHash}) =>
  ctx.db
    .insert(adAttributions)
    .values({
      campaign,
      deviceHash: keyedHash(ctx, 'ad', campaign, advertisingIdHash),
    })
    .onConflictDoNothing();

export async function countByCampaign({db}) {
  const items = await db
    .select({campaign: adAttributions.campaign, devices: count()})
    .from(adAttributions)
    .groupBy(adAttributions.campaign)
    .orderBy(desc(count()), adAttributions.campaign)
    .limit(MOST_CAMPAIGNS_SHOWN);
  return {items, nextCursor: null};
}
