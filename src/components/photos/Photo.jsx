import {photoIdOf} from '@gyeol/domain/photos';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../hooks/useDevice.js';
import {PHOTO_RATIO, colours, radii} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {usePhotoSource} from './usePhotoSource.js';

function StoredPicture({url, size}) {
  const {Picture} = useDevice();
  const {source, hasFailed, onError} = usePhotoSource(url, size);
  return hasFailed ? (
    <Icon name="image-outline" colour="quiet" />
  ) : (
    <Picture {...source} style={StyleSheet.absoluteFill} onError={onError} />
  );
}

// Every photo in the app: whole, in a 3:4 frame on a quiet ground. `url` is the
// server's address for it; `uri` is for a picture that is on the device.
export function Photo({
  url,
  uri,
  size = 'grid',
  width,
  icon = 'image-outline',
  fills,
  children,
}) {
  const {Picture} = useDevice();
  return (
    <View style={[styles.centre, fills ? styles.fills : styles.frame, {width}]}>
      {uri ? <Picture uri={uri} style={StyleSheet.absoluteFill} /> : null}
      {!uri &&
        (url ? (
          <StoredPicture key={photoIdOf(url)} url={url} size={size} />
        ) : (
          <Icon name={icon} size={20} colour="quiet" />
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  frame: {
    aspectRatio: PHOTO_RATIO,
    borderRadius: radii.control,
    backgroundColor: colours.ground,
  },
  fills: {flex: 1},
});
