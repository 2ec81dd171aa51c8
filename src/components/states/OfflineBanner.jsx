import {StyleSheet} from 'react-native';
import {useIsOffline} from '../../hooks/useIsOffline.js';
import {useWords} from '../../hooks/useWords.js';
import {colours} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Row} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';

export function OfflineBanner() {
  const {t} = useWords();
  return (
    useIsOffline() && (
      <Row gutter role="alert" style={styles.banner}>
        <Icon name="cloud-offline-outline" size={16} colour="white" />
        <Text kind="tag" colour="white" grow>
          {t('common.offlineBanner')}
        </Text>
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  banner: {paddingVertical: 8, backgroundColor: colours.ink},
});
