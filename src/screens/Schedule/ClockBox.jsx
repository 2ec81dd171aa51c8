import {SLOT_MINUTES} from '@gyeol/domain/free-time';
import {Chip} from '../../components/controls/Chip.jsx';
import {PickerBox} from '../../components/forms/PickerBox.jsx';
import {Columns, inRowsOf} from '../../components/layout/Columns.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';

const TIMES_A_ROW = 5;

function ClockSheet({label, value, earliest, latest, onChange, onClose}) {
  const {format} = useWords();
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
      <Stack gap={6}>
        {inRowsOf(TIMES_A_ROW, minutes).map(row => (
          <Columns key={row[0]} count={TIMES_A_ROW} gap={6}>
            {row.map(minute => (
              <Chip
                key={minute}
                role="radio"
                solid
                label={format.clock(minute)}
                isOn={minute === value}
                onPress={() => pick(minute)}
              />
            ))}
          </Columns>
        ))}
      </Stack>
    </Sheet>
  );
}

// Picks a minute of the day, on the half hour, from `earliest` to `latest`.
export function ClockBox(props) {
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
