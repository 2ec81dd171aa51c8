import {StyleSheet} from 'react-native';
import {colours} from '../../theme/index.js';
import {Icon} from '../Icon.jsx';
import {Card} from '../layout/Card.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Text} from '../Text.jsx';

const MARKS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

export function OptionCard({
  role = 'radio',
  title,
  note,
  figure,
  isOn,
  onPress,
}) {
  return (
    <Card
      role={role}
      aria-checked={isOn}
      onPress={onPress}
      style={isOn ? styles.on : styles.off}>
      <Row gap={12}>
        <Icon
          name={MARKS[role][Number(isOn)]}
          colour={isOn ? 'brand' : 'quiet'}
        />
        <Stack grow gap={2}>
          <Text kind="strong">{title}</Text>
          {note ? <Text kind="small">{note}</Text> : null}
        </Stack>
        {figure ? <Text kind="name">{figure}</Text> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  on: {borderColor: colours.brand, backgroundColor: colours.brandTint},
  off: {borderColor: colours.line},
});
