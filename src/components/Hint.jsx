import {Icon} from './Icon.jsx';
import {Row} from './layout/Row.jsx';
import {Text} from './Text.jsx';

export function Hint({icon = 'information-circle-outline', text}) {
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={16} colour="quiet" />
      <Text kind="small" grow>
        {text}
      </Text>
    </Row>
  );
}
