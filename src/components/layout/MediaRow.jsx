import {Photo} from '../photos/Photo.jsx';
import {Text} from '../Text.jsx';
import {Row} from './Row.jsx';
import {Stack} from './Stack.jsx';

// A picture, a title and a few lines: the row that most lists are made of.
export function MediaRow({
  photoUrl,
  icon,
  photoWidth = 48,
  title,
  lines = [],
  end,
  children,
}) {
  return (
    <Row gap={12}>
      <Photo url={photoUrl} icon={icon} width={photoWidth} size="thumb" />
      <Stack grow gap={2} align="flex-start">
        <Text kind="strong" lines={2}>
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} kind="small" lines={2}>
            {line}
          </Text>
        ))}
        {children}
      </Stack>
      {end}
    </Row>
  );
}
