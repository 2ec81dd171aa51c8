import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useWords} from '../../hooks/useWords.js';
import {GUTTER} from '../../theme/index.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Text} from '../Text.jsx';
import {Row} from './Row.jsx';

export function Header({title, isTab, onBack, children}) {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <Row gap={0} style={[styles.header, isTab && styles.tab]}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <Text
        kind={isTab ? 'title' : 'heading'}
        role={title ? 'heading' : undefined}
        grow
        lines={1}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 56, paddingLeft: 2, paddingRight: 6},
  tab: {paddingLeft: GUTTER},
});
