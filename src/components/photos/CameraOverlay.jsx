import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBusy} from '../../hooks/useBusy.js';
import {useDevice} from '../../hooks/useDevice.js';
import {useWords} from '../../hooks/useWords.js';
import {colours, radii} from '../../theme/index.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Tap} from '../controls/Tap.jsx';
import {FullScreen} from '../overlays/FullScreen.jsx';

export function CameraOverlay({onPick, onClose}) {
  const {t} = useWords();
  const {Viewfinder} = useDevice();
  const viewfinder = useRef(null);
  const [isFront, setIsFront] = useState(false);
  const [shoot] = useBusy(async () => {
    onPick(await viewfinder.current.capture());
    onClose();
  });
  return (
    <FullScreen
      title={t('photos.camera')}
      actions={
        <IconButton
          icon="camera-reverse-outline"
          colour="white"
          label={t('photos.flip')}
          onPress={() => setIsFront(!isFront)}
        />
      }
      onClose={onClose}>
      <Viewfinder
        ref={viewfinder}
        facing={isFront ? 'front' : 'back'}
        style={styles.viewfinder}
      />
      <Tap label={t('photos.shutter')} onPress={shoot} style={styles.ring}>
        <View style={styles.shutter} />
      </Tap>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1},
  ring: {
    alignSelf: 'center',
    margin: 24,
    padding: 4,
    borderWidth: 3,
    borderColor: colours.white,
    borderRadius: radii.round,
  },
  shutter: {
    width: 58,
    height: 58,
    borderRadius: radii.round,
    backgroundColor: colours.white,
  },
});
