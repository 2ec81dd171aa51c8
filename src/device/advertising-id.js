// Android's refusal is an ID of zeros, which the library reports as allowed.
const WITHHELD = /^[0-]*$/;

// It rejects under iOS restrictions, and on an Android without Google's services.
export const readAdvertisingId = AdvertisingInfo =>
  AdvertisingInfo.getAdvertisingInfoAndCheckAuthorization(true).then(
    ({id, isAdTrackingLimited}) =>
      isAdTrackingLimited || WITHHELD.test(id ?? '') ? null : id,
    () => null,
  );
