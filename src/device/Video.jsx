import {useMemo} from 'react';
import NativeVideo from 'react-native-video';

export function Video({uri, ...props}) {
  const source = useMemo(() => ({uri}), [uri]);
  return <NativeVideo source={source} resizeMode="contain" repeat {...props} />;
}
