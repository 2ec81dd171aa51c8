import {StyleSheet, View} from 'react-native';
import {GUTTER, colours} from '../../theme/index.js';
import {Text} from '../Text.jsx';
import {Columns} from './Columns.jsx';
import {Row} from './Row.jsx';
import {Stack} from './Stack.jsx';

// The fixed bottom action, with an optional figure and note beside it.
export function Footer({figure, note, above, children}) {
  return (
    <Stack style={styles.footer}>
      {above}
      {figure ? (
        <Row gap={12}>
          <Stack grow gap={0}>
            <Text kind="heading">{figure}</Text>
            {note ? <Text kind="small">{note}</Text> : null}
          </Stack>
          <View style={styles.action}>{children}</View>
        </Row>
      ) : (
        <Columns gap={8}>{children}</Columns>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.hairline,
  },
  action: {minWidth: '44%', maxWidth: '60%'},
});
