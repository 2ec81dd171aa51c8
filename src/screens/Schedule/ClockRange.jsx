import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {useWindowDimensions} from 'react-native';
import {TimeGrid} from '../../components/bookings/TimeGrid.jsx';
import {PickerBox} from '../../components/forms/PickerBox.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';

const ROOM_FOR_SIX_COLUMNS = 360;

function ClockSheet({label, value, earliest, latest, onChange, onClose}) {
  const {format} = useWords();
  const {width, fontScale} = useWindowDimensions();
  const minutes = Array.from(
    {length: (latest - earliest) / SLOT_MINUTES + 1},
    (_, index) => earliest + index * SLOT_MINUTES,
  );
  function pick(minute) {
    onChange(minute);
    onClose();
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <TimeGrid
        times={minutes}
        columns={width / fontScale >= ROOM_FOR_SIX_COLUMNS ? 6 : 4}
        gap={4}
        chipOf={minute => ({
          label: format.clock(minute),
          isOn: minute === value,
          onPress: () => pick(minute),
        })}
      />
    </Sheet>
  );
}

function ClockBox(props) {
  const {format} = useWords();
  const open = useOverlays();
  return (
    <Stack grow>
      <PickerBox
        label={props.label}
        value={format.clock(props.value)}
        onPress={() => open(ClockSheet, props)}
      />
    </Stack>
  );
}

// Picks [from, to] minutes of a day, on the half hour and inside `within`.
// The end follows a start that passes it, or always with `keepsLength`.
export function ClockRange({
  labels,
  value: [from, to],
  within: [earliest, latest],
  keepsLength,
  onChange,
  children,
}) {
  const endAfter = start =>
    keepsLength || start >= to ? Math.min(latest, start + to - from) : to;
  return (
    <Row gap={6}>
      <ClockBox
        label={labels[0]}
        value={from}
        earliest={earliest}
        latest={latest - SLOT_MINUTES}
        onChange={start => onChange([start, endAfter(start)])}
      />
      <Text>–</Text>
      <ClockBox
        label={labels[1]}
        value={to}
        earliest={from + SLOT_MINUTES}
        latest={latest}
        onChange={end => onChange([from, end])}
      />
      {children}
    </Row>
  );
}
