import {useMemo} from 'react';
import {Video as NativeVideo} from 'react-native-video';

// Muted, it leaves her music playing. Unmuted, it is heard in silent mode too.
export function Video({uri, muted, ...props}) {
  const source = useMemo(() => ({uri}), [uri]);
  return (
    <NativeVideo
      source={source}
      resizeMode="contain"
      repeat
      muted={muted}
      disableFocus={muted}
      mixWithOthers={muted ? 'mix' : 'duck'}
      ignoreSilentSwitch="ignore"
      shutterColor="transparent"
      {...props}
    />
  );
}
