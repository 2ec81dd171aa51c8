import {StyleSheet} from 'react-native';
import {Tap} from '../controls/Tap.jsx';
import {Icon} from '../Icon.jsx';
import {Text} from '../Text.jsx';
import {fieldStyles} from './Field.jsx';

// Looks like a field, and opens something to pick from.
export function PickerBox({label, value, placeholder, isWrong, onPress}) {
  return (
    <Tap
      label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[fieldStyles.box, styles.box, isWrong && fieldStyles.wrong]}>
      <Text kind="lead" colour={value ? 'ink' : 'quiet'} grow>
        {value ?? placeholder}
      </Text>
      <Icon name="chevron-down" size={16} colour="quiet" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  box: {flexDirection: 'row', alignItems: 'center'},
});
