import {CAMPAIGN_NAME} from '@gyeol/domain/support';
import {z} from 'zod';
import {route} from '../../http/route.js';
import {countByCampaign, recordAttribution} from './attributions.js';

export const routes = [
  route('POST /attributions', {
    summary: 'Count a device that opened the app from a campaign link',
    access: 'anyone',
    body: z.object({
      campaign: z.string().trim().toLowerCase().regex(CAMPAIGN_NAME),
      advertisingIdHash: z
        .string()
        .toLowerCase()
        .regex(/^[0-9a-f]{64}$/),
    }),
    status: 204,
    handle: (ctx, {body}) => recordAttribution(ctx, body),
  }),
  route('GET /moderation/campaigns', {
    summary: 'Devices by campaign',
    access: 'moderator',
    handle: countByCampaign,
  }),
];
