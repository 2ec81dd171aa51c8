import {Children} from 'react';
import {Row} from './Row.jsx';
import {Stack} from './Stack.jsx';

// Equal columns. Fewer children than `count` keep their width and leave a gap.
export function Columns({count, gap = 4, children}) {
  const cells = Children.toArray(children);
  return (
    <Row gap={gap} align="stretch">
      {Array.from({length: count ?? cells.length}, (_, index) => (
        <Stack key={cells[index]?.key ?? index} grow>
          {cells[index]}
        </Stack>
      ))}
    </Row>
  );
}

export const inRowsOf = (count, items) =>
  Array.from({length: Math.ceil(items.length / count)}, (_, row) =>
    items.slice(row * count, (row + 1) * count),
  );
