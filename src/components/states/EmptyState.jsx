import {StyleSheet, View} from 'react-native';
import {colours} from '../../theme/index.js';
import {Button} from '../controls/Button.jsx';
import {Icon} from '../Icon.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Text} from '../Text.jsx';

export function EmptyState({icon, title, text, action, children}) {
  return (
    <Stack align="center" style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={30} colour="brand" />
      </View>
      <Text kind="heading" centred>
        {title}
      </Text>
      {text ? <Text centred>{text}</Text> : null}
      <Stack style={styles.actions}>
        {action && <Button small {...action} />}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  badge: {
    padding: 18,
    marginBottom: 4,
    borderRadius: 20,
    backgroundColor: colours.brandTint,
  },
  actions: {minWidth: 168, maxWidth: '100%', marginTop: 8},
});
