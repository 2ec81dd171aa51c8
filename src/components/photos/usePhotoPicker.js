import {useDispatch} from 'react-redux';
import {useDevice} from '../../hooks/useDevice.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {sendFile} from '../../queries/media.js';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';
import {MenuSheet} from '../overlays/MenuSheet.jsx';
import {CameraOverlay} from './CameraOverlay.jsx';
import {GallerySheet} from './GallerySheet.jsx';

export function usePhotoPicker() {
  const {t} = useWords();
  const open = useOverlays();
  const dispatch = useDispatch();
  const {permissions, shrinkPhoto} = useDevice();

  async function openIfAllowed(permission, Source, props) {
    if (await permissions.ask(permission)) {
      open(Source, props);
    } else {
      open(ConfirmSheet, {
        title: t(`photos.denied.${permission}`),
        body: t('photos.deniedBody'),
        action: t('photos.openSettings'),
        onConfirm: permissions.openSettings,
      });
    }
  }

  return {
    pickPhoto: (onPick, moreSources = []) =>
      open(MenuSheet, {
        title: t('photos.add'),
        options: [
          {
            icon: 'camera-outline',
            label: t('photos.fromCamera'),
            onPress: () => openIfAllowed('camera', CameraOverlay, {onPick}),
          },
          {
            icon: 'images-outline',
            label: t('photos.fromGallery'),
            onPress: () => openIfAllowed('photos', GallerySheet, {onPick}),
          },
          ...moreSources,
        ],
      }),
    pickVideo: onPick =>
      openIfAllowed('videos', GallerySheet, {kind: 'video', onPick}),
    upload: async (file, onProgress) =>
      dispatch(
        sendFile({
          method: 'POST',
          path: '/media',
          file: await shrinkPhoto(file),
          onProgress,
        }),
      ),
  };
}
