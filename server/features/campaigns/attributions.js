import {count, desc} from 'drizzle-orm';
import {prepared} from '../../db/prepared.js';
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

const readCounts = prepared(db =>
  db
    .select({campaign: adAttributions.campaign, devices: count()})
    .from(adAttributions)
    .groupBy(adAttributions.campaign)
    .orderBy(desc(count()), adAttributions.campaign)
    .limit(MOST_CAMPAIGNS_SHOWN),
);

export const countByCampaign = async ({db}) => ({
  items: await readCounts(db),
  nextCursor: null,
});
