import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_13 = 33;
const ANDROID_14 = 34;

// Seeing only the photos that she picked for us is enough.
const ENOUGH = [RESULTS.GRANTED, RESULTS.LIMITED];

function androidMedia(permission) {
  if (Platform.Version < ANDROID_13) {
    return [ANDROID.READ_EXTERNAL_STORAGE];
  }
  return Platform.Version < ANDROID_14
    ? [permission]
    : [permission, ANDROID.READ_MEDIA_VISUAL_USER_SELECTED];
}

// Any one of a list will do.
const NEEDS =
  Platform.OS === 'ios'
    ? {
        camera: [IOS.CAMERA],
        photos: [IOS.PHOTO_LIBRARY],
        videos: [IOS.PHOTO_LIBRARY],
      }
    : {
        camera: [ANDROID.CAMERA],
        photos: androidMedia(ANDROID.READ_MEDIA_IMAGES),
        videos: androidMedia(ANDROID.READ_MEDIA_VIDEO),
      };

export const permissions = {
  async ask(need) {
    const answers = await requestMultiple(NEEDS[need]);
    return Object.values(answers).some(answer => ENOUGH.includes(answer));
  },
  openSettings: () => openSettings(),
};
