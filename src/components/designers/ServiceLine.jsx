import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {Chevron} from '../Icon.jsx';
import {Card} from '../layout/Card.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Text} from '../Text.jsx';

export function ServiceLine({service, onPress}) {
  const {format, language} = useWords();
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack grow gap={2}>
          <Text kind="strong">{service.name}</Text>
          <Text kind="small">
            {dotted([
              TYPE_NAMES[service.type][language],
              format.duration(service.durationMin),
            ])}
          </Text>
        </Stack>
        <Text kind="name">{format.won(service.price)}</Text>
        {onPress && <Chevron />}
      </Row>
    </Card>
  );
}
