import {Link} from '../controls/Link.jsx';
import {Text} from '../Text.jsx';
import {Row} from './Row.jsx';
import {Stack} from './Stack.jsx';

export function Section({title, note, large, action, children}) {
  return (
    <Stack>
      <Row>
        <Stack grow gap={0}>
          <Text kind={large ? 'heading' : 'strong'} role="heading">
            {title}
          </Text>
          {note ? <Text kind="small">{note}</Text> : null}
        </Stack>
        {action && <Link {...action} />}
      </Row>
      {children}
    </Stack>
  );
}
