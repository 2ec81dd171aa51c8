import FastImage from '@d11/react-native-fast-image';
import {Image, Platform} from 'react-native';

// What needs the token must reach no disk cache. On Android only FastImage can
// be told so; on iOS it stores everything, and Image obeys the server's no-store.
const NEVER_STORED = Platform.select({
  android: {Loader: FastImage, cache: FastImage.cacheControl.web},
  ios: {Loader: Image, cache: 'reload'},
});

function wayToLoad(uri, token) {
  if (token) {
    return {...NEVER_STORED, headers: {Authorization: `Bearer ${token}`}};
  }
  // FastImage would cache a copy of a local file, and cannot read ph://.
  return {Loader: uri.startsWith('http') ? FastImage : Image};
}

export function Picture({uri, token, style, onError}) {
  const {Loader, ...options} = wayToLoad(uri, token);
  return (
    <Loader
      source={{uri, ...options}}
      resizeMode="contain"
      style={style}
      onError={onError}
    />
  );
}
