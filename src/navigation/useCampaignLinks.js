import {CAMPAIGN_NAME} from '@gyeol/domain/support';
import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {useSelector} from 'react-redux';
import {useDevice} from '../hooks/useDevice.js';
import {useAttributeMutation} from '../queries/account.js';
import {useIncomingLinks} from './useIncomingLinks.js';

function campaignOf(link) {
  const name = /[?&]campaign=([^&#]+)/.exec(link)?.[1].toLowerCase();
  return name && CAMPAIGN_NAME.test(name) ? name : null;
}

// The only place that reads the advertising ID.
export function useCampaignLinks() {
  const {readAdvertisingId} = useDevice();
  const hasOptedOut = useSelector(state => state.preferences.adTrackingOptOut);
  const [attribute] = useAttributeMutation();

  useIncomingLinks(async link => {
    const campaign = campaignOf(link);
    const advertisingId =
      campaign && !hasOptedOut && (await readAdvertisingId());
    if (advertisingId) {
      attribute({
        campaign,
        advertisingIdHash: bytesToHex(sha256(advertisingId)),
      });
    }
  });
}
