import {CAMPAIGN_NAME} from '@gyeol/domain/support';
import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {useEffect, useEffectEvent, useState} from 'react';
import {Linking} from 'react-native';
import {useSelector} from 'react-redux';
import {useDevice} from '../hooks/useDevice.js';
import {useAttributeMutation} from '../queries/account.js';

function campaignOf(link) {
  const name = /[?&]campaign=([^&#]+)/.exec(link ?? '')?.[1].toLowerCase();
  return name && CAMPAIGN_NAME.test(name) ? name : null;
}

// The only place that reads the advertising ID. It waits until the saved
// settings are known, since they may hold an opt-out.
export function useCampaignLinks(areSettingsKnown) {
  const {readAdvertisingId} = useDevice();
  const hasOptedOut = useSelector(state => state.preferences.adTrackingOptOut);
  const [attribute] = useAttributeMutation();
  const [firstLink] = useState(() => Linking.getInitialURL());

  const count = useEffectEvent(async link => {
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

  useEffect(() => {
    if (areSettingsKnown) {
      firstLink.then(link => count(link));
      return Linking.addEventListener('url', ({url}) => count(url)).remove;
    }
  }, [areSettingsKnown, firstLink]);
}
