import {StyleSheet} from 'react-native';
import {Icon} from '../Icon.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Text} from '../Text.jsx';
import {Tap} from './Tap.jsx';

export function MenuRow({
  icon,
  label,
  note,
  value,
  colour = 'ink',
  endIcon = 'chevron-forward',
  isChosen,
  ...props
}) {
  const tint = isChosen ? 'brand' : colour;
  return (
    <Tap style={styles.row} {...props}>
      {icon && <Icon name={icon} colour={tint} />}
      <Stack grow gap={0}>
        <Text kind="lead" colour={tint}>
          {label}
        </Text>
        {note ? <Text kind="small">{note}</Text> : null}
      </Stack>
      {value ? <Text colour="quiet">{value}</Text> : null}
      {isChosen ? (
        <Icon name="checkmark" colour="brand" />
      ) : (
        endIcon && <Icon name={endIcon} size={18} colour="quiet" />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 6,
  },
});
