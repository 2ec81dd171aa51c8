import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Tap} from '../../components/controls/Tap.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {TOUCH_TARGET} from '../../theme/index.js';

export function LegalLinks({lead, pages = ['privacy', 'guidelines']}) {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <Row wrap gap={12} style={styles.links}>
      {lead ? <Text kind="small">{lead}</Text> : null}
      {pages.map(page => (
        <Tap
          key={page}
          role="link"
          onPress={() => navigation.navigate('Legal', {page})}
          style={styles.link}>
          <Text kind="small" style={styles.underlined}>
            {t(`signIn.pages.${page}`)}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {justifyContent: 'center'},
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: {textDecorationLine: 'underline'},
});
