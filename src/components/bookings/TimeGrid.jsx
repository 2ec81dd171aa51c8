import {Chip} from '../controls/Chip.jsx';
import {Columns, inRowsOf} from '../layout/Columns.jsx';
import {Stack} from '../layout/Stack.jsx';

// `chipOf(time)` gives the props of that time's chip.
export function TimeGrid({times, columns, gap, chipOf}) {
  return (
    <Stack gap={gap}>
      {inRowsOf(columns, times).map(row => (
        <Columns key={row[0]} count={columns} gap={gap}>
          {row.map(time => (
            <Chip key={time} role="radio" solid {...chipOf(time)} />
          ))}
        </Columns>
      ))}
    </Stack>
  );
}
