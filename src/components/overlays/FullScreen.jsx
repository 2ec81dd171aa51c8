import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useHardwareBack} from '../../hooks/useHardwareBack.js';
import {useWords} from '../../hooks/useWords.js';
import {colours} from '../../theme/index.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Row} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';

export function FullScreen({title, actions, onClose, children}) {
  const {t} = useWords();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <StatusBar barStyle="light-content" />
      <Row gap={0} style={styles.bar}>
        <IconButton
          icon="close"
          colour="white"
          label={t('common.close')}
          onPress={onClose}
        />
        <Text kind="name" colour="white" grow lines={1}>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colours.ink},
  bar: {padding: 6},
});
