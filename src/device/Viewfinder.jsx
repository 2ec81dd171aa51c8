import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {moveForUpload} from './uploads.js';

export function Viewfinder({ref, facing, style}) {
  const camera = useCameraDevice(facing);
  const photos = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    async capture() {
      const {filePath} = await photos.capturePhotoToFile({}, {});
      return moveForUpload(filePath, 'photo.jpg');
    },
  }));

  return camera ? (
    <Camera
      isActive
      device={camera}
      outputs={[photos]}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={style}
    />
  ) : (
    <View style={style} />
  );
}
