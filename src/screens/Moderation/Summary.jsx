import {Columns} from '../../components/layout/Columns.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {Text} from '../../components/Text.jsx';

// The few numbers that a moderator wants first. `figures` is [[label, value]].
export function Summary({figures}) {
  return (
    <Wash tone="brand">
      <Columns gap={8}>
        {figures.map(([label, value]) => (
          <Stack key={label} gap={0}>
            <Text kind="small" colour="brandTint">
              {label}
            </Text>
            <Text kind="title" colour="white">
              {value}
            </Text>
          </Stack>
        ))}
      </Columns>
    </Wash>
  );
}

// A list that has more pages holds at least this many.
export const countOf = (items, {hasNextPage}) =>
  `${items.length}${hasNextPage ? '+' : ''}`;
