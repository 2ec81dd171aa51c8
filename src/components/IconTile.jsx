import {StyleSheet, View} from 'react-native';
import {colours, radii, tones} from '../theme/index.js';
import {Icon} from './Icon.jsx';
import {Row} from './layout/Row.jsx';
import {Stack} from './layout/Stack.jsx';
import {Text} from './Text.jsx';

// Stands where a row has no photo to show.
export function IconTile({icon, tone = 'brand'}) {
  const {ground, text} = tones[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colours[ground]}]}>
      <Icon name={icon} size={20} colour={text} />
    </View>
  );
}

export function IconRow({icon, tone, title, note, end}) {
  return (
    <Row gap={12}>
      <IconTile icon={icon} tone={tone} />
      <Stack grow gap={0}>
        <Text kind="strong">{title}</Text>
        {note ? <Text kind="small">{note}</Text> : null}
      </Stack>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
